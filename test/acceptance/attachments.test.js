import assert from 'node:assert/strict';
import { text } from 'node:stream/consumers';
import { after, afterEach, test } from 'node:test';
import { MAX_ATTACHMENT_BYTES } from '@kelpie/rules/tickets/attachments';
import sharp from 'sharp';
import {
  attachFile,
  createImage,
  getAttachmentPath,
} from '../support/attachmentFixtures.js';
import { startAcceptanceStack } from './support/acceptanceStack.js';
import {
  attachCameraPhoto,
  attachFiles,
  createTextFile,
  openCamera,
  openOwnTicket,
  pickFiles,
} from './support/attachmentSteps.js';
import { pressButton } from './support/controls.js';

const stack = await startAcceptanceStack();
afterEach(() => stack.closePhones());
after(() => stack.close());

async function describeStoredPhoto(user, attachment) {
  const content = await user.get(getAttachmentPath(attachment));
  const { format, width, height, exif } = await sharp(content).metadata();
  return { format, width, height, hasExif: Boolean(exif) };
}

function getImageWidth(page, label) {
  return page
    .getByLabel(label, { exact: true })
    .locator('img')
    .evaluate(async image => {
      await image.decode();
      return image.naturalWidth;
    });
}

test('Check 7: Photo attachment', async () => {
  const { user, ticket, page, fetchAttachments } = await openOwnTicket(stack);
  const colleaguePage = await stack.openPhone({
    user: await stack.createUser({ role: 'admin' }),
  });
  await colleaguePage.getByRole('tab', { name: 'All' }).click();
  await colleaguePage.getByText(ticket.subject).click();

  await attachCameraPhoto(page);
  await page.getByText('Uploaded ·').waitFor();

  const [attachment] = await fetchAttachments();
  assert.deepEqual(await describeStoredPhoto(user, attachment), {
    format: 'jpeg',
    width: 1200,
    height: 1600,
    hasExif: false,
  });
  assert.equal(await getImageWidth(colleaguePage, 'Thumbnail'), 256);
  await colleaguePage.getByText(attachment.fileName).click();
  assert.equal(await getImageWidth(colleaguePage, attachment.fileName), 1200);
});

test('several photos are attached together, without one that was retaken', async () => {
  const { page, fetchAttachments } = await openOwnTicket(stack);
  await openCamera(page);

  for (const name of [
    'Shutter',
    'Add another',
    'Shutter',
    'Retake',
    'Shutter',
    'Attach 2 photos',
  ]) {
    await pressButton(page, name);
  }

  await page.getByText('Uploaded ·').nth(1).waitFor();
  assert.equal((await fetchAttachments()).length, 2);
});

test('a library photo is made upright, is not enlarged and loses its location', async () => {
  const { user, page, fetchAttachments } = await openOwnTicket(stack);
  const buffer = await createImage(800, 600)
    .withExif({ IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '33/1 51/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

  await pressButton(page, 'Attach');
  await pickFiles(page, 'Photo library', [
    { name: 'tank.jpg', mimeType: 'image/jpeg', buffer },
  ]);
  await page.getByText('Uploaded ·').waitFor();

  const [attachment] = await fetchAttachments();
  assert.deepEqual(await describeStoredPhoto(user, attachment), {
    format: 'jpeg',
    width: 600,
    height: 800,
    hasExif: false,
  });
});

test('a file over 25 MB is refused by name, and the other files are attached', async () => {
  const { page, fetchAttachments } = await openOwnTicket(stack);

  await attachFiles(page, [
    {
      name: 'drain.mp4',
      mimeType: 'video/mp4',
      buffer: Buffer.alloc(MAX_ATTACHMENT_BYTES + 1),
    },
    createTextFile('Nguyễn #2.txt'),
  ]);

  await page.getByText('“drain.mp4” is too large').waitFor();
  await page.getByText('Uploaded ·').waitFor();
  assert.deepEqual(
    (await fetchAttachments()).map(({ fileName }) => fileName),
    ['Nguyễn #2.txt'],
  );
});

test('with the camera refused, the settings and the file picker are offered', async () => {
  const { page, fetchAttachments } = await openOwnTicket(stack);
  await page.evaluate(() => {
    navigator.mediaDevices.enumerateDevices = async () => [
      { kind: 'videoinput' },
    ];
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Refused', 'NotAllowedError'));
  });

  await openCamera(page);
  await page.getByRole('button', { name: 'Open settings' }).waitFor();
  await pickFiles(page, 'Choose file', [createTextFile('report.txt')]);

  await page.getByText('Uploaded ·').waitFor();
  assert.equal((await fetchAttachments()).length, 1);
});

test('a web page is handed to the phone’s viewer as text', async () => {
  const { user, ticket, page } = await openOwnTicket(stack);
  await attachFile(user, ticket, {
    fileName: 'page.html',
    mimeType: 'text/html',
    content: Buffer.from('<p>Hello</p>'),
  });

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByText('page.html').click(),
  ]);

  assert.equal(download.suggestedFilename(), 'page.html.txt');
  assert.equal(await text(await download.createReadStream()), '<p>Hello</p>');
});
