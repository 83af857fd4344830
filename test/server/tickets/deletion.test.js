import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  createDraft,
  issueInvoice,
  recordCash,
  setUpBusiness,
} from '../../support/billingFixtures.js';
import { startTestServer } from '../../support/testServer.js';
import { createTicket } from '../../support/ticketFixtures.js';
import { logTime } from '../../support/timeFixtures.js';

const server = await startTestServer();
after(() => server.close());
const admin = await server.createUser({ role: 'admin' });
await setUpBusiness(admin);

const deleteTicket = ticket =>
  admin.post('/tickets/delete', { ids: [ticket.id] });

test('a deleted ticket is hidden from its route, search and customer page', async () => {
  const ticket = await createTicket(admin);

  await deleteTicket(ticket);

  assert.equal(
    (await admin.request('GET', `/tickets/${ticket.id}`)).status,
    404,
  );
  assert.deepEqual((await admin.get(`/tickets?q=${ticket.number}`)).items, []);
  assert.deepEqual(
    (await admin.get(`/customers/${ticket.customerId}`)).tickets,
    [],
  );
});

test('the response omits a ticket that was already deleted, so that Undo leaves it deleted', async () => {
  const earlier = await createTicket(admin);
  const later = await createTicket(admin);
  await deleteTicket(earlier);

  const { ids } = await admin.post('/tickets/delete', {
    ids: [earlier.id, later.id],
  });

  assert.deepEqual(ids, [later.id]);
});

test('a restored ticket has its timeline', async () => {
  const ticket = await createTicket(admin);
  const note = await admin.post(`/tickets/${ticket.id}/notes`, {
    body: 'Gate code 4411',
  });
  await deleteTicket(ticket);

  await admin.post('/tickets/restore', { ids: [ticket.id] });

  assert.deepEqual((await admin.get(`/tickets/${ticket.id}`)).notes, [note]);
});

test('the hours of a deleted ticket stay in the timesheet, unlinked', async () => {
  const technician = await server.createUser();
  const ticket = await createTicket(admin);
  await logTime(technician, ticket, { minutes: 90, billable: true });

  await deleteTicket(ticket);

  const timesheet = await technician.get('/timesheets?weekOf=2027-01-04');
  assert.equal(timesheet.days[1].billableMinutes, 90);
  assert.ok(!JSON.stringify(timesheet).includes(ticket.id));
});

const PREVIEWS = [
  ['a draft invoice', createDraft, { hasTime: false, hasMoney: false }],
  ['logged time', logTime, { hasTime: true, hasMoney: false }],
  ['a sent invoice', issueInvoice, { hasTime: false, hasMoney: true }],
  [
    'a deposit',
    (user, ticket) => recordCash(user, ticket, 50_00),
    { hasTime: false, hasMoney: true },
  ],
];

for (const [description, addRecord, expected] of PREVIEWS) {
  test(`the deletion preview of a ticket with ${description}`, async () => {
    const ticket = await createTicket(admin);
    await addRecord(admin, ticket);

    assert.deepEqual(
      await admin.post('/tickets/delete/preview', { ids: [ticket.id] }),
      expected,
    );
  });
}
