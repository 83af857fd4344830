import {
  buildMail,
  buildMultipartMail,
  buildPhotoPart,
  buildTypedPart,
} from '../server/mailParsing/buildMail.js';
import { fc } from './property.js';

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

/** Changes to a Buffer, for `applyByteEdits`. */
export const byteEditsArbitrary = fc.array(
  fc.record({
    offset: fc.noBias(fc.nat()),
    deleteCount: fc.nat(40),
    insertion: fc.oneof(
      fc.uint8Array({ maxLength: 8 }),
      fc.constantFrom(
        '\0',
        '"',
        '\r\n',
        '\r\n--outer\r\n',
        '&#xD800;',
        '=?utf-16be?B?2AAAAA==?=',
      ),
    ),
  }),
  { minLength: 1, maxLength: 6 },
);

export function applyByteEdits(content, edits) {
  return edits.reduce((bytes, { offset, deleteCount, insertion }) => {
    const index = offset % (bytes.length + 1);
    return Buffer.concat([
      bytes.subarray(0, index),
      Buffer.from(insertion),
      bytes.subarray(index + deleteCount),
    ]);
  }, content);
}

export const damagedMailArbitrary = fc
  .tuple(fc.constantFrom(...INTACT_MAILS), byteEditsArbitrary)
  .map(([rawMail, edits]) => applyByteEdits(rawMail, edits));
