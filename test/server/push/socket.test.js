import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import WebSocket from 'ws';
import { createAccount, signIn } from '../../support/authFixtures.js';
import {
  connectPush,
  getPushUrl,
  recordSocket,
} from '../../support/pushSocket.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
const admin = await server.createUser({ role: 'admin' });
after(() => server.close());

async function assertReachable(user, phone) {
  await user.post('/notifications/test');
  const { notification } = await phone.waitForType('notification');
  assert.equal(notification.title, 'Test notification');
}

test('a browser authenticates with a subprotocol', async () => {
  const user = await server.createUser();
  const phone = recordSocket(
    new WebSocket(getPushUrl(server), `bearer.${user.accessToken}`),
  );

  await assertReachable(user, phone);
});

test('an unknown token is refused before the upgrade', async () => {
  await assert.rejects(connectPush(server, { accessToken: 'unknown' }), /401/);
});

test('a user with a temporary password is refused', async () => {
  const user = await server.createUser({ mustChangePassword: true });

  await assert.rejects(connectPush(server, user), /403/);
});

test('a pushToken that is not a UUID is refused', async () => {
  await assert.rejects(connectPush(server, admin, { pushToken: 'x' }), /400/);
});

test('a user’s pushTokens are those of the installations that are signed in', async () => {
  const user = await createAccount(server);
  const oldPhone = await signIn(server, user);
  const pushToken = randomUUID();
  await connectPush(server, user, { pushToken });
  await connectPush(server, oldPhone, { pushToken: randomUUID() });

  await oldPhone.post('/auth/logout');

  const { items } = await admin.get('/users');
  assert.deepEqual(items.find(({ id }) => id === user.id).pushTokens, [
    pushToken,
  ]);
});

for (const [cause, endSession] of Object.entries({
  'signing out': user => user.post('/auth/logout'),
  'disabling the user': user =>
    admin.patch(`/users/${user.id}`, { active: false }),
  'resetting the password': user =>
    admin.post(`/users/${user.id}/reset-password`),
})) {
  test(`${cause} closes the socket`, async () => {
    const user = await server.createUser();
    const phone = await connectPush(server, user);

    await endSession(user);

    await phone.closed;
    await assert.rejects(connectPush(server, user), /401/);
  });
}

test('signing out leaves the user’s other devices connected', async () => {
  const user = await createAccount(server);
  const tabletSession = await signIn(server, user);
  const phone = await connectPush(server, user);
  const tablet = await connectPush(server, tabletSession);

  await tabletSession.post('/auth/logout');
  await tablet.closed;

  await assertReachable(user, phone);
});

test('a demoted admin’s socket closes, and can be reopened', async () => {
  const user = await server.createUser({ role: 'admin' });
  const phone = await connectPush(server, user);

  await admin.patch(`/users/${user.id}`, { role: 'tech' });
  await phone.closed;

  await assertReachable(user, await connectPush(server, user));
});

test('malformed messages are ignored', async () => {
  const user = await server.createUser();
  const phone = await connectPush(server, user);

  for (const data of ['', 'null', '{', '{"type":"ack"}', Buffer.of(0, 255)]) {
    phone.socket.send(data);
  }
  phone.acknowledge({ id: 'not a UUID' });

  await assertReachable(user, phone);
});
