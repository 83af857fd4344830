import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, test } from 'node:test';
import { getDayPeriod } from '@kelpie/rules/dates/period';
import { isVisitInPeriod } from '@kelpie/rules/tickets/schedule';
import { startTestServer } from '../../support/testServer.js';
import { createTicket, moveTicket } from '../../support/ticketFixtures.js';

const DATE = '2027-01-07';

let server, admin, technician;

before(async () => {
  server = await startTestServer();
  admin = await server.createUser({ role: 'admin' });
});

after(() => server.close());

beforeEach(async () => {
  technician = await server.createUser();
});

/** `start` and `end` are 'DDTHH:mm' in Sydney in January 2027. */
async function bookVisit(start, end, assignee = technician) {
  const toInstant = dayAndTime => `2027-01-${dayAndTime}:00+11:00`;
  const ticket = await createTicket(admin, { assigneeId: assignee.id });
  return admin.patch(`/tickets/${ticket.id}`, {
    scheduledStart: toInstant(start),
    scheduledEnd: end && toInstant(end),
  });
}

async function listTicketIds(query, user = technician) {
  const search = new URLSearchParams({ from: DATE, to: DATE, ...query });
  const { items } = await user.get(`/schedule?${search}`);
  return items.map(appointment => appointment.ticketId);
}

describe('GET /schedule', () => {
  test('gives what is needed to call and navigate', async () => {
    await bookVisit('07T08:30', '07T10:30');
    const { items } = await technician.get(`/schedule?from=${DATE}&to=${DATE}`);
    assert.deepEqual(
      items.map(visit => [
        visit.customerName,
        visit.customerPhone,
        visit.siteAddress,
        visit.suburb,
      ]),
      [['Harbour Dental', '0491 570 006', '12 Sample St', 'Balmain']],
    );
  });

  test('orders visits by start', async () => {
    const later = await bookVisit('07T14:00', '07T15:00');
    const earlier = await bookVisit('07T08:00', '07T09:00');
    assert.deepEqual(await listTicketIds(), [earlier.id, later.id]);
  });

  for (const [name, start, end, isListed] of [
    ['runs in from the day before', '06T22:00', '07T02:00', true],
    ['spans the whole day', '05T08:00', '09T08:00', true],
    ['starts at midnight with no end', '07T00:00', null, true],
    ['starts in the last minute', '07T23:59', null, true],
    ['ends as the day starts', '06T22:00', '07T00:00', false],
    ['started the day before with no end', '06T23:59', null, false],
    ['starts as the day ends', '08T00:00', '08T01:00', false],
  ]) {
    test(`${isListed ? 'lists' : 'omits'} a visit that ${name}, as the app does`, async () => {
      const ticket = await bookVisit(start, end);
      const day = getDayPeriod(DATE, 'Australia/Sydney');
      assert.equal((await listTicketIds()).includes(ticket.id), isListed);
      assert.equal(isVisitInPeriod(ticket, day), isListed);
    });
  }

  test('accepts instants as bounds', async () => {
    await bookVisit('07T08:00', '07T09:00');
    const afternoon = await bookVisit('07T14:00', '07T15:00');
    const query = {
      from: '2027-01-07T12:00:00+11:00',
      to: '2027-01-07T06:00:00Z',
    };
    assert.deepEqual(await listTicketIds(query), [afternoon.id]);
  });

  test('accepts an offset whose plus sign is not escaped', async () => {
    await bookVisit('07T08:00', '07T09:00');
    const afternoon = await bookVisit('07T14:00', '07T15:00');
    const { items } = await technician.get(
      `/schedule?from=${DATE}T12:00:00+11:00&to=${DATE}`,
    );
    assert.deepEqual(
      items.map(visit => visit.ticketId),
      [afternoon.id],
    );
  });

  test('keeps the visit of a closed ticket', async () => {
    const ticket = await bookVisit('07T08:00', '07T09:00');
    await moveTicket(technician, ticket, 'resolved', 'closed');
    assert.deepEqual(await listTicketIds(), [ticket.id]);
  });

  test('omits a deleted ticket', async () => {
    const ticket = await bookVisit('07T08:00', '07T09:00');
    await admin.post('/tickets/delete', { ids: [ticket.id] });
    assert.deepEqual(await listTicketIds(), []);
  });

  test('shows an admin only the chosen user’s visits', async () => {
    await bookVisit('07T08:00', '07T09:00', admin);
    const ticket = await bookVisit('07T08:00', '07T09:00');
    assert.deepEqual(await listTicketIds({ userId: technician.id }, admin), [
      ticket.id,
    ]);
  });

  for (const search of [
    'from=2027-01-08&to=2027-01-07',
    'from=today&to=2027-01-07',
    'from=2027-01-07',
  ]) {
    test(`refuses ${search}`, async () => {
      const { status } = await technician.request('GET', `/schedule?${search}`);
      assert.equal(status, 400);
    });
  }
});
