import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { deliverMail } from '../../support/mailFixtures.js';
import { startTestServer } from '../../support/testServer.js';
import { createTicket } from '../../support/ticketFixtures.js';

const server = await startTestServer();
after(() => server.close());
const admin = await server.createUser({ role: 'admin' });

async function createCustomer(customer) {
  return (await createTicket(admin, { customer })).customer;
}

function mergeCustomers(survivor, merged) {
  return admin.request('POST', `/customers/${survivor.id}/merge`, {
    mergedCustomerId: merged.id,
  });
}

async function createMergedCustomers(mergedFields) {
  const survivor = await createCustomer();
  const merged = await createCustomer(mergedFields);
  await mergeCustomers(survivor, merged);
  return { survivor, merged };
}

test('a moved ticket is revised and keeps its own site address', async () => {
  const survivor = await createCustomer();
  const ticket = await createTicket(admin, {
    customer: { siteAddress: '9 Wharf Rd' },
  });

  await mergeCustomers(survivor, ticket.customer);

  const movedTicket = await admin.get(`/tickets/${ticket.id}`);
  assert.equal(movedTicket.customer.id, survivor.id);
  assert.equal(movedTicket.siteAddress, '9 Wharf Rd');
  assert.notEqual(movedTicket.revision, ticket.revision);
});

test('the survivor keeps its details and gains those that it lacks', async () => {
  const survivor = await createCustomer({ phone: '', suburb: '' });
  const merged = await createCustomer({
    name: 'Front desk',
    phone: '0491 570 156',
    suburb: 'Ryde',
  });

  const { tickets, ...customer } = (await mergeCustomers(survivor, merged))
    .body;

  assert.deepEqual(customer, { ...survivor, phone: '0491 570 156' });
  assert.equal(tickets.length, 2);
});

test('a merged customer is not listed', async () => {
  await createMergedCustomers({ name: 'Misspelt Motel' });

  assert.deepEqual((await admin.get('/customers?q=misspelt')).items, []);
});

test('a queued ticket that names the merged id goes to the survivor', async () => {
  const { survivor, merged } = await createMergedCustomers();

  const ticket = await createTicket(admin, { customerId: merged.id });

  assert.equal(ticket.customerId, survivor.id);
});

test('the first email finds the last survivor after two merges', async () => {
  const { survivor, merged } = await createMergedCustomers();
  const lastSurvivor = await createCustomer();
  await mergeCustomers(lastSurvivor, survivor);

  const customer = await createCustomer({ email: merged.email });

  assert.equal(customer.id, lastSurvivor.id);
});

test('of two opposite concurrent merges, one is refused', async () => {
  const first = await createCustomer();
  const second = await createCustomer();

  const responses = await Promise.all([
    mergeCustomers(first, second),
    mergeCustomers(second, first),
  ]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 422]);
});

test('tickets created during a merge all belong to the survivor', async () => {
  const survivor = await createCustomer();
  const merged = await createCustomer();
  const createTickets = () =>
    Array.from({ length: 10 }, () =>
      createTicket(admin, { customerId: merged.id }),
    );

  await Promise.all([
    ...createTickets(),
    mergeCustomers(survivor, merged),
    ...createTickets(),
  ]);

  assert.equal(
    (await admin.get(`/customers/${survivor.id}`)).tickets.length,
    22,
  );
});

test('later mail from either address finds the survivor', async () => {
  const { survivor, merged } = await createMergedCustomers();

  for (const { email } of [survivor, merged]) {
    const { ticketId } = await deliverMail(server, { From: email });
    assert.equal(
      (await admin.get(`/tickets/${ticketId}`)).customerId,
      survivor.id,
    );
  }
});
