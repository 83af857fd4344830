import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { generateCertificate } from '../../../dev/certificate.js';
import { startSmtpServer } from '../../../dev/mail/smtpServer.js';
import { createSmtpMailer } from '../../../server/mail/smtpMailer.js';
import { MAX_SEND_ATTEMPTS } from '../../../server/messages/sendMessage.js';
import {
  deliverMail,
  generateAddress,
  listNotifications,
  postReply,
} from '../../support/mailFixtures.js';
import { startTestServer } from '../../support/testServer.js';
import { createTicket } from '../../support/ticketFixtures.js';
import { buildTypedPart } from '../mailParsing/buildMail.js';

const certificate = await generateCertificate();
const smtp = await startSmtpServer(certificate);
const server = await startTestServer({
  mailer: createSmtpMailer(smtp.url, { trustedCertificate: certificate.cert }),
});
const author = await server.createUser({
  role: 'admin',
  signatureHtml: 'Service team',
});
after(async () => {
  await server.close();
  await smtp.stop();
});

const queueReply = async fields =>
  postReply(author, await createTicket(author), fields);

const runNextAttempt = () => server.runJobs({ includeDelayed: true });

const postRetry = ({ ticketId, id }, body) =>
  author.post(`/tickets/${ticketId}/messages/${id}/retry`, body);

const listSentMails = message =>
  smtp.sentMails.filter(mail => mail.messageId === message.providerMessageId);

const listEnvelopes = message =>
  listSentMails(message).map(mail => mail.recipients);

const listFailureNotices = ({ ticketId }) =>
  listNotifications(server, author, { type: 'mail_failed', ticketId });

async function reloadMessage({ ticketId }) {
  const { messages } = await author.get(`/tickets/${ticketId}`);
  return messages[0];
}

async function runDuringOutage(task) {
  await smtp.stop();
  try {
    return await task();
  } finally {
    await smtp.start();
  }
}

/** Sends a reply to two addresses, of which SMTP refuses the one in `refusedList` once. */
async function sendWithRefusal(refusedList, responseCode) {
  const message = await queueReply({ cc: [generateAddress()] });
  const [refusedAddress] = message[refusedList];
  smtp.refuseRecipient(refusedAddress, responseCode);
  await runNextAttempt();
  smtp.acceptRecipient(refusedAddress);
  return reloadMessage(message);
}

function deliverReport(message, action) {
  const parts = [
    buildTypedPart(
      'message/delivery-status',
      `Reporting-MTA: dns; example.com\r\n\r\nFinal-Recipient: rfc822; ${message.to[0]}\r\nAction: ${action}\r\nDiagnostic-Code: smtp; 550 No such user`,
    ),
    buildTypedPart(
      'text/rfc822-headers',
      `Message-ID: ${message.providerMessageId}`,
    ),
  ];
  return deliverMail(
    server,
    {
      From: 'MAILER-DAEMON@example.com',
      'Content-Type':
        'multipart/report; report-type=delivery-status; boundary=report',
    },
    `${parts.map(part => `--report\r\n${part}\r\n`).join('')}--report--\r\n`,
  );
}

test('a message is sent once SMTP accepts it', async () => {
  const message = await queueReply();
  await runNextAttempt();
  assert.equal((await reloadMessage(message)).sendState, 'sent');
});

test('a short outage only delays a message', async () => {
  const message = await queueReply();
  await runDuringOutage(runNextAttempt);
  assert.equal((await reloadMessage(message)).sendState, 'queued');
  await runNextAttempt();
  assert.deepEqual(listEnvelopes(message), [message.to]);
});

test('a long outage fails a message and notifies its author', async () => {
  const message = await queueReply();
  await runDuringOutage(async () => {
    for (let attempt = 0; attempt < MAX_SEND_ATTEMPTS; attempt += 1) {
      await runNextAttempt();
    }
  });
  const { sendState, failureReason } = await reloadMessage(message);
  assert.deepEqual(
    [sendState, failureReason],
    ['failed', 'The mail server couldn’t be reached.'],
  );
  assert.equal((await listFailureNotices(message)).length, 1);
});

test('a refused To fails a message although its CC was accepted', async () => {
  const { sendState, failureReason, to } = await sendWithRefusal('to');
  assert.equal(sendState, 'failed');
  assert.equal(
    failureReason,
    `The mail server refused ${to[0]}: 550 Mailbox unavailable`,
  );
});

test('a refused CC is noted on a sent message', async () => {
  const { sendState, failureReason, cc } = await sendWithRefusal('cc');
  assert.deepEqual(
    [sendState, failureReason],
    ['sent', `The copy to ${cc[0]} wasn’t delivered.`],
  );
});

test('a deferred To is tried again without a second copy to CC', async () => {
  const message = await sendWithRefusal('to', 451);
  await runNextAttempt();
  assert.deepEqual(listEnvelopes(message), [message.cc, message.to]);
});

test('two Retry requests send once, with the signature once', async () => {
  const message = await sendWithRefusal('to');
  await Promise.all([postRetry(message), postRetry(message)]);
  await runNextAttempt();
  assert.deepEqual(listEnvelopes(message), [message.cc, message.to]);
  assert.equal(listSentMails(message)[1].html.match(/Service team/g).length, 1);
});

test('Retry can go to a corrected address', async () => {
  const message = await sendWithRefusal('to');
  await postRetry(message, { to: ['corrected@example.com'] });
  await runNextAttempt();
  assert.deepEqual(listEnvelopes(message).at(-1), ['corrected@example.com']);
});

test('Retry refuses a message of another ticket', async () => {
  const message = await sendWithRefusal('to');
  const otherTicket = await createTicket(author);
  const { status } = await author.request(
    'POST',
    `/tickets/${otherTicket.id}/messages/${message.id}/retry`,
  );
  assert.equal(status, 404);
});

test('a permanent bounce fails a sent message with the reason, and notifies its author', async () => {
  const message = await queueReply();
  await runNextAttempt();
  await deliverReport(message, 'failed');
  const { sendState, failureReason } = await reloadMessage(message);
  assert.deepEqual(
    [sendState, failureReason],
    ['failed', `It bounced from ${message.to[0]}: 550 No such user`],
  );
  assert.equal((await listFailureNotices(message)).length, 1);
});

test('a bounce does not reopen its ticket', async () => {
  const message = await queueReply({ awaitCustomer: true });
  await runNextAttempt();
  await deliverReport(message, 'failed');
  assert.equal(
    (await author.get(`/tickets/${message.ticketId}`)).status,
    'awaiting_customer',
  );
});

test('Retry after a bounce sends to the bounced address again', async () => {
  const message = await queueReply({ cc: [generateAddress()] });
  await runNextAttempt();
  await deliverReport(message, 'failed');
  await postRetry(message);
  await runNextAttempt();
  assert.deepEqual(listEnvelopes(message), [
    [...message.to, ...message.cc],
    message.to,
  ]);
});

test('a delay notice leaves a message sent', async () => {
  const message = await queueReply();
  await runNextAttempt();
  assert.equal((await deliverReport(message, 'delayed')).outcome, 'bounce');
  assert.equal((await reloadMessage(message)).sendState, 'sent');
});

test('a failed test email says why', async () => {
  const { body } = await runDuringOutage(() =>
    author.request('POST', '/mailbox/test'),
  );
  assert.equal(body.message, 'The mail server couldn’t be reached.');
});

test('a mail server with an untrusted certificate is refused', async () => {
  const mail = {
    from: generateAddress(),
    to: generateAddress(),
    text: 'Hello',
  };
  await assert.rejects(
    createSmtpMailer(smtp.url).sendMail(mail),
    /certificate/,
  );
});
