import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@kelpie/rules/dates/duration';
import { createAuthenticator } from '../../../server/auth/authenticateRequest.js';
import { addJob } from '../../../server/jobs/addJob.js';
import { createApiClient } from '../../support/apiClient.js';
import {
  createAccount,
  getAccessStatus,
  postRefresh,
  requestCode,
  sendWrongPasswords,
  signIn,
} from '../../support/authFixtures.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
after(() => server.close());

async function refreshTokens({ refreshToken }) {
  const tokens = await server.anonymous.post('/auth/refresh', { refreshToken });
  return { ...tokens, ...createApiClient(server.url, tokens.accessToken) };
}

async function runCleanup() {
  await addJob(server.db, 'delete_expired_sign_ins', {});
  await server.runJobs();
}

async function countRows(table) {
  return (await server.db.selectFrom(table).selectAll().execute()).length;
}

test('an access token lasts one hour', async () => {
  const session = await signIn(server, await createAccount(server));

  server.clock.advance(59 * MINUTE_MS);
  assert.equal(await getAccessStatus(session), 200);
  server.clock.advance(MINUTE_MS);
  assert.equal(await getAccessStatus(session), 401);
});

test('a refresh rotates the refresh token', async () => {
  const original = await server.createUser();

  const successor = await refreshTokens(original);

  assert.notEqual(successor.refreshToken, original.refreshToken);
});

test('a refresh token works again when its response was lost', async () => {
  const original = await server.createUser();
  await refreshTokens(original);

  assert.equal(await getAccessStatus(await refreshTokens(original)), 200);
});

test('an earlier successor works as long as none has been used', async () => {
  const original = await server.createUser();
  const firstSuccessor = await refreshTokens(original);
  await refreshTokens(original);

  assert.equal((await postRefresh(server, firstSuccessor)).status, 200);
});

test('using one successor invalidates the others', async () => {
  const original = await server.createUser();
  const unusedSuccessor = await refreshTokens(original);

  await refreshTokens(await refreshTokens(original));

  assert.equal((await postRefresh(server, unusedSuccessor)).status, 401);
});

test('using a superseded refresh token ends the session', async () => {
  const original = await server.createUser();
  const latest = await refreshTokens(await refreshTokens(original));

  assert.equal((await postRefresh(server, original)).status, 401);

  assert.equal(await getAccessStatus(latest), 401);
  assert.equal((await postRefresh(server, latest)).status, 401);
});

test('an access token is not a refresh token', async () => {
  const { accessToken } = await server.createUser();

  assert.equal(
    (await postRefresh(server, { refreshToken: accessToken })).status,
    401,
  );
});

test('thirty idle days end a session', async () => {
  const session = await server.createUser();

  server.clock.advance(30 * DAY_MS);

  assert.equal((await postRefresh(server, session)).status, 401);
});

test('a session that is used every 29 days survives the cleanup job', async () => {
  let session = await server.createUser();

  for (let refreshCount = 0; refreshCount < 4; refreshCount += 1) {
    server.clock.advance(29 * DAY_MS);
    await runCleanup();
    session = await refreshTokens(session);
  }

  assert.equal(await getAccessStatus(session), 200);
});

test('logging out ends that session alone', async () => {
  const account = await createAccount(server);
  const session = await signIn(server, account);

  await session.post('/auth/logout');

  assert.equal(await getAccessStatus(session), 401);
  assert.equal((await postRefresh(server, session)).status, 401);
  assert.equal(await getAccessStatus(account), 200);
});

test('the cleanup job deletes expired challenges, sessions, tokens and failure counts', async () => {
  const account = await createAccount(server);
  await requestCode(server, account);
  await sendWrongPasswords(server, account, 1);

  server.clock.advance(31 * DAY_MS);
  await runCleanup();

  const tables = [
    'signInChallenges',
    'sessions',
    'sessionTokens',
    'signInFailures',
  ];
  assert.deepEqual(await Promise.all(tables.map(countRows)), [0, 0, 0, 0]);
});

test('requests that share a session query each get their own session or refusal', async () => {
  const first = await server.createUser();
  const disabled = await server.createUser({ active: false });
  const second = await server.createUser();
  const authenticateRequest = createAuthenticator(server);

  const results = await Promise.allSettled(
    [second, disabled, first, second].map(({ accessToken }) =>
      authenticateRequest({
        headers: { authorization: `Bearer ${accessToken}` },
      }),
    ),
  );

  assert.deepEqual(
    results.map(({ value, reason }) => value?.user.id ?? reason.code),
    [second.id, 'unauthenticated', first.id, second.id],
  );
});
