import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';
import { sql } from 'kysely';
import { createTicket } from '../support/ticketFixtures.js';
import { startAcceptanceStack } from './support/acceptanceStack.js';
import { getButton, pressButton } from './support/controls.js';
import { signInThroughApp } from './support/signInThroughApp.js';

const PUSH_TIMEOUT_MS = 30_000;

let stack;
let admin;
before(async () => {
  stack = await startAcceptanceStack();
  admin = await stack.createUser({ role: 'admin' });
  await sql`alter table tickets alter number restart with 12`.execute(stack.db);
});
afterEach(() => stack.closePhones());
after(() => stack.close());

const getAssignmentPush = (page, ticket) =>
  page.getByRole('status', { name: `#${ticket.number} is assigned to you` });

async function openTechnicianPhone(fields) {
  const user = await stack.createUser(fields);
  return { user, page: await stack.openPhone({ user }) };
}

async function openNotificationSettings(page) {
  await page.getByText('Profile', { exact: true }).click();
  await page.getByText('Notification settings').click();
}

test('Check 3: Assignment and notification', async () => {
  const ticket = await createTicket(admin);
  const { user, page } = await openTechnicianPhone({ name: 'Alex Nguyen' });
  const adminPage = await stack.openPhone({ user: admin });

  await adminPage.getByText('Unassigned', { exact: true }).click();
  await adminPage.getByText(ticket.subject).click();
  await adminPage
    .getByRole('combobox', { name: 'Assignee' })
    .selectOption({ label: user.name });
  await getAssignmentPush(page, ticket).click({ timeout: PUSH_TIMEOUT_MS });

  await page.getByText('#12', { exact: true }).waitFor();
  const statusPicker = page.getByRole('combobox', { name: 'Status' });
  await statusPicker
    .locator('option:checked', { hasText: 'Open' })
    .waitFor({ state: 'attached' });
});

test('an open ticket shows a colleague’s note without a refresh', async () => {
  const { user, page } = await openTechnicianPhone();
  const ticket = await createTicket(admin, { assigneeId: user.id });
  await page.getByText(ticket.subject).click();
  await page.getByText(ticket.enquiry).waitFor();

  await admin.post(`/tickets/${ticket.id}/notes`, { body: 'Gate code 4821' });

  await page.getByText('Gate code 4821').waitFor();
});

test('an assignment made while the app was closed is shown at its next start', async () => {
  const { user, page } = await openTechnicianPhone();
  await page.getByText('No tickets assigned to you').waitFor();
  const appUrl = page.url();
  await page.goto('about:blank');

  const ticket = await createTicket(admin, { assigneeId: user.id });
  await page.goto(appUrl);

  await getAssignmentPush(page, ticket).waitFor();
});

test('the bell counts unread notifications, and opening one marks it as read', async () => {
  const { user, page } = await openTechnicianPhone();
  const ticket = await createTicket(admin, { assigneeId: user.id });
  await createTicket(admin, { assigneeId: user.id });
  const bell = getButton(page, 'Notifications');

  await bell.getByText('2').click();
  await page.getByText(`#${ticket.number} is assigned to you`).click();
  await page.getByText(ticket.enquiry).waitFor();
  await pressButton(page, 'Back');
  await getButton(page, 'Mark all as read').waitFor();
  await pressButton(page, 'Back');

  await bell.getByText('1').waitFor();
});

test('the bell keeps its count after a start with no connection', async () => {
  const { user, page } = await openTechnicianPhone();
  await createTicket(admin, { assigneeId: user.id });
  const badge = getButton(page, 'Notifications').getByText('1');
  await badge.waitFor();
  // Storage is written in order, so the count is stored once this ticket is shown.
  await createTicket(user, { assigneeId: user.id, subject: 'Leaking tap' });
  await page.getByText('Leaking tap').waitFor();

  await page.route(
    ({ pathname }) => !pathname.startsWith('/app'),
    route => route.abort(),
  );
  await page.reload();

  await badge.waitFor();
});

test('a link opens its ticket after sign-in', async () => {
  const user = await stack.createUser();
  const ticket = await createTicket(admin, { assigneeId: user.id });
  const page = await stack.openPhone();

  // A browser reports its own address as the link that started the app.
  await page.goto(`${page.url()}?link=kelpie://tickets/${ticket.id}`);
  await signInThroughApp(stack, page, user);

  await page.getByText(`#${ticket.number}`, { exact: true }).waitFor();
});

test('a toggle is saved on the server', async () => {
  const { user, page } = await openTechnicianPhone();
  await openNotificationSettings(page);

  await Promise.all([
    page.waitForResponse(response => response.request().method() === 'PATCH'),
    page.getByRole('switch', { name: 'New tickets' }).click(),
  ]);

  assert.equal((await user.get('/notifications/toggles')).newTicket, false);
});

test('Send a test shows a notification on a reachable phone', async () => {
  const { page } = await openTechnicianPhone();
  await openNotificationSettings(page);
  await page.getByText('This phone is reachable').waitFor();

  await pressButton(page, 'Send a test');

  await page.getByRole('status', { name: 'Test notification' }).waitFor();
});

test('Profile shows a banner until the denied permission is granted in settings', async () => {
  const { page } = await openTechnicianPhone();
  await page.evaluate("localStorage.setItem('notificationsDenied', 'true')");
  await page.getByText('Profile', { exact: true }).click();
  const banner = page.getByText('Notifications are off');
  await banner.waitFor();

  await pressButton(page, 'Open settings');

  await banner.waitFor({ state: 'hidden' });
});

test('a disabled user’s idle phone returns to sign-in', async () => {
  const { user, page } = await openTechnicianPhone();
  await openNotificationSettings(page);
  await page.getByText('This phone is reachable').waitFor();

  await admin.patch(`/users/${user.id}`, { active: false });

  await page.getByLabel('Password', { exact: true }).waitFor();
});
