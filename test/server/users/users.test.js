import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import {
  createAccount,
  getAccessStatus,
  postLogin,
  postRefresh,
  postVerification,
  requestCode,
} from '../../support/authFixtures.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
const admin = await server.createUser({ role: 'admin' });
after(() => server.close());

function postUser(fields) {
  return admin.request('POST', '/users', {
    name: 'New User',
    email: `${randomUUID()}@business.example`,
    role: 'tech',
    ...fields,
  });
}

test('a user has the data model’s fields and no password hash', async () => {
  const { body: user } = await postUser({
    email: ' New@Business.example',
    isContractor: true,
  });

  assert.deepEqual(await admin.get(`/users/${user.id}`), {
    id: user.id,
    email: 'new@business.example',
    name: 'New User',
    role: 'tech',
    isContractor: true,
    signatureHtml: user.signatureHtml,
    active: true,
    pushTokens: [],
    createdAt: user.createdAt,
    mustChangePassword: true,
    lockedUntil: null,
    unclosedTicketCount: 0,
  });
});

test('pushTokens lists only installations that are signed in', async () => {
  const user = await server.createUser();
  const { items: sessions } = await user.get(`/users/${user.id}/sessions`);
  const token = randomUUID();
  await server.db
    .insertInto('pushTokens')
    .values({ sessionId: sessions[0].id, token })
    .execute();
  assert.deepEqual((await admin.get(`/users/${user.id}`)).pushTokens, [token]);

  await user.post('/auth/logout');

  assert.deepEqual((await admin.get(`/users/${user.id}`)).pushTokens, []);
});

test('a new user’s signature names them and the business, as text', async () => {
  await admin.patch('/business', {
    name: 'Pipes & Wires',
    phone: '0491 570 156',
  });

  const { body } = await postUser({ name: 'New <User>' });

  assert.equal(
    body.signatureHtml,
    '<div>Kind regards,</div><div><b>New &lt;User&gt;</b></div><div>Pipes &amp; Wires · 0491 570 156</div>',
  );
});

test('an address that is in use, in any letter case, is refused', async () => {
  const { status, body } = await postUser({ email: admin.email.toUpperCase() });

  assert.deepEqual([status, body.code], [409, 'email_in_use']);
});

for (const email of ['Jobs@business.example', 'jobs+sam@business.example']) {
  test(`a new user cannot have the ticket mailbox ${email}`, async () => {
    assert.equal((await postUser({ email })).body.code, 'email_is_mailbox');
  });
}

test('an address cannot be changed to the ticket mailbox', async () => {
  const { body } = await admin.request('PATCH', `/users/${admin.id}`, {
    email: 'jobs@business.example',
  });

  assert.equal(body.code, 'email_is_mailbox');
});

test('a technician’s own signature is saved sanitised', async () => {
  const user = await server.createUser();

  const { signatureHtml } = await user.patch(`/users/${user.id}`, {
    signatureHtml: '<b onclick="run()">Thanks</b><script>run()</script>',
  });

  assert.equal(signatureHtml, '<b>Thanks</b>');
});

test('an emptied editor saves an empty signature', async () => {
  const user = await server.createUser({ signatureHtml: 'Thanks' });

  const { signatureHtml } = await user.patch(`/users/${user.id}`, {
    signatureHtml: '<div><br></div>',
  });

  assert.equal(signatureHtml, '');
});

const ADMIN_ONLY_EDITS = {
  role: 'admin',
  isContractor: false,
  active: false,
  name: 'Another Name',
  email: 'another@business.example',
};

for (const [field, value] of Object.entries(ADMIN_ONLY_EDITS)) {
  test(`a contractor cannot set their own ${field}`, async () => {
    const user = await server.createUser({ isContractor: true });

    const response = await user.request('PATCH', `/users/${user.id}`, {
      [field]: value,
    });

    assert.equal(response.status, 403);
  });
}

test('a disabled user is refused at the next request and at refresh', async () => {
  const user = await server.createUser();

  await admin.patch(`/users/${user.id}`, { active: false });

  assert.equal(await getAccessStatus(user), 401);
  assert.equal((await postRefresh(server, user)).status, 401);
});

for (const edit of [
  { active: false },
  { email: 'corrected@business.example' },
]) {
  test(`changing ${Object.keys(edit)} withdraws an emailed code`, async () => {
    const account = await createAccount(server);
    const challenge = await requestCode(server, account);

    await admin.patch(`/users/${account.id}`, edit);

    assert.equal((await postVerification(server, challenge)).status, 401);
  });
}

test('a user who is enabled again must sign in again', async () => {
  const account = await createAccount(server);
  await admin.patch(`/users/${account.id}`, { active: false });

  await admin.patch(`/users/${account.id}`, { active: true });

  assert.equal(await getAccessStatus(account), 401);
  assert.equal((await postLogin(server, account)).status, 200);
});
