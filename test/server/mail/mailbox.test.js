import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { deliverMail, generateAddress } from '../../support/mailFixtures.js';
import { startTestServer } from '../../support/testServer.js';
import { createTicket } from '../../support/ticketFixtures.js';

const server = await startTestServer();
const admin = await server.createUser({ role: 'admin' });
after(() => server.close());

async function findSetAsideMail(email) {
  const { items } = await admin.get('/mailbox/set-aside');
  return items.find(mail => mail.senderEmail === email);
}

async function deliverFromBlockedSender() {
  const sender = await admin.post('/mailbox/blocked-senders', {
    email: generateAddress(),
  });
  await deliverMail(server, { From: sender.email.toUpperCase() });
  return { sender, mail: await findSetAsideMail(sender.email) };
}

const requestRetry = mail =>
  admin.request('POST', `/mailbox/set-aside/${mail.id}/retry`);

test('Mark as spam deletes the ticket and blocks its sender', async () => {
  const email = generateAddress();
  const { ticketId } = await deliverMail(server, { From: email });
  await admin.post(`/tickets/${ticketId}/spam`);

  assert.equal(
    (await admin.request('GET', `/tickets/${ticketId}`)).status,
    404,
  );
  assert.equal(
    (await deliverMail(server, { From: email })).reason,
    'Its sender is blocked.',
  );
});

test('a ticket that did not come by email cannot be marked as spam', async () => {
  const ticket = await createTicket(admin);
  const { body } = await admin.request('POST', `/tickets/${ticket.id}/spam`);
  assert.equal(body.code, 'not_from_mail');
});

test('Try again leaves a mail set aside while its cause stands', async () => {
  const { sender, mail } = await deliverFromBlockedSender();
  assert.equal((await requestRetry(mail)).body.outcome, 'set-aside');
  assert.deepEqual(await findSetAsideMail(sender.email), mail);
});

test('Try again after unblocking opens one ticket, however often it is asked', async () => {
  const { sender, mail } = await deliverFromBlockedSender();
  await admin.delete(`/mailbox/blocked-senders/${sender.id}`);
  const responses = await Promise.all([requestRetry(mail), requestRetry(mail)]);

  assert.equal(
    responses.filter(({ body }) => body.outcome === 'created').length,
    1,
  );
  assert.equal(await findSetAsideMail(sender.email), undefined);
});

test('a dismissed mail leaves the list', async () => {
  const { sender, mail } = await deliverFromBlockedSender();
  await admin.delete(`/mailbox/set-aside/${mail.id}`);
  assert.equal(await findSetAsideMail(sender.email), undefined);
});
