import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseInboundMail } from '../../../server/mail/parsing/parseInboundMail.js';
import {
  buildHtmlMail,
  buildMail,
  buildMultipartMail,
  buildPart,
  buildPhotoPart,
  buildTypedPart,
  PHOTO,
} from './buildMail.js';

const UNNAMED_PHOTO = {
  fileName: 'attachment-1.jpeg',
  mimeType: 'image/jpeg',
  content: PHOTO,
};

const parseParts = (...parts) => parseInboundMail(buildMultipartMail(parts));

test('reads a mail with an unnamed photo and no words', async () => {
  const { text, attachments } = await parseParts(buildPhotoPart());
  assert.equal(text, '');
  assert.deepEqual(attachments, [UNNAMED_PHOTO]);
});

test('attaches a photo that is pasted into the HTML as a data URL', async () => {
  const html = `Look <img src="data:image/jpeg;base64,${PHOTO.toString('base64')}">`;
  const { attachments } = await parseInboundMail(buildHtmlMail(html));
  assert.deepEqual(attachments, [UNNAMED_PHOTO]);
});

test('keeps an inline attached mail as one file', async () => {
  const content = buildMail({}, 'From the tenant');
  const { text, attachments } = await parseParts(
    buildTypedPart('text/plain', 'See attached'),
    buildPart(
      { 'Content-Type': 'message/rfc822', 'Content-Disposition': 'inline' },
      content,
    ),
  );
  assert.equal(text, 'See attached');
  assert.deepEqual(attachments, [
    { fileName: 'attachment-1.eml', mimeType: 'message/rfc822', content },
  ]);
});

for (const [description, fileName, expected] of [
  ['accents', 'vòi nước.jpg', 'vòi nước.jpg'],
  ['a POSIX path', '../../tap.jpg', 'tap.jpg'],
  ['a Windows path', 'C:\\Photos\\tap.jpg', 'tap.jpg'],
  ['control characters', 'ta\0p\r\n1.jpg', 'tap 1.jpg'],
  ['a right-to-left override', 'tap\u202Egpj.exe', 'tap_gpj.exe'],
  ['only dots', '..', 'attachment-1.jpeg'],
  ['500 characters', `${'a'.repeat(500)}.jpg`, `${'a'.repeat(75)}.jpg`],
]) {
  test(`gives a safe name to a file named with ${description}`, async () => {
    const { attachments } = await parseParts(buildPhotoPart(fileName));
    assert.equal(attachments[0].fileName, expected);
  });
}
