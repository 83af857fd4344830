import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import {
  after,
  afterEach,
  before,
  beforeEach,
  describe,
  test,
} from 'node:test';
import { createTicket } from '../support/ticketFixtures.js';
import { logTime } from '../support/timeFixtures.js';
import { startAcceptanceStack } from './support/acceptanceStack.js';
import { getButton, openTab, pressButton } from './support/controls.js';
import { chooseDateTime, waitForEntryResponse } from './support/timeLogPage.js';

let stack, technician, ticket;

before(async () => {
  stack = await startAcceptanceStack();
});

after(() => stack.close());

beforeEach(async () => {
  technician = await stack.createUser();
  ticket = await createTicket(technician, { assigneeId: technician.id });
});

afterEach(() => stack.closePhones());

/** Opens a tab on a phone whose clock says 15:00 on Tuesday 5 January 2027. */
async function openPhoneAt(tabName, user = technician) {
  const page = await stack.openPhone({ user });
  await page.getByRole('tab', { name: tabName }).waitFor();
  await page.clock.setSystemTime('2027-01-05T15:00:00+11:00');
  await openTab(page, tabName);
  return page;
}

function getTuesdayRow(page, billable, nonBillable) {
  return getButton(
    page,
    `Tuesday 5 January, ${billable} billable, ${nonBillable} non-billable`,
  );
}

describe('the timesheet', () => {
  async function logOtherHour(page) {
    await pressButton(page, 'Log travel or other time');
    await page.getByLabel('Description').fill('Travel');
    await pressButton(page, 'Save time');
  }

  test('counts time with no ticket while offline, and sends it later', async () => {
    await logTime(technician, ticket);
    const page = await openPhoneAt('Timesheet');
    await getTuesdayRow(page, '2 h', '0 h').waitFor();

    await page.context().setOffline(true);
    await logOtherHour(page);
    await getTuesdayRow(page, '2 h', '1 h').waitFor();

    const [entry] = await Promise.all([
      waitForEntryResponse(page),
      page.context().setOffline(false),
    ]);
    assert.deepEqual(
      [entry.ticketId, entry.minutes, entry.description],
      [null, 60, 'Travel'],
    );
  });

  test('corrects an entry from its day', async () => {
    await logTime(technician, ticket);
    const page = await openPhoneAt('Timesheet');
    await getTuesdayRow(page, '2 h', '0 h').click();
    await pressButton(page, /9:00 am – 11:00 am/);
    await page.getByRole('switch', { name: 'Billable' }).click();

    const [entry] = await Promise.all([
      waitForEntryResponse(page, 'PATCH'),
      pressButton(page, 'Save changes'),
    ]);
    await pressButton(page, 'Back');
    await getTuesdayRow(page, '0 h', '2 h').waitFor();
    assert.equal(entry.billable, false);
  });
});

describe('payroll', () => {
  test('approves the team’s week and shares its CSV', async () => {
    const contractor = await stack.createUser({
      name: 'Sample Contractor',
      isContractor: true,
    });
    await logTime(contractor, null, { description: 'Workshop' });
    const page = await openPhoneAt(
      'Timesheet',
      await stack.createUser({ role: 'admin' }),
    );
    await pressButton(page, 'Team week and payroll');
    await pressButton(page, 'Approve all');
    await pressButton(page, 'Approve and lock');
    await getButton(page, /Sample Contractor.*Approved/).waitFor();

    const [download] = await Promise.all([
      page.waitForEvent('download'),
      pressButton(page, 'Share payroll CSV'),
    ]);
    assert.match(
      await readFile(await download.path(), 'utf8'),
      /^Sample Contractor,Contractor,2027-01-05,09:00,11:00,120,2.0000,No,,Workshop,Approved/m,
    );
  });
});

describe('the schedule', () => {
  test('shows a visit that was moved while offline', async () => {
    await technician.patch(`/tickets/${ticket.id}`, {
      scheduledStart: '2027-01-05T16:00:00+11:00',
      scheduledEnd: '2027-01-05T17:00:00+11:00',
    });
    const page = await openPhoneAt('Schedule');
    await pressButton(page, /^Harbour Dental No hot water/);
    await page.context().setOffline(true);
    await pressButton(page, /4:00 pm – 5:00 pm/);
    await chooseDateTime(page, 'Date', '2027-01-06');
    await pressButton(page, 'Save visit');
    await pressButton(page, 'Back');

    await page.getByText('Nothing scheduled').waitFor();
    await page
      .getByRole('radio', { name: 'Wednesday 6 January, 1 visit' })
      .click();
    assert.match(
      await getButton(page, /^Harbour Dental No hot water/).innerText(),
      /Waiting to sync/,
    );
  });
});
