import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { HOUR_MS } from '@kelpie/rules/dates/duration';
import { sql } from 'kysely';
import {
  NEW_PASSWORD,
  createAccount,
  getAccessStatus,
  postLogin,
  requestCode,
  sendWrongPasswords,
  signIn,
} from '../../support/authFixtures.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
const admin = await server.createUser({ role: 'admin' });
after(() => server.close());

async function createNewUser() {
  const { email, temporaryPassword } = await admin.post(
    '/users',
    {
      name: 'New User',
      email: `${randomUUID()}@business.example`,
      role: 'tech',
    },
    { 'idempotency-key': randomUUID() },
  );
  return { email, password: temporaryPassword };
}

function choosePassword(session, { password }) {
  return session.post('/auth/password', {
    currentPassword: password,
    newPassword: NEW_PASSWORD,
  });
}

/** Every row of our tables and the job queue's, as text. */
async function dumpDatabase() {
  const { rows } = await sql`
    select schema_to_xml(name, false, false, '')::text as content
    from unnest(array['public', 'graphile_worker']) as name
  `.execute(server.db);
  return rows.map(row => row.content).join('');
}

test('a temporary password gives 403 on other routes until it is changed', async () => {
  const credentials = await createNewUser();
  const session = await signIn(server, credentials);
  assert.equal(await getAccessStatus(session), 403);

  await choosePassword(session, credentials);

  assert.equal(await getAccessStatus(session), 200);
});

test('a temporary password lasts 72 hours', async () => {
  const credentials = await createNewUser();

  server.clock.advance(71 * HOUR_MS);
  assert.equal((await postLogin(server, credentials)).status, 200);
  server.clock.advance(HOUR_MS);
  assert.equal(
    (await postLogin(server, credentials)).body.code,
    'temporary_password_expired',
  );
});

test('the password that replaces a temporary one does not expire', async () => {
  const credentials = await createNewUser();
  await choosePassword(await signIn(server, credentials), credentials);

  server.clock.advance(73 * HOUR_MS);

  assert.equal(
    (await postLogin(server, { ...credentials, password: NEW_PASSWORD }))
      .status,
    200,
  );
});

test('a temporary password is accepted with capitals and a trailing space', async () => {
  const { email, password } = await createNewUser();

  const response = await postLogin(server, {
    email,
    password: `${password.toUpperCase()} `,
  });

  assert.equal(response.status, 200);
});

test('a temporary password is never emailed', async () => {
  const credentials = await createNewUser();

  await signIn(server, credentials);

  assert.ok(
    server.mailer.sentMails.every(
      mail => !mail.text.includes(credentials.password),
    ),
  );
});

test('the database holds no password, code or token in clear', async () => {
  const credentials = await createNewUser();
  const { accessToken, refreshToken } = await signIn(server, credentials);
  const { code } = await requestCode(server, credentials);

  const storedWords = new Set((await dumpDatabase()).split(/[^\w.-]+/));

  const secrets = [credentials.password, code, accessToken, refreshToken];
  assert.ok(storedWords.has(admin.id));
  assert.deepEqual(
    secrets.filter(secret => storedWords.has(secret)),
    [],
  );
});

test('a reset invalidates the old password', async () => {
  const account = await createAccount(server);

  await admin.post(`/users/${account.id}/reset-password`);

  assert.equal((await postLogin(server, account)).status, 401);
});

test('a reset refuses the user’s next request', async () => {
  const account = await createAccount(server);

  await admin.post(`/users/${account.id}/reset-password`);

  assert.equal(await getAccessStatus(account), 401);
});

test('a reset lets a locked user in with a temporary password', async () => {
  const account = await createAccount(server);
  await sendWrongPasswords(server, account, 5);

  const { temporaryPassword } = await admin.post(
    `/users/${account.id}/reset-password`,
  );

  const { user } = await signIn(server, {
    ...account,
    password: temporaryPassword,
  });
  assert.equal(user.mustChangePassword, true);
});

test('a replayed reset neither repeats nor replaces the temporary password', async () => {
  const { id, email } = await createAccount(server);
  const resetPassword = () =>
    admin.post(`/users/${id}/reset-password`, {}, { 'idempotency-key': id });
  const { temporaryPassword } = await resetPassword();

  assert.deepEqual(await resetPassword(), {});

  assert.equal(
    (await postLogin(server, { email, password: temporaryPassword })).status,
    200,
  );
});

test('a temporary password cannot be kept by typing it in capitals as the current one', async () => {
  const credentials = await createNewUser();
  const session = await signIn(server, credentials);

  const { status, body } = await session.request('POST', '/auth/password', {
    currentPassword: credentials.password.toUpperCase(),
    newPassword: credentials.password,
  });

  assert.equal(status, 400);
  assert.match(body.message, /differs/);
});
