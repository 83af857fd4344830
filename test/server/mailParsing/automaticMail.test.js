import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseInboundMail } from '../../../server/mail/parsing/parseInboundMail.js';
import { buildMail, buildMultipartMail, buildTypedPart } from './buildMail.js';

for (const [expected, headers] of [
  ['auto-reply', { 'Auto-Submitted': 'auto-replied (vacation)' }],
  [
    'auto-reply',
    { 'Auto-Submitted': 'auto-generated', 'In-Reply-To': '<a@x>' },
  ],
  ['auto-reply', { 'X-Autoreply': 'yes' }],
  ['auto-reply', { Precedence: 'auto_reply' }],
  ['auto-reply', { Subject: 'Automatic reply: Leaking tap [#12]' }],
  ['auto-reply', { Subject: '自动回复：Leaking tap' }],
  [
    'auto-reply',
    {
      'Content-Type': 'multipart/report; report-type=disposition-notification',
    },
  ],
  ['bounce', { From: 'MAILER-DAEMON' }],
  ['bounce', { From: 'postmaster@example.com', Subject: 'Undeliverable: Hi' }],
  ['message', { 'Auto-Submitted': 'auto-generated' }],
  ['message', { 'Auto-Submitted': 'no', 'In-Reply-To': '<a@x>' }],
  ['message', { Precedence: 'bulk', 'X-Auto-Response-Suppress': 'All' }],
  ['message', { Subject: 'Out of office hours call-out' }],
  ['message', { Subject: 'Re: Automatic reply: Leaking tap' }],
  ['message', { Subject: 'Delivery failed for the new heater' }],
  ['message', { From: 'postmaster@example.org', 'Reply-To': 'a@example.com' }],
]) {
  test(`classifies ${JSON.stringify(headers)} as ${expected}`, async () => {
    assert.equal((await parseInboundMail(buildMail(headers))).kind, expected);
  });
}

const FAILED_BLOCK =
  'Final-Recipient: rfc822; Bo@example.com\r\nAction: failed\r\nDiagnostic-Code: smtp; 550 5.1.1 No\r\n such user';
const DELAYED_BLOCK =
  'Final-Recipient: rfc822; cy@example.com\r\nAction: delayed';
const PERMANENT_BOUNCE = {
  isPermanent: true,
  reason: '550 5.1.1 No such user',
  recipients: ['bo@example.com'],
  originalMessageIds: ['<reply@example.org>'],
};
const ORIGINAL_HEADERS =
  'Message-ID:\r\n <reply@example.org>\r\nReferences: <older@example.org>';

async function parseReport(...blocks) {
  const parts = [
    buildTypedPart('text/plain', 'Ihre Nachricht wurde nicht zugestellt.'),
    buildTypedPart(
      'message/delivery-status',
      ['Reporting-MTA: dns; mx.example.com', ...blocks].join('\r\n\r\n'),
    ),
    buildTypedPart('text/rfc822-headers', ORIGINAL_HEADERS),
  ];
  const rawMail = buildMultipartMail(
    parts,
    'report; report-type=delivery-status',
  );
  return (await parseInboundMail(rawMail)).bounce;
}

async function parseNotice(notice) {
  const body = `${notice}\r\n\r\n${ORIGINAL_HEADERS}\r\n\r\nSorry for the delay.`;
  const rawMail = buildMail({ From: 'mailer-daemon@example.com' }, body);
  return (await parseInboundMail(rawMail)).bounce;
}

test('a status report lists only the recipients that failed', async () => {
  assert.deepEqual(
    await parseReport(DELAYED_BLOCK, FAILED_BLOCK),
    PERMANENT_BOUNCE,
  );
});

test('a status report of a delay is not permanent', async () => {
  assert.equal((await parseReport(DELAYED_BLOCK)).isPermanent, false);
});

test('reads a failure notice in prose', async () => {
  const bounce = await parseNotice(
    'These failed:\r\n\r\n  bo@example.com\r\n    mx said: 550 5.1.1 No such user',
  );
  assert.deepEqual(bounce, PERMANENT_BOUNCE);
});

test('a delay notice in prose is not permanent', async () => {
  const bounce = await parseNotice(
    'It has not yet been delivered. We will tell you if it fails permanently.',
  );
  assert.equal(bounce.isPermanent, false);
});
