import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';
import { createTicket, moveTicket } from '../support/ticketFixtures.js';
import { startAcceptanceStack } from './support/acceptanceStack.js';
import { choosePickerOption, getButton } from './support/controls.js';
import { addNote, getTicketCard } from './support/ticketScreens.js';

let stack, admin;

before(async () => {
  stack = await startAcceptanceStack();
  admin = await stack.createUser({ role: 'admin' });
});
afterEach(() => stack.closePhones());
after(() => stack.close());

/** A technician's phone that has synced their two tickets and opened neither. */
async function openSyncedPhone() {
  const user = await stack.createUser();
  const ticket = await createTicket(admin, { assigneeId: user.id });
  const otherTicket = await createTicket(admin, {
    subject: 'Leaking tap',
    assigneeId: user.id,
  });
  await admin.post(`/tickets/${ticket.id}/notes`, { body: 'Gate code 4' });

  const page = await stack.openPhone({ user });
  await getTicketCard(page, ticket).waitFor();
  return { page, ticket, otherTicket };
}

/** Answers the app's requests with a login page. A reload can still fetch the bundle. */
function joinCaptivePortal(page) {
  return page.route('**', route =>
    ['xhr', 'fetch'].includes(route.request().resourceType())
      ? route.fulfill({
          contentType: 'text/html',
          body: '<h1>Hotel Wi-Fi</h1>',
        })
      : route.continue(),
  );
}

test('started behind a captive portal, the app finds and opens a ticket that was never opened', async () => {
  const { page, ticket, otherTicket } = await openSyncedPhone();
  await joinCaptivePortal(page);
  await page.reload();
  await getButton(page, /Offline/).waitFor();

  await page.getByPlaceholder('Customer, subject or number').fill('hot water');
  await getTicketCard(page, otherTicket).waitFor({ state: 'hidden' });
  await getTicketCard(page, ticket).click();
  await page.getByText('Gate code 4').waitFor();
});

test('a status conflict shows the server’s status, and Retry replaces it', async () => {
  const { page, ticket } = await openSyncedPhone();
  await getTicketCard(page, ticket).click();
  await page.context().setOffline(true);
  await choosePickerOption(page, 'Status', 'Resolved');
  await getButton(page, /1 change saved on this phone/).waitFor();
  await moveTicket(admin, ticket, 'awaiting_customer');
  await page.context().setOffline(false);

  await page.getByText('Updated by another user').waitFor();
  await page
    .getByRole('option', { name: 'Awaiting customer', selected: true })
    .waitFor({ state: 'attached' });

  await getButton(page, /1 change needs attention/).click();
  await getButton(page, 'Retry').click();
  await page.getByText('All your work has been sent').waitFor();
  assert.equal((await admin.get(`/tickets/${ticket.id}`)).status, 'resolved');
});

test('a reassigned ticket leaves the phone, its note is sent and its edit can be discarded', async () => {
  const { page, ticket } = await openSyncedPhone();
  await getTicketCard(page, ticket).click();
  await page.context().setOffline(true);
  await choosePickerOption(page, 'Priority', 'Urgent');
  await addNote(page, 'Element has failed');
  await getButton(page, /2 changes saved on this phone/).click();
  await page.getByText('Waiting to send (2)').waitFor();
  await admin.patch(`/tickets/${ticket.id}`, { assigneeId: admin.id });
  await page.context().setOffline(false);

  await getButton(page, 'Discard').click();
  await page.getByText('Discard this change?').waitFor();
  await getButton(page, 'Discard').click();
  await page.getByText('All your work has been sent').waitFor();
  await page.getByText('Gate code 4').waitFor({ state: 'detached' });

  const { notes, priority } = await admin.get(`/tickets/${ticket.id}`);
  assert.equal(notes.at(-1).body, 'Element has failed');
  assert.equal(priority, 'normal');
});
