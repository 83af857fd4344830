import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { deliverMail } from '../../support/mailFixtures.js';
import { startTestServer } from '../../support/testServer.js';
import { createTicket, moveTicket } from '../../support/ticketFixtures.js';

const server = await startTestServer();
after(() => server.close());

const admin = await server.createUser({ name: 'admin', role: 'admin' });
const technician = await server.createUser({ name: 'technician' });
const contractor = await server.createUser({
  name: 'contractor',
  isContractor: true,
});
await server.createUser({ name: 'disabled', active: false });

async function listRecipients(ticket, type) {
  const users = await server.db
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'userId')
    .select('name')
    .where(({ and }) => and({ ticketId: ticket.id, type }))
    .orderBy('name')
    .execute();
  return users.map(({ name }) => name);
}

function replyAsCustomer(ticket) {
  return deliverMail(server, {
    From: ticket.customer.email,
    Subject: `Re: [#${ticket.number}] ${ticket.subject}`,
  });
}

test('a new unassigned ticket notifies every active user', async () => {
  const { ticketId } = await deliverMail(server);

  assert.deepEqual(await listRecipients({ id: ticketId }, 'new_ticket'), [
    'admin',
    'contractor',
    'technician',
  ]);
});

test('an assignment notifies the assignee', async () => {
  const ticket = await createTicket(admin);
  await admin.patch(`/tickets/${ticket.id}`, { assigneeId: technician.id });

  assert.deepEqual(await listRecipients(ticket, 'assignment'), ['technician']);
});

test('nobody is notified of their own action', async () => {
  const ticket = await createTicket(technician, { assigneeId: technician.id });

  assert.deepEqual(await listRecipients(ticket, 'assignment'), []);
});

test('a customer’s reply notifies the assignee', async () => {
  const ticket = await createTicket(admin, { assigneeId: technician.id });
  await replyAsCustomer(ticket);

  assert.deepEqual(await listRecipients(ticket, 'reply'), ['technician']);
});

test('a reply on an unassigned ticket notifies the admins', async () => {
  const ticket = await createTicket(admin);
  await replyAsCustomer(ticket);

  assert.deepEqual(await listRecipients(ticket, 'reply'), ['admin']);
});

test('a reply on a disabled user’s closed ticket notifies the admins', async () => {
  const formerUser = await server.createUser();
  const ticket = await createTicket(admin, { assigneeId: formerUser.id });
  await moveTicket(admin, ticket, 'resolved', 'closed');
  await admin.patch(`/users/${formerUser.id}`, { active: false });

  await replyAsCustomer(ticket);

  assert.deepEqual(await listRecipients(ticket, 'reply'), ['admin']);
});

test('a toggle stops its type for that user alone, until it is turned on again', async () => {
  await contractor.patch('/notifications/toggles', { newTicket: false });
  const mutedTicket = await createTicket(admin);
  await contractor.patch('/notifications/toggles', { newTicket: true });
  const laterTicket = await createTicket(admin);

  assert.deepEqual(await listRecipients(mutedTicket, 'new_ticket'), [
    'technician',
  ]);
  assert.deepEqual(await listRecipients(laterTicket, 'new_ticket'), [
    'contractor',
    'technician',
  ]);
});
