import assert from 'node:assert/strict';
import path from 'node:path';
import { after, afterEach, test } from 'node:test';
import { startAcceptanceStack } from './support/acceptanceStack.js';
import {
  attachCameraPhoto,
  attachFiles,
  createTextFile,
  listPhoneFiles,
  openOwnTicket,
} from './support/attachmentSteps.js';
import { pressButton } from './support/controls.js';

const API_REQUESTS = /:\d+\/(auth|health|sync|tickets)/;
const UPLOAD_REQUESTS = /\/attachments\/.*fileName=/;

const stack = await startAcceptanceStack();
afterEach(() => stack.closePhones());
after(() => stack.close());

// Unlike setOffline, this lets a reload fetch the bundle, which a phone already has.
const disconnectServer = page =>
  page.route(API_REQUESTS, route => route.abort());
const reconnectServer = page => page.unroute(API_REQUESTS);

function writePhoneFiles(page, files) {
  return page.evaluate(async entries => {
    const cache = await caches.open('kelpie-files');
    for (const { relativeName, modifiedAtMs } of entries) {
      const headers = { 'modified-at-ms': modifiedAtMs };
      await cache.put(
        `/${encodeURIComponent(relativeName)}`,
        new Response('Content', { headers }),
      );
    }
  }, files);
}

test('a photo queued offline survives a restart, uploads on reconnection and is never downloaded', async () => {
  const { user, ticket, page, fetchAttachments } = await openOwnTicket(stack);
  const downloadUrls = [];
  page.on('request', request => {
    if (request.method() === 'GET' && request.url().includes('/attachments/')) {
      downloadUrls.push(request.url());
    }
  });
  await disconnectServer(page);
  await attachCameraPhoto(page);
  await page.getByText('1 photo attached').waitFor();

  await page.reload();
  await page.getByText(ticket.subject).click();
  await page.getByLabel('Thumbnail').waitFor();
  assert.deepEqual(await fetchAttachments(), []);
  await reconnectServer(page);
  await page.getByText('Uploaded ·').waitFor();

  const [attachment, ...duplicates] = await fetchAttachments();
  await page.getByText(attachment.fileName).click();
  await page.getByLabel(attachment.fileName, { exact: true }).waitFor();
  assert.deepEqual(duplicates, []);
  assert.deepEqual(downloadUrls, []);
  assert.deepEqual(await listPhoneFiles(page), [
    `cache/${user.id}_${attachment.id}`,
  ]);
});

test('an upload whose response was lost is stored once', async () => {
  const { page, fetchAttachments } = await openOwnTicket(stack);
  await page.route(
    UPLOAD_REQUESTS,
    async route => {
      const request = route.request();
      await fetch(request.url(), {
        method: 'PUT',
        headers: request.headers(),
        body: request.postDataBuffer(),
      });
      await route.abort();
    },
    { times: 1 },
  );

  const [repeatResponse] = await Promise.all([
    page.waitForResponse(UPLOAD_REQUESTS),
    attachFiles(page, [createTextFile('report.txt')]),
  ]);

  assert.equal(repeatResponse.status(), 200);
  assert.equal((await fetchAttachments()).length, 1);
});

test('a queued file that is missing needs attention, and the next one uploads', async () => {
  const { page, fetchAttachments } = await openOwnTicket(stack);
  await disconnectServer(page);
  await attachFiles(page, [createTextFile('missing.txt')]);
  await page.getByText('1 file attached').waitFor();
  await page.evaluate(() => caches.delete('kelpie-files'));
  await attachFiles(page, [createTextFile('next.txt')]);

  await reconnectServer(page);

  await page
    .getByRole('button', { name: /no longer on this phone.*Needs attention/ })
    .waitFor();
  await page.getByText('Uploaded ·').waitFor();
  assert.deepEqual(
    (await fetchAttachments()).map(({ fileName }) => fileName),
    ['next.txt'],
  );
});

test('a file that a proxy refuses as too large needs attention and stays on the phone', async () => {
  const { page } = await openOwnTicket(stack);
  await page.route(UPLOAD_REQUESTS, route =>
    route.fulfill({ status: 413, body: '<h1>Too large</h1>' }),
  );

  await attachFiles(page, [createTextFile('report.txt')]);

  await page
    .getByRole('button', {
      name: /larger than the server accepts.*Needs attention/,
    })
    .waitFor();
  assert.equal((await listPhoneFiles(page)).length, 1);
});

test('a full disk is reported, and the photo can be attached once there is space', async () => {
  const { page, fetchAttachments } = await openOwnTicket(stack);
  const devTools = await page.context().newCDPSession(page);
  const setQuota = quotaSize =>
    devTools.send('Storage.overrideQuotaForOrigin', {
      origin: stack.url,
      quotaSize,
    });
  await setQuota(1);

  await attachCameraPhoto(page);
  await page.getByText('Free up some storage space').waitFor();
  assert.deepEqual(await listPhoneFiles(page), []);

  await setQuota(undefined);
  await pressButton(page, 'Attach photo');
  await page.getByText('Uploaded ·').waitFor();
  assert.equal((await fetchAttachments()).length, 1);
});

test('signing out removes cached files and keeps queued ones', async () => {
  const { user, page } = await openOwnTicket(stack);
  await attachFiles(page, [createTextFile('sent.txt')]);
  await page.getByText('Uploaded ·').waitFor();
  await disconnectServer(page);
  await attachFiles(page, [createTextFile('queued.txt')]);
  await page.getByText('queued.txt').waitFor();

  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Sign out anyway');
  await page.getByLabel('Password', { exact: true }).waitFor();

  const directories = (await listPhoneFiles(page)).map(name =>
    path.dirname(name),
  );
  assert.deepEqual(directories, [`work/${user.id}/uploads`]);
});

test('orphaned uploads, another user’s cache and the oldest of 501 cached files are removed', async () => {
  const { user, ticket, page } = await openOwnTicket(stack);
  const cachedNames = Array.from(
    { length: 500 },
    (_, index) => `cache/${user.id}_${index}`,
  );
  const strayNames = [
    `work/${user.id}/uploads/orphan`,
    'cache/other-user_photo',
  ];
  const names = [...cachedNames, ...strayNames];
  await writePhoneFiles(
    page,
    names.map((relativeName, modifiedAtMs) => ({ relativeName, modifiedAtMs })),
  );

  await page.reload();
  await page.getByText(ticket.subject).click();
  await attachFiles(page, [createTextFile('report.txt')]);
  await page.getByText('Uploaded ·').waitFor();

  const remainingNames = await listPhoneFiles(page);
  assert.deepEqual(
    names.filter(name => !remainingNames.includes(name)),
    [cachedNames[0], ...strayNames],
  );
});
