import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { attachFile } from '../../support/attachmentFixtures.js';
import {
  MAILBOX_ADDRESS,
  deliverMail,
  postReply,
} from '../../support/mailFixtures.js';
import { startTestServer } from '../../support/testServer.js';
import { createTicket } from '../../support/ticketFixtures.js';

const server = await startTestServer();
const admin = await server.createUser({ role: 'admin' });
const technician = await server.createUser({
  name: 'Sam Taylor',
  signatureHtml: 'Kind regards,<br><b>Service team</b>',
});
after(() => server.close());

/** Posts a reply and resolves to the mail that left. */
async function sendReply(ticket, fields) {
  const { providerMessageId } = await postReply(technician, ticket, fields);
  await server.runJobs();
  return server.mailer.sentMails.find(
    mail => mail.messageId === providerMessageId,
  );
}

async function getRefusal(ticket, fields) {
  const { body } = await technician.request(
    'POST',
    `/tickets/${ticket.id}/messages`,
    { bodyHtml: 'Hello', ...fields },
  );
  return body;
}

test('a reply goes from the mailbox under the technician’s name to the customer', async () => {
  const ticket = await createTicket(technician);
  const mail = await sendReply(ticket);
  assert.deepEqual(mail.from.value, [
    { name: 'Sam Taylor', address: MAILBOX_ADDRESS },
  ]);
  assert.deepEqual(mail.recipients, [ticket.customer.email]);
});

test('a reply has HTML and text, each with the signature', async () => {
  const mail = await sendReply(await createTicket(technician));
  assert.match(mail.html, /<b>Tuesday<\/b>.*<b>Service team<\/b>/s);
  assert.equal(
    mail.text.trim(),
    'We can come on Tuesday.\n\nKind regards,\nService team',
  );
});

test('a reply goes to exactly the given recipients, once each', async () => {
  const mail = await sendReply(await createTicket(technician), {
    to: ['Owner@example.com'],
    cc: ['owner@example.com', 'tenant@example.com'],
  });
  assert.deepEqual(mail.recipients, [
    'owner@example.com',
    'tenant@example.com',
  ]);
});

test('a reply’s headers continue the customer’s thread', async () => {
  const { ticketId } = await deliverMail(server, {
    'Message-ID': '<one@example.com>',
  });
  await deliverMail(server, {
    'Message-ID': '<two@example.com>',
    'In-Reply-To': '<one@example.com>',
  });
  const mail = await sendReply({ id: ticketId });
  assert.equal(mail.inReplyTo, '<two@example.com>');
  assert.deepEqual(mail.references, ['<one@example.com>', '<two@example.com>']);
});

test('the subject has one prefix and only this ticket’s number', async () => {
  const ticket = await createTicket(technician, {
    subject: 'RE: Leak [#999] again',
  });
  assert.equal(
    (await sendReply(ticket)).subject,
    `Re: Leak again [#${ticket.number}]`,
  );
});

test('a line break in the subject adds no header', async () => {
  const ticket = await createTicket(technician, {
    subject: 'Leak\r\nBcc: other@example.com',
  });
  assert.equal(
    (await sendReply(ticket)).subject,
    `Re: Leak Bcc: other@example.com [#${ticket.number}]`,
  );
});

test('a reply keeps only the editor’s formatting', async () => {
  const { bodyHtml } = await postReply(
    technician,
    await createTicket(technician),
    {
      bodyHtml:
        '<i onclick="x()">Hi</i><script>x()</script><img src="x"><a href="data:,x">1</a><a href="tel:131234">2</a><!--',
    },
  );
  assert.equal(bodyHtml, '<i>Hi</i>1<a href="tel:131234">2</a>');
});

test('a reply carries the chosen files and no others', async () => {
  const ticket = await createTicket(technician);
  const report = await attachFile(technician, ticket, {
    fileName: 'report.txt',
  });
  await attachFile(technician, ticket, { fileName: 'private.txt' });
  const { attachments } = await sendReply(ticket, {
    attachmentIds: [report.id],
  });
  assert.deepEqual(
    attachments.map(file => [file.filename, String(file.content)]),
    [['report.txt', 'Tested OK']],
  );
});

test('another ticket’s file is refused', async () => {
  const file = await attachFile(technician, await createTicket(technician));
  const { code } = await getRefusal(await createTicket(technician), {
    attachmentIds: [file.id],
  });
  assert.equal(code, 'not_found');
});

test('files that are too big for email are refused', async () => {
  const ticket = await createTicket(technician);
  const file = await attachFile(technician, ticket, {
    content: Buffer.alloc(19 * 1024 * 1024),
  });
  assert.equal(
    (await getRefusal(ticket, { attachmentIds: [file.id] })).code,
    'too_big_to_email',
  );
});

for (const bodyHtml of ['<div>&nbsp;<br></div>', '<script>x()</script>']) {
  test(`the body ${bodyHtml} is refused as empty`, async () => {
    const { message } = await getRefusal(await createTicket(technician), {
      bodyHtml,
    });
    assert.equal(message, 'Write your reply first');
  });
}

test('a reply to a customer with no email needs an address', async () => {
  const ticket = await createTicket(technician, {
    customer: { name: 'Phoned in', email: '' },
  });
  assert.equal((await getRefusal(ticket)).code, 'no_email_address');
});

test('a reply to our own mailbox is refused', async () => {
  const { code } = await getRefusal(await createTicket(technician), {
    cc: [MAILBOX_ADDRESS],
  });
  assert.equal(code, 'own_mailbox');
});

test('a caller cannot set the author, signature or state', async () => {
  const message = await postReply(technician, await createTicket(technician), {
    authorId: admin.id,
    signatureHtml: 'Forged',
    sendState: 'sent',
  });
  assert.deepEqual(
    [message.authorId, message.signatureHtml, message.sendState],
    [technician.id, technician.signatureHtml, 'queued'],
  );
});

test('awaitCustomer moves the ticket to awaiting customer', async () => {
  const ticket = await createTicket(technician);
  await postReply(technician, ticket, { awaitCustomer: true });
  assert.equal(
    (await technician.get(`/tickets/${ticket.id}`)).status,
    'awaiting_customer',
  );
});

test('each user has a draft of their own', async () => {
  const path = `/tickets/${(await createTicket(technician)).id}/draft`;
  await technician.put(path, { bodyHtml: 'First' });
  await technician.put(path, { bodyHtml: '<b>Second</b>' });
  assert.equal((await technician.get(path)).bodyHtml, '<b>Second</b>');
  assert.equal((await admin.get(path)).bodyHtml, '');
});

test('sending empties the draft', async () => {
  const ticket = await createTicket(technician);
  await technician.put(`/tickets/${ticket.id}/draft`, { bodyHtml: 'Hello' });
  await postReply(technician, ticket);
  assert.equal(
    (await technician.get(`/tickets/${ticket.id}/draft`)).bodyHtml,
    '',
  );
});

test('the business’s name stays text in the layout', async () => {
  await admin.patch('/business', { name: '<b>Pipes</b> & Co' });
  const { html } = await sendReply(await createTicket(technician));
  assert.match(html, /&lt;b&gt;Pipes&lt;\/b&gt; &amp; Co/);
});

test('an edited saved reply is listed sanitised', async () => {
  const { id } = await admin.post('/saved-replies', {
    title: 'Thanks',
    bodyHtml: 'Thanks',
  });
  await admin.put(`/saved-replies/${id}`, {
    title: 'Hello',
    bodyHtml: 'Hi {name}<img src="x">',
  });
  const { items } = await technician.get('/saved-replies');
  assert.deepEqual(items, [{ id, title: 'Hello', bodyHtml: 'Hi {name}' }]);
});
