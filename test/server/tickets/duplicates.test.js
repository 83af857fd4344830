import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  issueInvoice,
  recordCash,
  setUpBusiness,
} from '../../support/billingFixtures.js';
import { deliverMail } from '../../support/mailFixtures.js';
import { startTestServer } from '../../support/testServer.js';
import { createTicket, moveTicket } from '../../support/ticketFixtures.js';

const server = await startTestServer();
after(() => server.close());
const admin = await server.createUser({ role: 'admin' });
const technician = await server.createUser();

const getTicket = (ticket, user = admin) => user.get(`/tickets/${ticket.id}`);
const toLink = ({ id, number }) => ({ id, number });

function closeAsDuplicate(ticket, original, user = admin) {
  return user.request('POST', `/tickets/${ticket.id}/close-as-duplicate`, {
    duplicateOfId: original.id,
  });
}

async function createLinkedTickets(originalFields) {
  const original = await createTicket(admin, originalFields);
  const { body: duplicate } = await closeAsDuplicate(
    await createTicket(admin),
    original,
  );
  return { original, duplicate };
}

test('a duplicate closes, and each ticket links to the other', async () => {
  const { original, duplicate } = await createLinkedTickets();

  assert.equal(duplicate.status, 'closed');
  assert.equal(duplicate.duplicateOfId, original.id);
  assert.deepEqual((await getTicket(duplicate)).linkedTickets, [
    toLink(original),
  ]);
  assert.deepEqual((await getTicket(original)).linkedTickets, [
    toLink(duplicate),
  ]);
});

test('linking a duplicate revises the original', async () => {
  const { original } = await createLinkedTickets();

  assert.notEqual((await getTicket(original)).revision, original.revision);
});

test('a link to a hidden ticket holds only its id and number', async () => {
  const { original, duplicate } = await createLinkedTickets({
    assigneeId: admin.id,
  });

  const { linkedTickets } = await getTicket(duplicate, technician);

  assert.deepEqual(linkedTickets, [toLink(original)]);
});

test('a hidden ticket cannot be named as the original', async () => {
  const original = await createTicket(admin, { assigneeId: admin.id });

  const response = await closeAsDuplicate(
    await createTicket(admin),
    original,
    technician,
  );

  assert.equal(response.status, 404);
});

test('a ticket cannot be a duplicate of itself', async () => {
  const ticket = await createTicket(admin);

  assert.equal(
    (await closeAsDuplicate(ticket, ticket)).body.code,
    'invalid_duplicate',
  );
});

test('of two opposite concurrent requests, one is refused', async () => {
  const first = await createTicket(admin);
  const second = await createTicket(admin);

  const responses = await Promise.all([
    closeAsDuplicate(first, second),
    closeAsDuplicate(second, first),
  ]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 422]);
});

test('the duplicates of a ticket that closes as a duplicate move to its original', async () => {
  const { original, duplicate } = await createLinkedTickets();
  const survivor = await createTicket(admin);

  await closeAsDuplicate(original, survivor);

  assert.equal((await getTicket(duplicate)).duplicateOfId, survivor.id);
});

test('reopening a duplicate removes both links', async () => {
  const { original, duplicate } = await createLinkedTickets();

  const reopened = await moveTicket(admin, duplicate, 'open');

  assert.equal(reopened.duplicateOfId, null);
  assert.deepEqual((await getTicket(original)).linkedTickets, []);
});

test('deleting the original hides its link and revises the duplicate', async () => {
  const { original, duplicate } = await createLinkedTickets();

  await admin.post('/tickets/delete', { ids: [original.id] });

  const { linkedTickets, revision } = await getTicket(duplicate);
  assert.deepEqual(linkedTickets, []);
  assert.notEqual(revision, duplicate.revision);
});

test('a ticket with an unpaid invoice cannot close as a duplicate', async () => {
  await setUpBusiness(admin);
  const ticket = await createTicket(admin);
  await issueInvoice(admin, ticket);

  const response = await closeAsDuplicate(ticket, await createTicket(admin));

  assert.equal(response.body.code, 'money_owed');
});

test('a ticket that holds a deposit cannot close as a duplicate', async () => {
  const ticket = await createTicket(admin);
  await recordCash(admin, ticket, 50_00);

  const response = await closeAsDuplicate(ticket, await createTicket(admin));

  assert.equal(response.body.code, 'money_held');
});

test('later mail about a duplicate joins the original', async () => {
  const { original, duplicate } = await createLinkedTickets();
  const { customer } = await getTicket(duplicate);

  const { ticketId } = await deliverMail(server, {
    From: customer.email,
    Subject: `Re: [#${duplicate.number}] No hot water`,
  });

  assert.equal(ticketId, original.id);
  assert.equal((await getTicket(duplicate)).status, 'closed');
});
