import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import pg from 'pg';
import { getConnectionOptions } from '../../../server/database/createPool.js';
import {
  createAccount,
  getAccessStatus,
  signIn,
} from '../../support/authFixtures.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
const admin = await server.createUser({ role: 'admin' });
after(() => server.close());

async function getSessionId(user) {
  const { items } = await user.get(`/users/${user.id}/sessions`);
  return items.find(session => session.isCurrent).id;
}

test('a user sees their devices, latest first, with the current one marked', async () => {
  const account = await createAccount(server);
  const phone = await signIn(server, account, 'Pixel 9');

  const { items } = await phone.get(`/users/${account.id}/sessions`);

  assert.deepEqual(
    items.map(({ deviceName, isCurrent }) => ({ deviceName, isCurrent })),
    [
      { deviceName: 'Pixel 9', isCurrent: true },
      { deviceName: '', isCurrent: false },
    ],
  );
});

test('signing a device out refuses its next request and spares the others', async () => {
  const lostPhone = await createAccount(server);
  const newPhone = await signIn(server, lostPhone);

  await newPhone.delete(
    `/users/${lostPhone.id}/sessions/${await getSessionId(lostPhone)}`,
  );

  assert.equal(await getAccessStatus(lostPhone), 401);
  assert.equal(await getAccessStatus(newPhone), 200);
});

test('a session id borrowed from another user answers 404', async () => {
  const technician = await server.createUser();

  const response = await technician.request(
    'DELETE',
    `/users/${technician.id}/sessions/${await getSessionId(admin)}`,
  );

  assert.equal(response.status, 404);
});

const SESSION_CHANGES = {
  'logging out': user => user.post('/auth/logout'),
  'disabling a user': user =>
    admin.patch(`/users/${user.id}`, { active: false }),
  'changing a role': user =>
    admin.patch(`/users/${user.id}`, { role: 'admin' }),
  'resetting a password': user =>
    admin.post(`/users/${user.id}/reset-password`),
};

for (const [description, changeSession] of Object.entries(SESSION_CHANGES)) {
  test(`${description} publishes session_changed`, async context => {
    const user = await server.createUser();
    const listener = new pg.Client(
      getConnectionOptions(server.settings.databaseUrl),
    );
    await listener.connect();
    context.after(() => listener.end());
    await listener.query('listen session_changed');

    const [[notification]] = await Promise.all([
      once(listener, 'notification'),
      changeSession(user),
    ]);

    assert.equal(notification.payload, user.id);
  });
}
