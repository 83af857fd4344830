import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { createTicket, moveTicket } from '../support/ticketFixtures.js';
import { logTime } from '../support/timeFixtures.js';
import { startAcceptanceStack } from './support/acceptanceStack.js';
import { pressButton } from './support/controls.js';
import { getTicketCard, longPressTicket } from './support/ticketScreens.js';

const stack = await startAcceptanceStack();
afterEach(() => stack.closePhones());
after(() => stack.close());
const admin = await stack.createUser({ role: 'admin' });

test('Check 11: Bulk delete is admin-only', async () => {
  const technician = await stack.createUser();
  const [kept, ...deleted] = await Promise.all(
    ['Leaking tap', 'Spam one', 'Spam two', 'Spam three'].map(subject =>
      createTicket(admin, { subject, assigneeId: technician.id }),
    ),
  );
  const adminPhone = await stack.openPhone({ user: admin });
  const technicianPhone = await stack.openPhone({ user: technician });

  // Without select mode, a long press is a tap and opens the ticket.
  await longPressTicket(technicianPhone, kept);
  await pressButton(technicianPhone, 'Back');
  await getTicketCard(technicianPhone, deleted[0]).waitFor();
  assert.equal(await technicianPhone.getByRole('checkbox').count(), 0);

  await adminPhone.getByRole('tab', { name: 'All' }).click();
  await longPressTicket(adminPhone, deleted[0]);
  await getTicketCard(adminPhone, deleted[1], 'checkbox').click();
  await getTicketCard(adminPhone, deleted[2], 'checkbox').click();
  await pressButton(adminPhone, 'Delete 3');
  await pressButton(adminPhone, 'Delete');

  for (const phone of [adminPhone, technicianPhone]) {
    await getTicketCard(phone, kept).waitFor();
    for (const ticket of deleted) {
      await getTicketCard(phone, ticket).waitFor({ state: 'detached' });
    }
  }
});

test('a deletion warns of logged hours, and Undo restores the ticket', async () => {
  const ticket = await createTicket(admin, {
    subject: 'Blocked drain',
    assigneeId: admin.id,
  });
  await logTime(admin, ticket);
  const phone = await stack.openPhone({ user: admin });

  await longPressTicket(phone, ticket);
  await pressButton(phone, 'Delete 1');
  await phone.getByText('they stay in timesheets').waitFor();
  await pressButton(phone, 'Delete');
  await phone.getByText('No tickets assigned to you').waitFor();
  await pressButton(phone, 'Undo');

  await getTicketCard(phone, ticket).waitFor();
});

test('a search finds and opens a closed ticket that the phone does not hold', async () => {
  const ticket = await createTicket(admin, {
    subject: 'Cool room seal',
    enquiry: 'The door ices up.',
  });
  await moveTicket(admin, ticket, 'resolved', 'closed');
  const phone = await stack.openPhone({ user: admin });

  await phone.getByRole('searchbox').fill(`#${ticket.number}`);
  await getTicketCard(phone, ticket).click();

  await phone.getByText(ticket.enquiry).waitFor();
});

test('a ticket entered offline for a suggested customer syncs to that customer', async () => {
  const technician = await stack.createUser();
  const earlier = await createTicket(technician, {
    assigneeId: technician.id,
    customer: { name: 'Northside Strata' },
  });
  const phone = await stack.openPhone({ user: technician });
  await getTicketCard(phone, earlier).waitFor();
  await phone.context().setOffline(true);

  await pressButton(phone, 'New ticket');
  await phone.getByLabel('Customer name').fill('north');
  await pressButton(phone, /^Northside Strata Balmain/);
  await phone.getByLabel('Subject').fill('Intercom silent');
  await pressButton(phone, 'Create ticket');
  await phone.getByRole('heading', { name: 'Intercom silent' }).waitFor();
  await phone.context().setOffline(false);

  await phone.getByText(`#${earlier.number + 1}`).waitFor();
  const { tickets } = await admin.get(`/customers/${earlier.customerId}`);
  assert.deepEqual(
    tickets.map(({ subject }) => subject),
    ['Intercom silent', earlier.subject],
  );
});
