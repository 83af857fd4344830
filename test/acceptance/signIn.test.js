import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, afterEach, test } from 'node:test';
import { API_HEADER } from '@kelpie/rules/protocol';
import { findSignInCode } from '../../dev/mail/signInCode.js';
import {
  NEW_PASSWORD,
  replaceWithWrongCode,
  sendWrongPasswords,
} from '../support/authFixtures.js';
import { startAcceptanceStack } from './support/acceptanceStack.js';
import {
  requestCodeThroughApp,
  signInThroughApp,
} from './support/signInThroughApp.js';

const stack = await startAcceptanceStack();
const admin = await stack.createUser({ role: 'admin' });
afterEach(() => stack.closePhones());
after(() => stack.close());

async function createUserAsAdmin() {
  const { email, temporaryPassword } = await admin.post('/users', {
    name: 'New Technician',
    email: `${randomUUID()}@business.example`,
    role: 'tech',
  });
  return { email, password: temporaryPassword };
}

async function submitCode(page, { code }) {
  await page.getByLabel('Code', { exact: true }).fill(code);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

async function submitNewPassword(page) {
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save password' }).click();
}

function waitForTicketList(page) {
  return page.getByText('No tickets assigned to you').waitFor();
}

test('Check 1: Sign-in with a second factor', async () => {
  const page = await stack.openPhone();
  const code = await requestCodeThroughApp(
    stack,
    page,
    await createUserAsAdmin(),
  );

  await submitCode(page, replaceWithWrongCode({ code }));
  assert.equal(await page.getByRole('alert').innerText(), 'Code incorrect');

  await submitCode(page, { code });
  await submitNewPassword(page);
  await waitForTicketList(page);
});

test('Check 2: No sign-up path', async () => {
  const page = await stack.openPhone();
  await page.getByRole('heading', { name: 'Sign in' }).waitFor();

  const snapshot = await page.locator('body').ariaSnapshot();

  assert.deepEqual(snapshot.match(/(button|link) ".*"/g), [
    'button "Show characters"',
    'button "Continue"',
  ]);
  assert.doesNotMatch(snapshot, /sign.?up|register|create/i);
});

test('a new code is emailed on request and signs the user in', async () => {
  const page = await stack.openPhone();
  await requestCodeThroughApp(stack, page, await stack.createUser());
  const mailCount = stack.smtp.sentMails.length;

  await page.getByRole('button', { name: 'Send a new code' }).click();
  await page.getByText('New code sent').waitFor();
  const mail = await stack.smtp.waitForMail((_, index) => index === mailCount);
  await submitCode(page, { code: findSignInCode(mail) });

  await waitForTicketList(page);
});

test('the fifth failure shows the lock', async () => {
  const user = await stack.createUser();
  await sendWrongPasswords(stack, user, 4);
  const page = await stack.openPhone();
  const code = await requestCodeThroughApp(stack, page, user);

  await submitCode(page, replaceWithWrongCode({ code }));

  assert.match(
    await page.getByRole('alert').innerText(),
    /locked for 15 minutes/,
  );
});

test('the forced password change can be repeated after a lost response', async () => {
  const page = await stack.openPhone();
  await signInThroughApp(stack, page, await createUserAsAdmin());
  await page.route(
    '**/auth/password',
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await submitNewPassword(page);
  await page.getByText('Can’t reach the server').waitFor();

  await submitNewPassword(page);

  await waitForTicketList(page);
});

test('a build without a server address asks for it once', async () => {
  const page = await stack.openPhone({ config: { serverUrl: null } });
  await page.route('https://jobs.example/health', async route => {
    const response = await page.request.get(`${stack.url}/health`);
    // Unlike a phone, a browser hides another origin's response headers.
    const headers = {
      ...response.headers(),
      'access-control-expose-headers': API_HEADER,
    };
    await route.fulfill({ response, headers });
  });

  await page.getByLabel('Server address').fill('jobs.example');
  await page.getByRole('button', { name: 'Connect' }).click();
  await page.getByRole('heading', { name: 'Sign in' }).waitFor();
  await page.reload();

  const changeServerButton = page.getByRole('button', {
    name: 'Change server',
  });
  assert.match(await changeServerButton.innerText(), /https:\/\/jobs\.example/);
});
