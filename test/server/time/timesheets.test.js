import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, test } from 'node:test';
import { startTestServer } from '../../support/testServer.js';
import { createTicket } from '../../support/ticketFixtures.js';
import { getTimesheet, logTime } from '../../support/timeFixtures.js';

let server, admin, technician, ticket;

before(async () => {
  server = await startTestServer();
  admin = await server.createUser({ role: 'admin' });
});

after(() => server.close());

beforeEach(async () => {
  technician = await server.createUser();
  ticket = await createTicket(admin, { assigneeId: technician.id });
});

async function listBillableMinutes(weekOf = '2027-01-04') {
  const { days } = await getTimesheet(technician, { weekOf });
  return days.map(day => day.billableMinutes);
}

describe('GET /timesheets', () => {
  test('runs from Monday to Sunday, for any date in the week', async () => {
    const { days } = await getTimesheet(technician, { weekOf: '2027-01-10' });
    assert.deepEqual(
      [days.length, days[0].date, days[6].date],
      [7, '2027-01-04', '2027-01-10'],
    );
  });

  test('splits a day into billable and non-billable minutes', async () => {
    await logTime(technician, ticket, { minutes: 90 });
    await logTime(technician, ticket, { minutes: 20, billable: false });
    await logTime(technician, null, { minutes: 25 });

    const { days } = await getTimesheet(technician);
    assert.deepEqual(days[1], {
      date: '2027-01-05',
      billableMinutes: 90,
      nonBillableMinutes: 45,
    });
  });

  test('leaves out a colleague’s time on the same ticket', async () => {
    await logTime(admin, ticket);
    assert.equal((await getTimesheet(technician)).totalMinutes, 0);
  });

  test('shows an admin another user’s week', async () => {
    await logTime(technician, ticket);
    const timesheet = await getTimesheet(admin, { userId: technician.id });
    assert.equal(timesheet.totalMinutes, 120);
  });

  test('splits an entry across midnight between its days', async () => {
    await logTime(technician, ticket, {
      start: '2027-01-05T22:30:00+11:00',
      minutes: 210,
    });
    assert.deepEqual(await listBillableMinutes(), [0, 90, 120, 0, 0, 0, 0]);
  });

  test('splits an entry across Sunday midnight between its weeks', async () => {
    await logTime(technician, ticket, {
      start: '2027-01-10T09:00:00+11:00',
      minutes: 960,
    });
    assert.deepEqual(await listBillableMinutes(), [0, 0, 0, 0, 0, 0, 900]);
    assert.deepEqual(
      await listBillableMinutes('2027-01-11'),
      [60, 0, 0, 0, 0, 0, 0],
    );
  });

  for (const [date, startOffset, endOffset, expected] of [
    ['2027-04-04', '+11:00', '+10:00', 240],
    ['2027-10-03', '+10:00', '+11:00', 120],
  ]) {
    test(`counts 01:00 to 04:00 in Sydney on ${date} as ${expected} minutes`, async () => {
      await logTime(technician, ticket, {
        start: `${date}T01:00:00${startOffset}`,
        end: `${date}T04:00:00${endOffset}`,
      });
      assert.deepEqual(await listBillableMinutes(date), [
        0,
        0,
        0,
        0,
        0,
        0,
        expected,
      ]);
    });
  }

  test('includes the 25th hour of the day that daylight saving ends', async () => {
    await logTime(technician, ticket, {
      start: '2027-04-04T23:00:00+10:00',
      minutes: 60,
    });
    assert.deepEqual(
      await listBillableMinutes('2027-04-04'),
      [0, 0, 0, 0, 0, 0, 60],
    );
  });

  test('uses the business’s time zone', async context => {
    await admin.patch('/business', { timeZone: 'Australia/Perth' });
    context.after(() =>
      admin.patch('/business', { timeZone: 'Australia/Sydney' }),
    );
    await logTime(technician, ticket, { start: '2027-01-05T00:30:00+11:00' });
    assert.deepEqual(await listBillableMinutes(), [120, 0, 0, 0, 0, 0, 0]);
  });

  test('names a visible ticket', async () => {
    await logTime(technician, ticket);
    const [entry] = (await getTimesheet(technician)).entries;
    assert.deepEqual(
      [entry.ticketId, entry.ticketNumber, entry.ticketSubject],
      [ticket.id, ticket.number, ticket.subject],
    );
  });

  for (const [state, hideTicket] of Object.entries({
    deleted: () => admin.post('/tickets/delete', { ids: [ticket.id] }),
    reassigned: () =>
      admin.patch(`/tickets/${ticket.id}`, { assigneeId: admin.id }),
  })) {
    test(`counts the time of a ${state} ticket without naming it`, async () => {
      await logTime(technician, ticket);
      await hideTicket();

      const { billableMinutes, entries } = await getTimesheet(technician);
      assert.equal(billableMinutes, 120);
      assert.deepEqual(
        entries.map(entry => [
          entry.isTicketHidden,
          entry.ticketId,
          entry.ticketNumber,
          entry.ticketSubject,
        ]),
        [[true, null, null, null]],
      );
    });
  }

  test('refuses a date that does not exist', async () => {
    const { status } = await technician.request(
      'GET',
      '/timesheets?weekOf=2027-02-30',
    );
    assert.equal(status, 400);
  });
});
