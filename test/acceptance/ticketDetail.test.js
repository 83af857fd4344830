import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { addDuration, DAY_MS } from '@kelpie/rules/dates/duration';
import { createTicket } from '../support/ticketFixtures.js';
import { startAcceptanceStack } from './support/acceptanceStack.js';
import {
  choosePickerOption,
  fillField,
  pressButton,
} from './support/controls.js';
import {
  addNote,
  chooseMenuItem,
  getTicketCard,
} from './support/ticketScreens.js';

const stack = await startAcceptanceStack();
afterEach(() => stack.closePhones());
after(() => stack.close());
const admin = await stack.createUser({ role: 'admin' });

async function createAssignedTicket(subject) {
  const technician = await stack.createUser();
  const ticket = await createTicket(technician, {
    subject,
    assigneeId: technician.id,
  });
  return { technician, ticket };
}

async function openTicket(user, ticket, tabName = 'Mine') {
  const phone = await stack.openPhone({ user });
  await phone.getByRole('tab', { name: tabName }).click();
  await getTicketCard(phone, ticket).click();
  await phone.getByRole('heading', { name: ticket.subject }).waitFor();
  return phone;
}

test('Check 12: Offline note', async () => {
  const body = 'Element has failed. Spare is in the van.';
  const { technician, ticket } = await createAssignedTicket('No hot water');
  const technicianPhone = await openTicket(technician, ticket);
  const adminPhone = await openTicket(admin, ticket, 'All');
  const waitingMark = technicianPhone.getByText('Waiting to sync').last();
  await technicianPhone.context().setOffline(true);

  await addNote(technicianPhone, body);
  await waitingMark.waitFor();
  assert.deepEqual((await admin.get(`/tickets/${ticket.id}`)).notes, []);
  await technicianPhone.context().setOffline(false);

  await adminPhone.getByText(body).waitFor();
  await waitingMark.waitFor({ state: 'detached' });
  const { notes } = await admin.get(`/tickets/${ticket.id}`);
  assert.deepEqual(
    notes.map(note => note.body),
    [body],
  );
});

test('an emailed enquiry is shown once, and one tap takes its ticket', async () => {
  const mail = {
    from: 'desk@cafe.example',
    subject: 'Dishwasher',
    text: 'It trips the breaker.',
  };
  await stack.sendCustomerMail(mail);
  const phone = await openTicket(await stack.createUser(), mail, 'Unassigned');

  await pressButton(phone, 'Take this ticket');

  await phone.getByText('You took this ticket').waitFor();
  assert.equal(await phone.getByText(mail.text).count(), 1);
});

test('a note added to a long timeline is scrolled into view', async () => {
  const { technician, ticket } = await createAssignedTicket('Long job');
  const note = {
    ticketId: ticket.id,
    authorId: admin.id,
    body: 'Earlier note',
    createdAt: ticket.createdAt,
  };
  await stack.db.insertInto('notes').values(Array(200).fill(note)).execute();
  const phone = await openTicket(technician, ticket);

  await addNote(phone, 'Latest note');

  await phone.getByText('Internal note · You').waitFor();
  assert.ok((await phone.getByText('Earlier note').count()) < 40);
});

test('choosing Scheduled opens the booking sheet, which warns of a clash offline', async () => {
  const { technician, ticket } = await createAssignedTicket('Leaking tap');
  const other = await createTicket(technician, { assigneeId: technician.id });
  await technician.patch(`/tickets/${other.id}`, {
    scheduledStart: other.createdAt,
    scheduledEnd: addDuration(other.createdAt, DAY_MS),
  });
  const phone = await openTicket(technician, ticket);
  await phone.context().setOffline(true);

  await choosePickerOption(phone, 'Status', 'Scheduled');
  await phone.getByText('You already have a visit at this time').waitFor();
  await pressButton(phone, 'Save visit');
  await phone.context().setOffline(false);

  await phone.getByText('You set the status to Scheduled').waitFor();
});

test('editing the address keeps a colleague’s edit of the subject', async () => {
  const { technician, ticket } = await createAssignedTicket('Smoke alarm');
  const phone = await openTicket(technician, ticket);
  await chooseMenuItem(phone, 'Edit ticket');
  await phone.getByLabel('Site address').fill('9 Wharf Rd');
  await admin.patch(`/tickets/${ticket.id}`, { subject: 'Two smoke alarms' });

  const [response] = await Promise.all([
    phone.waitForResponse(
      candidate => candidate.request().method() === 'PATCH',
    ),
    pressButton(phone, 'Save'),
  ]);

  const { subject, siteAddress } = await response.json();
  assert.deepEqual([subject, siteAddress], ['Two smoke alarms', '9 Wharf Rd']);
});

test('a ticket that is reassigned while open says that it is gone', async () => {
  const { technician, ticket } = await createAssignedTicket('Gate motor');
  const phone = await openTicket(technician, ticket);

  await admin.patch(`/tickets/${ticket.id}`, { assigneeId: admin.id });

  await phone.getByText('This ticket is no longer available').waitFor();
});

test('a note is confirmed when its ticket was reassigned during typing', async () => {
  const { technician, ticket } = await createAssignedTicket('Garage door');
  const phone = await openTicket(technician, ticket);
  await pressButton(phone, 'Note');
  await fillField(phone, 'Note', 'The remote is in the meter box.');
  await admin.patch(`/tickets/${ticket.id}`, { assigneeId: admin.id });
  await phone
    .getByText('This ticket is no longer available')
    .waitFor({ state: 'attached' });

  await pressButton(phone, 'Save note');

  await phone.getByText('Note saved').waitFor();
});
