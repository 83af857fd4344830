import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { parse as parseDisposition } from 'content-disposition';
import sharp from 'sharp';
import {
  attachFile,
  createImage,
  getAttachmentPath,
} from '../../support/attachmentFixtures.js';
import { fc } from '../../support/property.js';
import { startTestServer } from '../../support/testServer.js';
import { createTicket } from '../../support/ticketFixtures.js';

const SVG = Buffer.from(
  '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><script>alert(1)</script></svg>',
);

const server = await startTestServer();
after(() => server.close());
const user = await server.createUser({ role: 'admin' });
const ticket = await createTicket(user);

const requestFile = attachment =>
  user.request('GET', getAttachmentPath(attachment));
const requestThumbnail = attachment =>
  user.request('GET', `${getAttachmentPath(attachment)}/thumbnail`);

async function getDownloadName(attachment) {
  const { headers } = await requestFile(attachment);
  return parseDisposition(headers.get('content-disposition')).parameters
    .filename;
}

async function attachImage(image, format = 'png') {
  return attachFile(user, ticket, {
    mimeType: `image/${format}`,
    content: await image.toFormat(format).toBuffer(),
  });
}

async function describeThumbnail(attachment) {
  const { body } = await requestThumbnail(attachment);
  const { format, width, height, exif } = await sharp(body).metadata();
  return { format, width, height, hasExif: Boolean(exif) };
}

for (const mimeType of [
  'text/html',
  'image/svg+xml',
  'application/xhtml+xml',
  'text/javascript',
]) {
  test(`${mimeType} is served as a download that cannot run`, async () => {
    const { headers } = await requestFile(
      await attachFile(user, ticket, { mimeType, content: SVG }),
    );

    assert.equal(headers.get('content-type'), 'application/octet-stream');
    assert.equal(headers.get('x-content-type-options'), 'nosniff');
    assert.equal(
      headers.get('content-security-policy'),
      "default-src 'none'; base-uri 'none'; frame-ancestors 'none'; sandbox",
    );
    assert.match(headers.get('content-disposition'), /^attachment;/);
  });
}

for (const [description, fileName, expectedName] of [
  ['non-ASCII letters', 'Nguyễn 水 🔧.pdf', 'Nguyễn 水 🔧.pdf'],
  ['URL punctuation', '50% a+b&c #1.txt', '50% a+b&c #1.txt'],
  ['a relative path', '../../plans/site.pdf', 'site.pdf'],
  ['a Windows path', 'C:\\Plans\\site.pdf', 'site.pdf'],
  ['a line break', 'a"\r\nSet-Cookie: b.txt', 'a_ Set-Cookie_ b.txt'],
  ['a right-to-left override', 'photo\u202Egpj.exe', 'photo_gpj.exe'],
  ['only dots', '..', 'attachment.txt'],
  ['300 characters', `${'a'.repeat(296)}.pdf`, `${'a'.repeat(75)}.pdf`],
]) {
  test(`a file name with ${description} is stored and served safely`, async () => {
    const attachment = await attachFile(user, ticket, { fileName });

    assert.equal(attachment.fileName, expectedName);
    assert.equal(await getDownloadName(attachment), expectedName);
  });
}

test('any accepted file name is served as it was stored', async () => {
  const fileNames = fc
    .string({ unit: 'binary' })
    .filter(name => name.trim() && !name.includes('\0'));

  await fc.assert(
    fc.asyncProperty(fileNames, async fileName => {
      const attachment = await attachFile(user, ticket, { fileName });
      assert.equal(await getDownloadName(attachment), attachment.fileName);
    }),
    { numRuns: 30 },
  );
});

test('an attachment cannot be read through another ticket', async () => {
  const { id } = await attachImage(createImage(8, 8));
  const borrowed = { id, ticketId: (await createTicket(user)).id };

  assert.equal((await requestFile(borrowed)).status, 404);
  assert.equal((await requestThumbnail(borrowed)).status, 404);
});

test('the attachments of a deleted ticket are hidden', async () => {
  const attachment = await attachFile(user, await createTicket(user));
  await user.post('/tickets/delete', { ids: [attachment.ticketId] });

  assert.equal((await requestFile(attachment)).status, 404);
});

test('a file that is missing from disk answers 404', async () => {
  const attachment = await attachFile(user, ticket);
  await server.fileStore.removeFile(attachment.storageKey);

  assert.equal((await requestFile(attachment)).status, 404);
});

for (const format of ['jpeg', 'png', 'webp', 'gif']) {
  test(`a ${format} image has a square JPEG thumbnail`, async () => {
    const attachment = await attachImage(createImage(800, 600), format);

    assert.deepEqual(await describeThumbnail(attachment), {
      format: 'jpeg',
      width: 256,
      height: 256,
      hasExif: false,
    });
  });
}

test('a thumbnail is upright, not enlarged and without EXIF data', async () => {
  const attachment = await attachImage(
    createImage(80, 40).withMetadata({ orientation: 6 }),
    'jpeg',
  );

  assert.deepEqual(await describeThumbnail(attachment), {
    format: 'jpeg',
    width: 40,
    height: 80,
    hasExif: false,
  });
});

test('parallel and later requests render a thumbnail once', async t => {
  const attachment = await attachImage(createImage(800, 600));
  const saveFile = t.mock.method(server.fileStore, 'saveFile');

  await Promise.all([1, 2, 3].map(() => describeThumbnail(attachment)));
  await describeThumbnail(attachment);

  assert.equal(saveFile.mock.callCount(), 1);
});

for (const [description, mimeType, content] of [
  ['an SVG', 'image/svg+xml', SVG],
  ['an SVG labelled as a PNG', 'image/png', SVG],
  ['a damaged JPEG', 'image/jpeg', Buffer.from('ffd8ffe000', 'hex')],
]) {
  test(`${description} has no thumbnail`, async () => {
    const attachment = await attachFile(user, ticket, { mimeType, content });

    assert.equal((await requestThumbnail(attachment)).status, 404);
  });
}

test('an image over the pixel limit has no thumbnail', async () => {
  const attachment = await attachImage(createImage(7300, 7300));

  assert.equal((await requestThumbnail(attachment)).status, 404);
});
