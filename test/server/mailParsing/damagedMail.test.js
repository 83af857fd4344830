import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parseInboundMail } from '../../../server/mail/parsing/parseInboundMail.js';
import { UnreadableMailError } from '../../../server/mail/parsing/UnreadableMailError.js';
import {
  buildMail,
  buildMultipartMail,
  buildPhotoPart,
  buildTypedPart,
} from './buildMail.js';

const INTACT_MAILS = [
  buildMail({ Cc: 'Bo <bo@example.com>', References: '<a@x> <b@x>' }),
  buildMultipartMail([
    buildTypedPart(
      'text/html',
      '<p>Hi <a href="https://example.com">there</a>',
    ),
    buildPhotoPart('tap.jpg'),
  ]),
  buildMultipartMail(
    [
      buildTypedPart(
        'message/delivery-status',
        'Final-Recipient: rfc822; bo@example.com\r\nAction: failed',
      ),
      buildTypedPart('message/rfc822', buildMail()),
    ],
    'report; report-type=delivery-status',
  ),
];

const mutation = fc.record({
  offset: fc.nat(),
  deleteCount: fc.nat(40),
  insertion: fc.oneof(
    fc.uint8Array({ maxLength: 8 }),
    fc.constantFrom(
      '\0',
      '\r\n',
      '\r\n--outer\r\n',
      '&#xD800;',
      '=?utf-16be?B?2AAAAA==?=',
    ),
  ),
});

function applyMutation(rawMail, { offset, deleteCount, insertion }) {
  const index = offset % (rawMail.length + 1);
  return Buffer.concat([
    rawMail.subarray(0, index),
    Buffer.from(insertion),
    rawMail.subarray(index + deleteCount),
  ]);
}

function assertStorable(value) {
  if (typeof value === 'string') {
    assert.ok(value.isWellFormed() && !value.includes('\0'), value);
  } else if (value && typeof value === 'object' && !Buffer.isBuffer(value)) {
    Object.entries(value).flat().forEach(assertStorable);
  }
}

test('a damaged mail gives storable values or an UnreadableMailError', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...INTACT_MAILS),
      fc.array(mutation),
      (rawMail, mutations) =>
        parseInboundMail(mutations.reduce(applyMutation, rawMail)).then(
          assertStorable,
          error => assert.ok(error instanceof UnreadableMailError, error),
        ),
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('rejects an empty mail', async () => {
  await assert.rejects(parseInboundMail(Buffer.alloc(0)), {
    name: 'UnreadableMailError',
    message: /empty/,
  });
});

test('rejects 5,000 nested multiparts', async () => {
  const body = Array.from(
    { length: 5000 },
    (_, depth) =>
      `--b${depth}\r\nContent-Type: multipart/mixed; boundary=b${depth + 1}\r\n\r\n`,
  ).join('');
  const rawMail = buildMail(
    { 'Content-Type': 'multipart/mixed; boundary=b0' },
    body,
  );
  await assert.rejects(parseInboundMail(rawMail), {
    name: 'UnreadableMailError',
    message: /too many parts/,
  });
});
