import assert from 'node:assert/strict';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { DAY_MS } from '@kelpie/rules/dates/duration';
import { MAX_ATTACHMENT_BYTES } from '@kelpie/rules/tickets/attachments';
import {
  runWithPendingFiles,
  sweepAbandonedFiles,
} from '../../../server/files/pendingFiles.js';
import { attachFile, getUploadPath } from '../../support/attachmentFixtures.js';
import { startTestServer } from '../../support/testServer.js';
import { createTicket } from '../../support/ticketFixtures.js';
import {
  listStoredFiles,
  readResponse,
  startUpload,
  waitForRemoval,
  waitForWrites,
} from './uploadFixtures.js';

const server = await startTestServer();
after(() => server.close());
const user = await server.createUser();
const ticket = await createTicket(user);
const temporaryDirectory = path.join(server.settings.filesDirectory, 'tmp');

const startTicketUpload = headers =>
  startUpload(server, user, getUploadPath(ticket), headers);

/** Leaves what a process leaves when it is killed during one upload and just after another. */
async function abandonFiles() {
  await writeFile(path.join(temporaryDirectory, 'partial'), 'Half');
  await new Promise(resolve =>
    runWithPendingFiles(server, async saveFile => {
      resolve(await saveFile(Buffer.from('Whole')));
      await new Promise(() => {});
    }),
  );
}

test('a Content-Length over 25 MB is refused before any of the body is sent', async t => {
  const request = startTicketUpload({
    'content-length': MAX_ATTACHMENT_BYTES + 1,
  });
  t.after(() => request.destroy());

  assert.deepEqual(await readResponse(request), {
    status: 413,
    body: {
      code: 'too_large',
      message: '“report.txt” is too large. Each file can be up to 25 MB',
    },
  });
});

test('a chunked body is refused at the first byte over 25 MB, and leaves no file', async t => {
  const earlierFiles = await listStoredFiles(server);
  const request = startTicketUpload();
  t.after(() => request.destroy());

  request.write(Buffer.alloc(MAX_ATTACHMENT_BYTES + 1));

  assert.equal((await readResponse(request)).status, 413);
  assert.deepEqual(await listStoredFiles(server), earlierFiles);
});

test('a broken upload leaves no file and no record', async t => {
  const earlierFiles = await listStoredFiles(server);
  const earlierTicket = await user.get(`/tickets/${ticket.id}`);
  const removal = waitForRemoval(t, server);
  const request = startTicketUpload({ 'content-length': 1000 });
  request.write('Half');
  await waitForWrites(t, server, 1);

  request.destroy();
  await removal;

  assert.deepEqual(await listStoredFiles(server), earlierFiles);
  assert.deepEqual(await user.get(`/tickets/${ticket.id}`), earlierTicket);
});

test('uploads in progress hold no database connection and no lock on the ticket', async t => {
  const requests = Array.from({ length: 40 }, () => startTicketUpload());
  await waitForWrites(t, server, requests.length);

  await user.post(`/tickets/${ticket.id}/notes`, { body: 'Not blocked' });

  const responses = await Promise.all(
    requests.map(request => readResponse(request.end('Done'))),
  );
  assert.ok(responses.every(({ status }) => status === 200));
});

test('a disk failure answers 503, and the same upload succeeds afterwards', async () => {
  const uploadPath = getUploadPath(ticket);
  const content = Buffer.alloc(5_000_000);
  await rm(temporaryDirectory, { recursive: true });

  const response = await user.request('PUT', uploadPath, content);
  await mkdir(temporaryDirectory);

  assert.equal(response.status, 503);
  assert.equal((await user.put(uploadPath, content)).sizeBytes, content.length);
});

test('the sweep removes abandoned files and keeps attachments', async t => {
  await attachFile(user, ticket);
  const earlierFiles = await listStoredFiles(server);
  await abandonFiles();
  server.clock.advance(2 * DAY_MS);
  t.after(server.clock.reset);

  await sweepAbandonedFiles(server);

  assert.deepEqual(await listStoredFiles(server), earlierFiles);
});

test('the sweep keeps the files that another process may still be writing', async () => {
  await abandonFiles();
  const earlierFiles = await listStoredFiles(server);

  await sweepAbandonedFiles(server);

  assert.deepEqual(await listStoredFiles(server), earlierFiles);
});
