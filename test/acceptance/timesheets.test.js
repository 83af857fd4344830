import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, afterEach, before, beforeEach, describe, it } from 'node:test';
import { createTicket } from '../support/fixtures.js';
import { logTime } from '../support/timeFixtures.js';
import { startAcceptanceStack } from './support/acceptanceStack.js';
import {
  chooseDateTime,
  getButton,
  openTab,
  waitForEntryResponse,
} from './support/timeLogPage.js';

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
    await getButton(page, 'Log travel or other time').click();
    await page.getByLabel('Description').fill('Travel');
    await getButton(page, 'Save time').click();
  }

  it('counts time with no ticket while offline, and sends it later', async () => {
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

  it('corrects an entry from its day', async () => {
    await logTime(technician, ticket);
    const page = await openPhoneAt('Timesheet');
    await getTuesdayRow(page, '2 h', '0 h').click();
    await getButton(page, /9:00 am – 11:00 am/).click();
    await page.getByRole('switch', { name: 'Billable' }).click();

    const [entry] = await Promise.all([
      waitForEntryResponse(page, 'PATCH'),
      getButton(page, 'Save changes').click(),
    ]);
    await getButton(page, 'Back').click();
    await getTuesdayRow(page, '0 h', '2 h').waitFor();
    assert.equal(entry.billable, false);
  });
});

describe('payroll', () => {
  it('approves the team’s week and shares its CSV', async () => {
    const contractor = await stack.createUser({
      name: 'Sample Contractor',
      isContractor: true,
    });
    await logTime(contractor, null, { description: 'Workshop' });
    const page = await openPhoneAt(
      'Timesheet',
      await stack.createUser({ role: 'admin' }),
    );
    await getButton(page, 'Team week and payroll').click();
    await getButton(page, 'Approve all').click();
    await getButton(page, 'Approve and lock').click();
    await getButton(page, /Sample Contractor.*Approved/).waitFor();

    const [download] = await Promise.all([
      page.waitForEvent('download'),
      getButton(page, 'Share payroll CSV').click(),
    ]);
    assert.match(
      await readFile(await download.path(), 'utf8'),
      /^Sample Contractor,Contractor,2027-01-05,09:00,11:00,120,2.0000,No,,Workshop,Approved/m,
    );
  });
});

describe('the schedule', () => {
  it('shows a visit that was moved while offline', async () => {
    await technician.patch(`/tickets/${ticket.id}`, {
      scheduledStart: '2027-01-05T16:00:00+11:00',
      scheduledEnd: '2027-01-05T17:00:00+11:00',
    });
    const page = await openPhoneAt('Schedule');
    await getButton(page, /^Harbour Dental No hot water/).click();
    await page.context().setOffline(true);
    await getButton(page, /4:00 pm – 5:00 pm/).click();
    await chooseDateTime(page, 'Date', '2027-01-06');
    await getButton(page, 'Save visit').click();
    await getButton(page, 'Back').click();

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
