import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE_MS } from '@kelpie/rules/dates/duration';
import {
  createAccount,
  getAccessStatus,
  postLogin,
  postVerification,
  replaceWithWrongCode,
  requestCode,
  signIn,
} from '../../support/authFixtures.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
after(() => server.close());

test('a password and the emailed code give a working access token', async () => {
  const account = await createAccount(server);

  const session = await signIn(server, account);

  assert.equal(session.user.id, account.id);
  assert.equal(await getAccessStatus(session), 200);
});

test('a password alone gives only a challenge id', async () => {
  const { body } = await postLogin(server, await createAccount(server));

  assert.deepEqual(Object.keys(body), ['challengeId']);
});

test('the code is mailed to the user alone', async () => {
  const account = await createAccount(server);

  await requestCode(server, account);

  assert.deepEqual(server.mailer.sentMails.at(-1).recipients, [account.email]);
});

test('the code is mailed again after an SMTP failure', async context => {
  const account = await createAccount(server);
  context.mock.method(
    server.mailer,
    'sendMail',
    () => Promise.reject(new Error('SMTP is down')),
    { times: 1 },
  );
  await postLogin(server, account);
  await server.runJobs();

  await server.runJobs({ includeDelayed: true });

  assert.deepEqual(server.mailer.sentMails.at(-1).recipients, [account.email]);
});

test('an address is accepted with capitals and surrounding spaces', async () => {
  const { email, password } = await createAccount(server);

  const response = await postLogin(server, {
    email: ` ${email.toUpperCase()} `,
    password,
  });

  assert.equal(response.status, 200);
});

test('a code is accepted with a space in it', async () => {
  const { challengeId, code } = await requestCode(
    server,
    await createAccount(server),
  );

  const response = await postVerification(server, {
    challengeId,
    code: code.replace(/^.../, '$& '),
  });

  assert.equal(response.status, 200);
});

test('a wrong code answers 401 "Code incorrect"', async () => {
  const challenge = await requestCode(server, await createAccount(server));

  const { status, body } = await postVerification(
    server,
    replaceWithWrongCode(challenge),
  );

  assert.deepEqual([status, body.message], [401, 'Code incorrect']);
});

test('a code works once, even when it is sent in parallel', async () => {
  const challenge = await requestCode(server, await createAccount(server));

  const responses = await Promise.all(
    Array.from({ length: 3 }, () => postVerification(server, challenge)),
  );

  assert.deepEqual(
    responses.map(({ status }) => status).sort(),
    [200, 401, 401],
  );
});

test('a code belongs to one challenge', async () => {
  const account = await createAccount(server);
  const { code } = await requestCode(server, account);
  const { challengeId } = await requestCode(server, account);

  const response = await postVerification(server, { challengeId, code });

  assert.equal(response.body.code, 'code_incorrect');
});

for (const [ageMinutes, expectedStatus] of [
  [9, 200],
  [10, 401],
]) {
  test(`a code that is ${ageMinutes} minutes old answers ${expectedStatus}`, async () => {
    const challenge = await requestCode(server, await createAccount(server));

    server.clock.advance(ageMinutes * MINUTE_MS);

    assert.equal(
      (await postVerification(server, challenge)).status,
      expectedStatus,
    );
  });
}

test('a disabled user’s correct password is answered as a wrong one', async () => {
  const account = await createAccount(server, { active: false });

  const { status, body } = await postLogin(server, account);

  assert.deepEqual([status, body.code], [401, 'credentials_incorrect']);
});

test('one user can have at most 20 unused codes', async () => {
  const account = await createAccount(server);
  await Promise.all(
    Array.from({ length: 20 }, () => postLogin(server, account)),
  );

  assert.equal((await postLogin(server, account)).status, 429);
});

test('40 colleagues behind one IP address can start signing in at once', async () => {
  const accounts = await Promise.all(
    Array.from({ length: 40 }, () => createAccount(server)),
  );

  const responses = await Promise.all(
    accounts.map(account => postLogin(server, account)),
  );

  assert.deepEqual(
    new Set(responses.map(({ status }) => status)),
    new Set([200]),
  );
});
