import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseInboundMail } from '../../../server/mail/parsing/parseInboundMail.js';
import {
  buildMail,
  buildMultipartMail,
  buildPhotoPart,
  buildTypedPart,
} from './buildMail.js';

const computeHash = async rawMail =>
  (await parseInboundMail(rawMail)).contentHash;

const MAIL_WITH_FILE = buildMultipartMail([
  buildTypedPart('text/plain', 'One\r\nTwo'),
  buildTypedPart('text/csv', 'a,b\r\n1,2'),
]);

for (const [difference, firstMail, secondMail] of [
  ['Received headers', buildMail(), buildMail({ Received: 'from mx2' })],
  [
    'line endings',
    MAIL_WITH_FILE,
    Buffer.from(MAIL_WITH_FILE.toString().replaceAll('\r\n', '\n')),
  ],
  ['trailing newlines', buildMail({}, 'Yes'), buildMail({}, 'Yes\r\n\r\n')],
]) {
  test(`the hash ignores ${difference}`, async () => {
    assert.equal(await computeHash(firstMail), await computeHash(secondMail));
  });
}

for (const [difference, firstMail, secondMail] of [
  ['text', buildMail({}, 'Yes'), buildMail({}, 'No')],
  ['subject', buildMail(), buildMail({ Subject: 'Blocked drain' })],
  ['Reply-To', buildMail(), buildMail({ 'Reply-To': 'bo@example.com' })],
  ['Message-ID', buildMail(), buildMail({ 'Message-ID': '<second@x>' })],
  [
    'photo',
    buildMultipartMail([buildPhotoPart('a.jpg')]),
    buildMultipartMail([buildPhotoPart('a.jpg', Buffer.from('other'))]),
  ],
  [
    'date of a mail without a Message-ID',
    buildMail({ 'Message-ID': null }),
    buildMail({ 'Message-ID': null, Date: 'Tue, 5 Jan 2027 09:00:00 +1100' }),
  ],
]) {
  test(`the hash depends on the ${difference}`, async () => {
    assert.notEqual(
      await computeHash(firstMail),
      await computeHash(secondMail),
    );
  });
}
