import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { postLogin } from '../support/authFixtures.js';
import { createTicket } from '../support/ticketFixtures.js';
import { startAcceptanceStack } from './support/acceptanceStack.js';
import { pressButton } from './support/controls.js';
import { signInThroughApp } from './support/signInThroughApp.js';

const stack = await startAcceptanceStack();
const admin = await stack.createUser({ role: 'admin', name: 'Test Admin' });
afterEach(() => stack.closePhones());
after(() => stack.close());

async function pressInProfile(page, name) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(page, name);
}

async function readStoredData(page) {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

test('a new admin is led to Business settings first', async () => {
  await stack.db.updateTable('business').set({ name: '' }).execute();
  const page = await stack.openPhone({ user: admin });

  await page.getByLabel('Business name').fill('Pipes & Wires');
  await page.getByLabel('Hourly rate').fill('$125.5');
  await pressButton(page, 'Save');
  await page.getByText('Business settings saved').waitFor();

  const { name, hourlyRateCents } = await admin.get('/business');
  assert.deepEqual([name, hourlyRateCents], ['Pipes & Wires', 12_550]);
});

test('creating a user shows a temporary password that works', async () => {
  const email = 'apprentice@business.example';
  const page = await stack.openPhone({ user: admin });
  await pressInProfile(page, 'Users');

  await pressButton(page, 'Add user');
  await page.getByLabel('Name', { exact: true }).fill('New Apprentice');
  await page.getByLabel('Email', { exact: true }).fill(email);
  await pressButton(page, 'Create user');

  const password = await page.getByText(/^\w{4}(-\w{4}){3}$/).innerText();
  assert.equal((await postLogin(stack, { email, password })).status, 200);
});

test('disabling a user offers to reassign their tickets', async () => {
  const user = await stack.createUser({ name: 'Former Technician' });
  const ticket = await createTicket(admin, { assigneeId: user.id });
  const page = await stack.openPhone({ user: admin });
  await pressInProfile(page, 'Users');
  await pressButton(page, /^Former Technician/);

  await pressButton(page, 'Disable user');
  await pressButton(page, 'Disable');
  await pressButton(page, 'Test Admin');
  await page.getByText('1 ticket reassigned').waitFor();

  assert.equal((await admin.get(`/tickets/${ticket.id}`)).assigneeId, admin.id);
});

test('a technician edits their signature in Profile', async () => {
  const user = await stack.createUser();
  const page = await stack.openPhone({ user });
  await pressInProfile(page, 'Email signature');

  await page
    .frameLocator('iframe')
    .getByRole('textbox', { name: 'Signature' })
    .pressSequentially('Cheers');
  await pressButton(page, 'Save');
  await page.getByText('Signature saved').waitFor();

  assert.match((await user.get(`/users/${user.id}`)).signatureHtml, /Cheers/);
});

test('a device that is signed out remotely erases its tickets', async () => {
  const user = await stack.createUser();
  await createTicket(admin, { assigneeId: user.id, subject: 'Burst main' });
  const page = await stack.openPhone({ user });
  await page.getByText('Burst main').waitFor();
  assert.match(await readStoredData(page), /Burst main/);

  const { items: sessions } = await admin.get(`/users/${user.id}/sessions`);
  await admin.delete(`/users/${user.id}/sessions/${sessions[0].id}`);
  await page.getByText('You were signed out').waitFor();

  assert.doesNotMatch(await readStoredData(page), /Burst main/);
});

test('signing out warns of unsent work, which is sent at the next sign-in', async () => {
  const user = await stack.createUser();
  const ticket = await createTicket(admin, { assigneeId: user.id });
  const page = await stack.openPhone({ user });
  await page.getByText(ticket.subject).click();
  await page.context().setOffline(true);
  await pressButton(page, 'Note');
  await page.getByRole('textbox', { name: 'Note' }).fill('Valve seized');
  await pressButton(page, 'Save note');
  await page
    .getByRole('textbox', { name: 'Note' })
    .waitFor({ state: 'detached' });
  await pressButton(page, 'Back');

  await pressInProfile(page, 'Sign out');
  await page.getByText('1 change hasn’t been sent').waitFor();
  await pressButton(page, 'Sign out anyway');
  await page.getByRole('heading', { name: 'Sign in' }).waitFor();
  await page.context().setOffline(false);
  await Promise.all([
    page.waitForResponse('**/notes'),
    signInThroughApp(stack, page, user),
  ]);

  const { notes } = await user.get(`/tickets/${ticket.id}`);
  assert.deepEqual(
    notes.map(note => note.body),
    ['Valve seized'],
  );
});
