import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { findAccount } from '../../../server/users/userQueries.js';
import {
  NEW_PASSWORD,
  PASSWORD,
  createAccount,
  getAccessStatus,
  postLogin,
  postVerification,
  requestCode,
  signIn,
} from '../../support/authFixtures.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
after(() => server.close());

function postPasswordChange(client, newPassword, currentPassword = PASSWORD) {
  return client.request('POST', '/auth/password', {
    currentPassword,
    newPassword,
  });
}

test('a new password replaces the old one', async () => {
  const account = await createAccount(server);

  await postPasswordChange(account, NEW_PASSWORD);

  assert.equal((await postLogin(server, account)).status, 401);
  assert.equal(
    (await postLogin(server, { ...account, password: NEW_PASSWORD })).status,
    200,
  );
});

test('a password is stored as an argon2id hash', async () => {
  const account = await createAccount(server);

  await postPasswordChange(account, NEW_PASSWORD);

  const { passwordHash } = await findAccount(server.db, account.email);
  assert.match(passwordHash, /^\$argon2id\$v=19\$m=19456,t=2,/);
});

test('a password change keeps this session and ends the others', async () => {
  const account = await createAccount(server);
  const otherSession = await signIn(server, account);

  await postPasswordChange(account, NEW_PASSWORD);

  assert.equal(await getAccessStatus(account), 200);
  assert.equal(await getAccessStatus(otherSession), 401);
});

test('a password change withdraws codes requested with the old password', async () => {
  const account = await createAccount(server);
  const challenge = await requestCode(server, account);

  await postPasswordChange(account, NEW_PASSWORD);

  assert.equal((await postVerification(server, challenge)).status, 401);
});

test('a wrong current password answers 422, so the app stays signed in', async () => {
  const account = await createAccount(server);

  assert.equal(
    (await postPasswordChange(account, NEW_PASSWORD, 'wrong')).status,
    422,
  );
});

test('composed and decomposed accents are the same password', async () => {
  const account = await createAccount(server);
  const password = 'café crème brûlée';

  await postPasswordChange(account, password.normalize('NFC'));

  const response = await postLogin(server, {
    ...account,
    password: password.normalize('NFD'),
  });
  assert.equal(response.status, 200);
});

const ACCEPTED_PASSWORDS = {
  '12 lower-case letters': 'wombatgasket',
  '128 characters': NEW_PASSWORD.padEnd(128, 'x'),
  '128 code points with emoji':
    NEW_PASSWORD + '🔧'.repeat(128 - NEW_PASSWORD.length),
};

for (const [description, password] of Object.entries(ACCEPTED_PASSWORDS)) {
  test(`a password of ${description} is accepted`, async () => {
    const response = await postPasswordChange(
      await createAccount(server),
      password,
    );

    assert.equal(response.status, 200);
  });
}

const REFUSED_PASSWORDS = [
  ['of 11 characters', 'wombatvalve', /at least 12/],
  [
    'of 129 characters',
    NEW_PASSWORD.padEnd(129, 'x'),
    /128 characters or fewer/,
  ],
  ['that is unchanged', PASSWORD, /differs/],
  ['on the common list', 'QWERTY123456', /easy to guess/],
  ['that is a common one with a suffix', 'Password2027!', /easy to guess/],
  ['that is a common one repeated', 'letmein letmein', /easy to guess/],
  ['of one repeated character', 'z'.repeat(20), /easy to guess/],
];

for (const [description, password, expectedMessage] of REFUSED_PASSWORDS) {
  test(`a password ${description} is refused`, async () => {
    const { status, body } = await postPasswordChange(
      await createAccount(server),
      password,
    );

    assert.equal(status, 400);
    assert.match(body.message, expectedMessage);
  });
}

const NAME_PASSWORDS = {
  product: 'Kelpie kelpie',
  business: 'Bayside Plumbing 2027!',
  user: 'MorganWhitlam1',
  address: 'm.whitlam@business.example',
};

test('a password made of the product, business, user or address is refused', async () => {
  const admin = await createAccount(server, {
    role: 'admin',
    name: 'Morgan Whitlam',
    email: 'm.whitlam@business.example',
  });
  await admin.patch('/business', { name: 'Bayside Plumbing' });

  for (const [source, password] of Object.entries(NAME_PASSWORDS)) {
    const { body } = await postPasswordChange(admin, password);
    assert.equal(body.code, 'common_password', source);
  }
});
