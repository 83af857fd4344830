import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../../support/testServer.js';
import { createTicket } from '../../support/ticketFixtures.js';

const server = await startTestServer();
after(() => server.close());
const admin = await server.createUser({ role: 'admin' });
const technician = await server.createUser();
const contractor = await server.createUser({ isContractor: true });

const createHiddenTicket = customer =>
  createTicket(admin, { assigneeId: admin.id, customer });

async function searchCustomerIds(user, q) {
  const { items } = await user.get(`/customers?${new URLSearchParams({ q })}`);
  return items.map(({ id }) => id);
}

test('a hidden ticket in the history has only its number, status and date', async () => {
  const { customerId, number, status, createdAt } = await createHiddenTicket();
  const visible = await createTicket(admin, { customerId });

  const { tickets } = await technician.get(`/customers/${customerId}`);

  assert.deepEqual(
    [tickets[0].id, tickets[0].subject],
    [visible.id, visible.subject],
  );
  assert.deepEqual(tickets[1], { number, status, createdAt });
});

test('staff find the customer of a hidden ticket', async () => {
  const { customerId } = await createHiddenTicket({ name: 'Northside Strata' });

  assert.deepEqual(await searchCustomerIds(technician, 'northside'), [
    customerId,
  ]);
});

test('a contractor finds only the customers of visible tickets', async () => {
  await createHiddenTicket({ name: 'Bayview Motel' });
  const { customerId } = await createTicket(admin, {
    assigneeId: contractor.id,
    customer: { name: 'Bayview Bakery' },
  });

  assert.deepEqual(await searchCustomerIds(contractor, 'bayview'), [
    customerId,
  ]);
});

test('a contractor cannot link a ticket to a hidden customer', async () => {
  const { customerId } = await createHiddenTicket();
  const ticket = await createTicket(contractor);

  const { status } = await contractor.request(
    'PATCH',
    `/tickets/${ticket.id}`,
    { customerId },
  );

  assert.equal(status, 404);
});

test('a contractor’s entry is never matched to an existing customer', async () => {
  const { customer } = await createHiddenTicket();
  const entry = { name: customer.name, email: customer.email };

  const created = await createTicket(contractor, { customer: entry });
  const edited = await contractor.patch(`/tickets/${created.id}`, {
    customer: entry,
  });

  assert.notEqual(created.customerId, customer.id);
  assert.notEqual(edited.customerId, customer.id);
});

test('a staff entry is matched by email in any letter case', async () => {
  const { customer } = await createHiddenTicket();

  const ticket = await createTicket(technician, {
    customer: { email: customer.email.toUpperCase() },
  });

  assert.equal(ticket.customerId, customer.id);
});

test('a match by phone needs the same name', async () => {
  const enterCustomer = (name, phone) =>
    createTicket(admin, { customer: { name, phone, email: '' } });
  const { customerId } = await enterCustomer('Wattle Kindy', '0491 570 156');

  assert.equal(
    (await enterCustomer('wattle kindy', '+61491570156')).customerId,
    customerId,
  );
  assert.notEqual(
    (await enterCustomer('Wattle Cafe', '0491 570 156')).customerId,
    customerId,
  );
});

test('another phone for a matched customer is kept on the timeline', async () => {
  const { customer } = await createHiddenTicket();

  const ticket = await createTicket(admin, {
    customer: { email: customer.email, name: 'Tenant', phone: '0491 570 157' },
  });

  assert.equal(ticket.customer.phone, customer.phone);
  assert.equal(ticket.events[0].toValue, 'Tenant, 0491 570 157');
});

test('each ticket keeps its own site address', async () => {
  const first = await createTicket(admin);
  const second = await createTicket(admin, { customerId: first.customerId });

  await admin.patch(`/tickets/${first.id}`, { siteAddress: '9 Wharf Rd' });
  await admin.patch(`/customers/${first.customerId}`, {
    siteAddress: '1 Office Pde',
  });

  assert.equal(
    (await admin.get(`/tickets/${first.id}`)).siteAddress,
    '9 Wharf Rd',
  );
  assert.equal(
    (await admin.get(`/tickets/${second.id}`)).siteAddress,
    '12 Sample St',
  );
});

test('a ticket can move to another customer', async () => {
  const { customer } = await createHiddenTicket();
  const path = `/tickets/${(await createTicket(admin)).id}`;

  await technician.patch(path, { customerId: customer.id });

  assert.deepEqual((await admin.get(path)).customer, customer);
});

test('a ticket can move to a new customer', async () => {
  const path = `/tickets/${(await createTicket(admin)).id}`;

  await technician.patch(path, {
    customer: { name: 'Ferry Road Deli', phone: '0491 570 158' },
  });

  assert.equal((await admin.get(path)).customer.name, 'Ferry Road Deli');
});

test('an edit cannot remove both the phone and the email', async () => {
  const { customer } = await createTicket(admin);
  const path = `/customers/${customer.id}`;

  const { body } = await admin.request('PATCH', path, { phone: '', email: '' });

  assert.equal(body.message, 'Enter a phone number or an email');
  assert.equal((await admin.get(path)).phone, customer.phone);
});

test('search finds an edited phone number', async () => {
  const { customerId } = await createTicket(admin);

  await admin.patch(`/customers/${customerId}`, { phone: '(02) 5550 9876' });

  assert.deepEqual(await searchCustomerIds(admin, '+61255509876'), [
    customerId,
  ]);
});

test('pages of customers with one name have no repeats or gaps', async () => {
  const rows = Array(60).fill({
    name: 'Unit Owner',
    createdAt: server.clock.now(),
  });
  await server.db.insertInto('customers').values(rows).execute();

  const first = await admin.get('/customers?q=unit+owner');
  const second = await admin.get(
    `/customers?q=unit+owner&cursor=${first.nextCursor}`,
  );

  assert.equal(
    new Set([...first.items, ...second.items].map(({ id }) => id)).size,
    60,
  );
  assert.deepEqual([second.items.length, second.nextCursor], [10, null]);
});

test('a contractor cannot redirect the mail of a hidden ticket to another address', async () => {
  const { customerId } = await createHiddenTicket();
  await createTicket(admin, { customerId, assigneeId: contractor.id });

  const { status } = await contractor.request(
    'PATCH',
    `/customers/${customerId}`,
    { email: contractor.email },
  );

  assert.equal(status, 403);
});

test('a contractor can correct the phone of a customer with a hidden ticket', async () => {
  const { customer } = await createHiddenTicket();
  await createTicket(admin, { customerId: customer.id });

  const { phone } = await contractor.patch(`/customers/${customer.id}`, {
    email: customer.email,
    phone: '0491 570 159',
  });

  assert.equal(phone, '0491 570 159');
});

test('a change of a customer’s email is in the audit log', async () => {
  const { customer } = await createHiddenTicket();

  await technician.patch(`/customers/${customer.id}`, {
    email: 'accounts@customer.example',
  });

  const [event] = (await admin.get('/audit-events')).items;
  assert.equal(event.actorId, technician.id);
  assert.equal(
    event.summary,
    `Changed the customer ${customer.name}’s email from ${customer.email} to accounts@customer.example`,
  );
});
