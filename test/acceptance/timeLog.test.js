import assert from 'node:assert/strict';
import {
  after,
  afterEach,
  before,
  beforeEach,
  describe,
  test,
} from 'node:test';
import { createTicket } from '../support/ticketFixtures.js';
import { getTimesheet, logTime } from '../support/timeFixtures.js';
import { startAcceptanceStack } from './support/acceptanceStack.js';
import { getButton, openTab, pressButton } from './support/controls.js';
import { chooseDateTime, waitForEntryResponse } from './support/timeLogPage.js';

let stack, admin, technician, ticket, page;

before(async () => {
  stack = await startAcceptanceStack();
  admin = await stack.createUser({ role: 'admin' });
});

after(() => stack.close());

beforeEach(async () => {
  technician = await stack.createUser();
  ticket = await createTicket(technician, { assigneeId: technician.id });
  page = await stack.openPhone({ user: technician });
  await page.getByText(ticket.subject).click();
});

afterEach(() => stack.closePhones());

/** Sets the phone's clock to `dayAndTime`, 'DDTHH:mm' in Sydney in January 2027. */
function setPhoneTime(dayAndTime) {
  return page.clock.setSystemTime(`2027-01-${dayAndTime}:00+11:00`);
}

async function saveEntry(buttonName, method) {
  const [entry] = await Promise.all([
    waitForEntryResponse(page, method),
    pressButton(page, buttonName),
  ]);
  return entry;
}

async function listSavedMinutes() {
  const { timeEntries } = await admin.get(`/tickets/${ticket.id}`);
  return timeEntries.map(entry => entry.minutes);
}

describe('the time log', () => {
  test('Check 8: Time validation', async () => {
    await pressButton(page, 'Log time');
    await chooseDateTime(page, 'Start', '10:00');
    await chooseDateTime(page, 'End', '09:00');
    await pressButton(page, 'Save time');
    await page.getByText('End time must be after the start time').waitFor();
    assert.deepEqual(await listSavedMinutes(), []);

    await chooseDateTime(page, 'End', '11:30');
    await saveEntry('Save time');
    await getButton(page, /10:00 am – 11:30 am 1 h 30 m/).waitFor();
    assert.deepEqual(await listSavedMinutes(), [90]);
  });

  test('logs the past two hours in three taps', async () => {
    await setPhoneTime('05T01:01');
    await pressButton(page, 'Log time');
    await openTab(page, '2 h');
    const { start, minutes } = await saveEntry('Save time');
    assert.deepEqual([start, minutes], ['2027-01-04T12:00:00.000Z', 120]);
  });

  test('warns of an overlap, and still saves', async () => {
    await logTime(technician, null);
    await setPhoneTime('05T10:30');
    await pressButton(page, 'Log time');
    await page.getByText('This overlaps other time').waitFor();
    assert.equal((await saveEntry('Save time')).minutes, 60);
  });

  test('corrects an entry to end on the next day', async () => {
    await logTime(technician, ticket, { start: '2027-01-05T21:00:00+11:00' });
    await pressButton(page, /9:00 pm – 11:00 pm/);
    await chooseDateTime(page, 'End', '01:00');
    await page.getByRole('switch', { name: 'Ends the next day' }).click();
    await saveEntry('Save changes', 'PATCH');
    assert.deepEqual(await listSavedMinutes(), [240]);
  });

  test('removes a mistaken entry', async () => {
    await logTime(technician, ticket);
    await pressButton(page, /9:00 am – 11:00 am/);
    await pressButton(page, 'Remove this time');
    await saveEntry('Remove', 'DELETE');
    assert.deepEqual(await listSavedMinutes(), []);
  });
});

describe('a timer started at 09:00', () => {
  beforeEach(async () => {
    await setPhoneTime('05T09:00');
    await pressButton(page, 'Start timer');
    await page.getByText('You set the status to In progress').waitFor();
  });

  // The phone's clock keeps running, so the taps themselves may add or take a minute.
  const toQuarterHours = ({ minutes }) => Math.round(minutes / 15);

  test('survives a restart', async () => {
    await setPhoneTime('05T09:45');
    await page.reload();
    assert.equal(toQuarterHours(await saveEntry('Stop and save')), 3);
  });

  test('is saved after its ticket has left the phone', async () => {
    await pressButton(page, 'Back');
    await admin.patch(`/tickets/${ticket.id}`, { assigneeId: admin.id });
    await page.getByText('No tickets assigned to you').waitFor();
    await setPhoneTime('05T09:45');
    assert.equal((await saveEntry('Stop and save')).ticketId, ticket.id);
  });

  test('is saved when another timer starts', async () => {
    await pressButton(page, 'Back');
    await createTicket(technician, {
      subject: 'Leaking tap',
      assigneeId: technician.id,
    });
    await page.getByText('Leaking tap').click();
    await setPhoneTime('05T09:30');
    await pressButton(page, 'Start timer');
    await saveEntry('Save it and start');
    await getButton(page, 'Stop and save').waitFor();

    const { entries } = await getTimesheet(technician);
    assert.deepEqual(
      entries.map(entry => [entry.ticketId, toQuarterHours(entry)]),
      [[ticket.id, 2]],
    );
  });

  test('asks for the true end after 16 hours', async () => {
    await setPhoneTime('06T07:00');
    await pressButton(page, 'Stop and save');
    await page.getByText('When did you finish?').waitFor();
    await chooseDateTime(page, 'End', '16:30');
    const { end } = await saveEntry('Stop and save');
    await getButton(page, 'Start timer').waitFor();
    assert.equal(end, '2027-01-05T05:30:00.000Z');
  });
});
