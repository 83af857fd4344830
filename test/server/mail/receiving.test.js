import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MAX_INBOUND_MAIL_BYTES } from '@kelpie/rules/mail/mailLimits';
import { getAttachmentPath } from '../../support/attachmentFixtures.js';
import {
  MAILBOX_ADDRESS,
  buildCustomerMail,
  deliverMail,
  deliverRawMail,
  generateAddress,
  getInboundHeaders,
  postReply,
} from '../../support/mailFixtures.js';
import { fc } from '../../support/property.js';
import { startTestServer } from '../../support/testServer.js';
import { createTicket } from '../../support/ticketFixtures.js';
import {
  PHOTO,
  buildMultipartMail,
  buildPhotoPart,
} from '../mailParsing/buildMail.js';

const server = await startTestServer();
const admin = await server.createUser({ role: 'admin' });
after(() => server.close());

async function openTicketByMail(rawMail) {
  const { outcome, ticketId } = await deliverRawMail(server, rawMail);
  assert.equal(outcome, 'created');
  return admin.get(`/tickets/${ticketId}`);
}

async function downloadNewestSetAsideMail() {
  const { items } = await admin.get('/mailbox/set-aside');
  return admin.get(`/mailbox/set-aside/${items[0].id}`);
}

test('a first mail fills the enquiry and is the first message', async () => {
  const ticket = await openTicketByMail(
    buildCustomerMail({ Subject: 'Blocked drain' }, 'It smells.'),
  );
  assert.deepEqual(
    [ticket.status, ticket.subject, ticket.enquiry, ticket.messages[0].text],
    ['new', 'Blocked drain', 'It smells.', 'It smells.'],
  );
});

test('a new customer gets the mail’s name, address and only phone number', async () => {
  const { customer } = await openTicketByMail(
    buildCustomerMail(
      { From: 'Ann Lee <Ann.Lee@Example.com>' },
      'Call 0491570156',
    ),
  );
  assert.deepEqual(
    [customer.name, customer.email, customer.phone],
    ['Ann Lee', 'ann.lee@example.com', '0491 570 156'],
  );
});

test('a mail with no subject opens a ticket that says so', async () => {
  const ticket = await openTicketByMail(buildCustomerMail({ Subject: null }));
  assert.equal(ticket.subject, '(No subject)');
});

test('a photo with no words becomes an attachment of the message', async () => {
  const { attachments, messages } = await openTicketByMail(
    buildMultipartMail([buildPhotoPart('tap.jpg')]),
  );
  assert.deepEqual(messages[0].attachmentIds, [attachments[0].id]);
  assert.deepEqual(await admin.get(getAttachmentPath(attachments[0])), PHOTO);
});

test('a website form from our own address is from its Reply-To', async () => {
  const email = generateAddress();
  const { customer } = await openTicketByMail(
    buildCustomerMail({ From: MAILBOX_ADDRESS, 'Reply-To': email }),
  );
  assert.equal(customer.email, email);
});

test('a message lists the other recipients without our mailbox', async () => {
  const { messages } = await openTicketByMail(
    buildCustomerMail({
      To: `${MAILBOX_ADDRESS}, owner@example.com`,
      Cc: 'tenant@example.com',
    }),
  );
  assert.deepEqual(
    [messages[0].to, messages[0].cc],
    [['owner@example.com'], ['tenant@example.com']],
  );
});

test('an alias of our mailbox is not listed as a recipient', async () => {
  const { messages } = await openTicketByMail(
    buildCustomerMail({ To: 'info@business.example' }),
  );
  assert.deepEqual(messages[0].to, []);
});

test('our own outgoing mail is set aside', async () => {
  await postReply(admin, await createTicket(admin));
  await server.runJobs();
  const { outcome } = await deliverRawMail(
    server,
    server.mailer.sentMails.at(-1).raw,
  );
  assert.equal(outcome, 'set-aside');
});

test('an answer to mail that was sent to staff is set aside', async () => {
  await admin.post('/mailbox/test');
  const { outcome } = await deliverMail(server, {
    From: admin.email,
    'In-Reply-To': server.mailer.sentMails.at(-1).messageId,
  });
  assert.equal(outcome, 'set-aside');
});

test('an answer to a sign-in code is set aside even without reply headers', async () => {
  const { outcome } = await deliverMail(server, {
    From: admin.email,
    Subject: 'Fwd: 482916 is your Kelpie sign-in code',
  });
  assert.equal(outcome, 'set-aside');
});

for (const [name, headers] of [
  ['with a Message-ID', {}],
  ['with no Message-ID', { 'Message-ID': null }],
]) {
  test(`parallel deliveries of one mail ${name} open one ticket`, async () => {
    const rawMail = buildCustomerMail(headers);
    const results = await Promise.all(
      [1, 2, 3].map(() => deliverRawMail(server, rawMail)),
    );
    assert.deepEqual(results.map(({ outcome }) => outcome).sort(), [
      'created',
      'duplicate',
      'duplicate',
    ]);
    assert.equal(new Set(results.map(({ ticketId }) => ticketId)).size, 1);
  });
}

test('a reused Message-ID with other content is not a duplicate', async () => {
  const headers = {
    From: generateAddress(),
    'Message-ID': '<reused@example.com>',
  };
  await deliverMail(server, headers, 'The tap leaks.');
  const { outcome } = await deliverMail(
    server,
    headers,
    'The drain is blocked.',
  );
  assert.equal(outcome, 'created');
});

test('an unreadable mail is set aside whole', async () => {
  const rawMail = buildCustomerMail({ From: null });
  assert.equal((await deliverRawMail(server, rawMail)).outcome, 'set-aside');
  assert.deepEqual(await downloadNewestSetAsideMail(), rawMail);
});

test('a mail over the size limit is set aside whole', async () => {
  const rawMail = buildCustomerMail({}, 'x'.repeat(MAX_INBOUND_MAIL_BYTES));
  const { reason } = await deliverRawMail(server, rawMail);
  assert.equal(reason, 'It is larger than 50 MB.');
  assert.ok(rawMail.equals(await downloadNewestSetAsideMail()));
});

test('a mail that cannot be written to disk is refused, and accepted when redelivered', async context => {
  const rawMail = buildCustomerMail();
  const diskError = Object.assign(new Error('Disk full'), {
    code: 'ENOSPC',
    syscall: 'write',
  });
  context.mock.method(
    server.fileStore,
    'saveFile',
    () => Promise.reject(diskError),
    { times: 1 },
  );

  const { status } = await server.anonymous.request(
    'POST',
    '/inbound/email',
    rawMail,
    getInboundHeaders(server),
  );
  assert.ok(status >= 500);
  assert.equal((await deliverRawMail(server, rawMail)).outcome, 'created');
});

test('a user’s token does not deliver mail', async () => {
  const { status } = await admin.request(
    'POST',
    '/inbound/email',
    buildCustomerMail(),
    { 'content-type': 'message/rfc822' },
  );
  assert.equal(status, 401);
});

test('damaged mail never causes an internal error', async () => {
  const rawMail = buildMultipartMail([buildPhotoPart('tap.jpg')]);
  const edits = fc.array(fc.tuple(fc.nat(rawMail.length - 1), fc.nat(255)), {
    maxLength: 30,
  });

  await fc.assert(
    fc.asyncProperty(edits, async byteEdits => {
      const damagedMail = Buffer.from(rawMail);
      for (const [index, byte] of byteEdits) {
        damagedMail[index] = byte;
      }
      const { reason } = await deliverRawMail(server, damagedMail);
      assert.doesNotMatch(reason ?? '', /went wrong/);
    }),
    { numRuns: 60 },
  );
});
