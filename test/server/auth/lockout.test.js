import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE_MS } from '@kelpie/rules/dates/duration';
import {
  NEW_PASSWORD,
  createAccount,
  getAccessStatus,
  postLogin,
  postRefresh,
  postVerification,
  replaceWithWrongCode,
  requestCode,
  sendWrongPasswords,
  signIn,
} from '../../support/authFixtures.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
const admin = await server.createUser({ role: 'admin' });
after(() => server.close());

const getStatuses = responses => responses.map(({ status }) => status);

async function createLockedAccount(fields) {
  const account = await createAccount(server, fields);
  await sendWrongPasswords(server, account, 5);
  return account;
}

function listLockNotifications(name) {
  return server.db
    .selectFrom('notifications')
    .select('userId')
    .where('title', '=', `${name}’s account keeps locking`)
    .execute();
}

test('the fifth failure answers 423 and names the 15 minutes', async () => {
  const responses = await sendWrongPasswords(
    server,
    await createAccount(server),
    5,
  );

  assert.deepEqual(getStatuses(responses), [401, 401, 401, 401, 423]);
  assert.match(responses.at(-1).body.message, /locked for 15 minutes/);
});

test('an unknown address is answered exactly as a known one is', async () => {
  const getAnswers = async account =>
    (await sendWrongPasswords(server, account, 6)).map(({ status, body }) => ({
      status,
      body,
    }));

  assert.deepEqual(
    await getAnswers({ email: 'unknown@business.example' }),
    await getAnswers(await createAccount(server)),
  );
});

test('wrong passwords and codes share one count, which a new challenge keeps', async () => {
  const account = await createAccount(server);
  await sendWrongPasswords(server, account, 4);
  const challenge = await requestCode(server, account);

  const response = await postVerification(
    server,
    replaceWithWrongCode(challenge),
  );

  assert.equal(response.status, 423);
});

test('a wrong current password adds to the same count', async () => {
  const account = await createAccount(server);
  await sendWrongPasswords(server, account, 4);

  const response = await account.request('POST', '/auth/password', {
    currentPassword: 'wrong',
    newPassword: NEW_PASSWORD,
  });

  assert.equal(response.status, 423);
});

test('a full sign-in clears the count', async () => {
  const account = await createAccount(server);
  await sendWrongPasswords(server, account, 4);

  await signIn(server, account);

  assert.deepEqual(
    getStatuses(await sendWrongPasswords(server, account, 4)),
    [401, 401, 401, 401],
  );
});

test('a lock refuses the correct code', async () => {
  const account = await createAccount(server);
  const challenge = await requestCode(server, account);

  await sendWrongPasswords(server, account, 5);

  assert.equal((await postVerification(server, challenge)).status, 423);
});

test('a lock refuses the correct password for 15 minutes', async () => {
  const account = await createLockedAccount();

  server.clock.advance(14 * MINUTE_MS);
  assert.equal((await postLogin(server, account)).status, 423);
  server.clock.advance(MINUTE_MS);
  assert.equal((await postLogin(server, account)).status, 200);
});

test('only four of 40 parallel guesses are answered before the lock', async () => {
  const account = await createAccount(server);
  const wrongCode = replaceWithWrongCode(await requestCode(server, account));

  const responses = await Promise.all([
    ...Array.from({ length: 10 }, () =>
      postLogin(server, { ...account, password: 'wrong' }),
    ),
    ...Array.from({ length: 30 }, () => postVerification(server, wrongCode)),
  ]);

  assert.deepEqual(
    getStatuses(responses).filter(status => status !== 423),
    [401, 401, 401, 401],
  );
});

test('a lock ends no existing session', async () => {
  const account = await createLockedAccount();

  assert.equal(await getAccessStatus(account), 200);
  assert.equal((await postRefresh(server, account)).status, 200);
});

test('a lock does not affect a colleague at the same IP address', async () => {
  await createLockedAccount();

  assert.equal(
    (await postLogin(server, await createAccount(server))).status,
    200,
  );
});

test('an admin sees when a lock ends', async () => {
  const account = await createLockedAccount();

  const { lockedUntil } = await admin.get(`/users/${account.id}`);

  assert.ok(lockedUntil > server.clock.now());
});

test('an admin can lift a lock', async () => {
  const account = await createLockedAccount();

  await admin.post(`/users/${account.id}/unlock`);

  assert.equal((await postLogin(server, account)).status, 200);
});

test('a single lock notifies nobody', async () => {
  await createLockedAccount({ name: 'Locked Once' });

  assert.deepEqual(await listLockNotifications('Locked Once'), []);
});

test('a second lock in a row notifies the admins', async () => {
  const account = await createLockedAccount({ name: 'Locked Twice' });

  server.clock.advance(15 * MINUTE_MS);
  await sendWrongPasswords(server, account, 5);

  assert.deepEqual(await listLockNotifications('Locked Twice'), [
    { userId: admin.id },
  ]);
});
