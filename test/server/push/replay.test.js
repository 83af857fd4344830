import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { MINUTE_MS } from '@kelpie/rules/dates/duration';
import { createAccount, signIn } from '../../support/authFixtures.js';
import { connectPush } from '../../support/pushSocket.js';
import { startTestServer } from '../../support/testServer.js';
import { createTicket } from '../../support/ticketFixtures.js';

const server = await startTestServer();
const admin = await server.createUser({ role: 'admin' });
after(() => server.close());

async function assignWhileDisconnected() {
  const technician = await createAccount(server);
  const ticket = await createTicket(admin, { assigneeId: technician.id });
  return { technician, ticket };
}

/** Connects, acknowledges the replay, and resolves to its ticket ids. */
async function receiveReplay(user, query) {
  const phone = await connectPush(server, user, query);
  const notifications = phone.listNotifications();
  notifications.forEach(phone.acknowledge);
  await phone.close();
  return notifications.map(({ ticketId }) => ticketId);
}

test('a notification created while a phone was away arrives once when it returns', async () => {
  const { technician, ticket } = await assignWhileDisconnected();

  assert.deepEqual(await receiveReplay(technician), [ticket.id]);
  assert.deepEqual(await receiveReplay(technician), []);
});

test('the replay is oldest first', async () => {
  const { technician, ticket } = await assignWhileDisconnected();
  const laterTicket = await createTicket(admin, { assigneeId: technician.id });

  assert.deepEqual(await receiveReplay(technician), [
    ticket.id,
    laterTicket.id,
  ]);
});

test('an unacknowledged notification is replayed again', async () => {
  const { technician, ticket } = await assignWhileDisconnected();
  const phone = await connectPush(server, technician);
  await phone.close();

  assert.deepEqual(await receiveReplay(technician), [ticket.id]);
});

test('each installation gets its own replay', async () => {
  const technician = await createAccount(server);
  const tablet = await signIn(server, technician);
  const ticket = await createTicket(admin, { assigneeId: technician.id });

  await receiveReplay(technician, { pushToken: randomUUID() });

  assert.deepEqual(await receiveReplay(tablet, { pushToken: randomUUID() }), [
    ticket.id,
  ]);
});

test('nothing from before a sign-in is replayed to it', async () => {
  const { technician } = await assignWhileDisconnected();
  server.clock.advance(MINUTE_MS);

  assert.deepEqual(await receiveReplay(await signIn(server, technician)), []);
});

test('a notification that was read is not replayed', async () => {
  const { technician } = await assignWhileDisconnected();
  await technician.post('/notifications/read', {});

  assert.deepEqual(await receiveReplay(technician), []);
});

test('a notification is not replayed after its ticket is reassigned', async () => {
  const { technician, ticket } = await assignWhileDisconnected();
  await admin.patch(`/tickets/${ticket.id}`, { assigneeId: admin.id });

  assert.deepEqual(await receiveReplay(technician), []);
});

test('a notification is not replayed after its ticket is deleted', async () => {
  const { technician, ticket } = await assignWhileDisconnected();
  await admin.post('/tickets/delete', { ids: [ticket.id] });

  assert.deepEqual(await receiveReplay(technician), []);
});

test('a user cannot acknowledge another user’s notification', async () => {
  const { technician, ticket } = await assignWhileDisconnected();
  const { items } = await technician.get('/notifications');
  const query = { pushToken: randomUUID() };

  const otherPhone = await connectPush(server, admin, query);
  otherPhone.acknowledge(items[0]);
  await otherPhone.close();

  assert.deepEqual(await receiveReplay(technician, query), [ticket.id]);
});
