import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  deliverMail,
  generateAddress,
  listNotifications,
  postReply,
} from '../../support/mailFixtures.js';
import { startTestServer } from '../../support/testServer.js';
import { createTicket, moveTicket } from '../../support/ticketFixtures.js';

const server = await startTestServer();
const admin = await server.createUser({ role: 'admin' });
const technician = await server.createUser();
const contractor = await server.createUser({ isContractor: true });
after(() => server.close());

const getTicket = ticketId => admin.get(`/tickets/${ticketId}`);

/** A ticket that has had one reply, and the headers of the customer's answer to it. */
async function startThread(replyFields) {
  const ticket = await createTicket(admin, { assigneeId: technician.id });
  const reply = await postReply(technician, ticket, replyFields);
  const headers = {
    From: ticket.customer.email,
    'In-Reply-To': reply.providerMessageId,
  };
  return { ticket, headers };
}

const listReplyNotifications = (user, ticket) =>
  listNotifications(server, user, { type: 'reply', ticketId: ticket.id });

test('mail joins the ticket whose Message-ID it answers', async () => {
  const { ticket, headers } = await startThread();
  const { outcome, ticketId } = await deliverMail(server, headers);
  assert.deepEqual([outcome, ticketId], ['appended', ticket.id]);
});

test('mail joins by an older ID in References', async () => {
  const { ticket, headers } = await startThread();
  const { ticketId } = await deliverMail(server, {
    References: `${headers['In-Reply-To']} <unknown@example.com>`,
  });
  assert.equal(ticketId, ticket.id);
});

test('reply headers outrank a number in the subject', async () => {
  const { ticket, headers } = await startThread();
  const otherTicket = await createTicket(admin, {
    customerId: ticket.customerId,
  });
  const { ticketId } = await deliverMail(server, {
    ...headers,
    Subject: `[#${otherTicket.number}]`,
  });
  assert.equal(ticketId, ticket.id);
});

test('the customer joins by the number in the subject, in any letter case', async () => {
  const ticket = await createTicket(admin);
  const { ticketId } = await deliverMail(server, {
    From: ticket.customer.email.toUpperCase(),
    Subject: `About job #${ticket.number}`,
  });
  assert.equal(ticketId, ticket.id);
});

test('someone who was in CC joins by the number in the subject', async () => {
  const copied = generateAddress();
  const { ticket } = await startThread({ cc: [copied] });
  const { ticketId } = await deliverMail(server, {
    From: copied,
    Subject: `[#${ticket.number}]`,
  });
  assert.equal(ticketId, ticket.id);
});

test('a stranger who quotes the number opens a new ticket', async () => {
  const { ticket } = await startThread();
  const { outcome } = await deliverMail(server, {
    Subject: `Re: No hot water [#${ticket.number}]`,
  });
  assert.equal(outcome, 'created');
});

test('an answer about a deleted ticket opens a new one', async () => {
  const { ticket, headers } = await startThread();
  await admin.post('/tickets/delete', { ids: [ticket.id] });
  const { outcome } = await deliverMail(server, {
    ...headers,
    Subject: `[#${ticket.number}]`,
  });
  assert.equal(outcome, 'created');
});

test('an answer about a duplicate goes to the ticket that is left', async () => {
  const { ticket, headers } = await startThread();
  const original = await createTicket(admin);
  await admin.post(`/tickets/${ticket.id}/close-as-duplicate`, {
    duplicateOfId: original.id,
  });
  assert.equal((await deliverMail(server, headers)).ticketId, original.id);
});

test('an answer to a reused Message-ID joins its own sender’s ticket', async () => {
  const sender = generateAddress();
  const first = await deliverMail(server, {
    From: sender,
    'Message-ID': '<reused@form.example>',
  });
  await deliverMail(server, { 'Message-ID': '<reused@form.example>' });
  const answer = await deliverMail(server, {
    From: sender,
    'In-Reply-To': '<reused@form.example>',
  });
  assert.equal(answer.ticketId, first.ticketId);
});

test('someone else who answers does not replace the customer', async () => {
  const { ticket, headers } = await startThread();
  await deliverMail(server, { ...headers, From: 'tenant@example.com' });
  const { customer, messages } = await getTicket(ticket.id);
  assert.deepEqual(customer, ticket.customer);
  assert.equal(messages.at(-1).fromEmail, 'tenant@example.com');
});

for (const statuses of [
  ['awaiting_customer'],
  ['resolved'],
  ['resolved', 'closed'],
]) {
  test(`a person’s reply reopens a ticket that is ${statuses.at(-1)}`, async () => {
    const { ticket, headers } = await startThread();
    await moveTicket(technician, ticket, ...statuses);
    await deliverMail(server, headers);
    assert.equal((await getTicket(ticket.id)).status, 'open');
  });
}

test('a reply notifies the assignee alone', async () => {
  const { ticket, headers } = await startThread();
  await deliverMail(server, headers);
  assert.equal((await listReplyNotifications(technician, ticket)).length, 1);
  assert.deepEqual(await listReplyNotifications(admin, ticket), []);
});

test('a reply on an unassigned ticket notifies the admins', async () => {
  const ticket = await createTicket(admin);
  await deliverMail(server, {
    From: ticket.customer.email,
    Subject: `#${ticket.number}`,
  });
  assert.equal((await listReplyNotifications(admin, ticket)).length, 1);
});

test('an out-of-office neither reopens nor notifies', async () => {
  const { ticket, headers } = await startThread({ awaitCustomer: true });
  const { outcome } = await deliverMail(server, {
    ...headers,
    'Auto-Submitted': 'auto-replied',
  });
  assert.equal(outcome, 'auto-reply');
  assert.equal((await getTicket(ticket.id)).status, 'awaiting_customer');
  assert.deepEqual(await listReplyNotifications(technician, ticket), []);
});

test('an out-of-office opens no ticket', async () => {
  const { outcome, ticketId } = await deliverMail(server, {
    'Auto-Submitted': 'auto-replied',
  });
  assert.deepEqual([outcome, ticketId], ['auto-reply', null]);
});

const QUOTE = 'On 4 Jan 2027, Service desk wrote:\n> Is Tuesday good?';

test('a reply’s quoted history is folded', async () => {
  const { ticket, headers } = await startThread();
  await deliverMail(server, headers, `Yes.\n\n${QUOTE}`);
  const { text, quotedText } = (await getTicket(ticket.id)).messages.at(-1);
  assert.deepEqual([text, quotedText], ['Yes.', QUOTE]);
});

test('a ticket’s first message stays whole', async () => {
  const { ticketId } = await deliverMail(server, {}, `Yes.\n\n${QUOTE}`);
  const [{ text, quotedText }] = (await getTicket(ticketId)).messages;
  assert.deepEqual([text, quotedText], [`Yes.\n\n${QUOTE}`, '']);
});

async function getSenderCustomerId(email) {
  const { ticketId } = await deliverMail(server, { From: email });
  return (await getTicket(ticketId)).customerId;
}

test('a known customer’s new enquiry is theirs', async () => {
  const { customer } = await createTicket(technician);
  assert.equal(await getSenderCustomerId(customer.email), customer.id);
});

test('mail is not matched to a customer that a contractor entered', async () => {
  const { customer } = await createTicket(contractor);
  assert.notEqual(await getSenderCustomerId(customer.email), customer.id);
});

test('a contractor cannot capture a customer’s mail by editing an older customer', async () => {
  const { customer: olderCustomer } = await createTicket(admin, {
    assigneeId: contractor.id,
  });
  const { customer } = await createTicket(admin, { assigneeId: technician.id });
  await contractor.patch(`/customers/${olderCustomer.id}`, {
    email: customer.email,
  });
  assert.equal(await getSenderCustomerId(customer.email), customer.id);
});
