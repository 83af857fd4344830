import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { DAY_MS } from '@kelpie/rules/dates/duration';
import { MAX_ATTACHMENT_BYTES } from '@kelpie/rules/tickets/attachments';
import {
  attachFile,
  getAttachmentPath,
  getUploadPath,
} from '../../support/attachmentFixtures.js';
import { startTestServer } from '../../support/testServer.js';
import { createTicket } from '../../support/ticketFixtures.js';
import { listStoredFiles } from './uploadFixtures.js';

const CONTENT = Buffer.from('Tested OK');

const server = await startTestServer();
after(() => server.close());
const admin = await server.createUser({ role: 'admin' });
const technician = await server.createUser();

const createOwnTicket = () =>
  createTicket(admin, { assigneeId: technician.id });

test('an upload is recorded on its ticket', async () => {
  const ticket = await createOwnTicket();
  const id = randomUUID();

  const attachment = await attachFile(technician, ticket, {
    id,
    content: CONTENT,
  });

  const { storageKey, createdAt, ...fields } = attachment;
  assert.deepEqual(fields, {
    id,
    ticketId: ticket.id,
    fileName: 'report.txt',
    mimeType: 'text/plain',
    sizeBytes: 9,
    uploadState: 'uploaded',
    uploadedBy: technician.id,
  });
  const { attachments, revision } = await admin.get(`/tickets/${ticket.id}`);
  assert.deepEqual(attachments, [attachment]);
  assert.notEqual(revision, ticket.revision);
});

test('a file of exactly 25 MB comes back byte for byte', async () => {
  const content = randomBytes(MAX_ATTACHMENT_BYTES);
  const attachment = await attachFile(technician, await createOwnTicket(), {
    content,
  });

  assert.ok(content.equals(await admin.get(getAttachmentPath(attachment))));
});

test('an empty file is refused', async () => {
  const response = await technician.request(
    'PUT',
    getUploadPath(await createOwnTicket()),
    Buffer.alloc(0),
  );

  assert.equal(response.status, 422);
  assert.equal(response.body.message, '“report.txt” is empty');
});

test('the query cannot set other fields', async () => {
  const path = `${getUploadPath(await createOwnTicket())}&uploadedBy=${admin.id}&storageKey=other`;

  const attachment = await technician.put(path, CONTENT);

  assert.equal(attachment.uploadedBy, technician.id);
  assert.notEqual(attachment.storageKey, 'other');
});

for (const [mimeType, fileName, expectedType] of [
  ['Text/CSV; charset=utf-8', 'parts', 'text/csv'],
  ['application/json', 'not-json.json', 'application/json'],
  ['application/octet-stream', 'plan.PDF', 'application/pdf'],
  ['application/x-www-form-urlencoded', 'plan.pdf', 'application/pdf'],
  ['application/octet-stream', 'unknown', 'application/octet-stream'],
  ['application/octet-stream', 'a.constructor', 'application/octet-stream'],
]) {
  test(`${fileName} sent as ${mimeType} is stored as ${expectedType}`, async () => {
    const attachment = await attachFile(technician, await createOwnTicket(), {
      mimeType,
      fileName,
    });

    assert.equal(attachment.mimeType, expectedType);
  });
}

for (const [description, headers] of [
  ['with an idempotency key', { 'idempotency-key': randomUUID() }],
  ['with no idempotency key', {}],
]) {
  test(`parallel repeats ${description} store one record and one file`, async () => {
    const ticket = await createOwnTicket();
    const path = getUploadPath(ticket);
    const earlierFiles = await listStoredFiles(server);

    const responses = await Promise.all(
      [1, 2, 3].map(() => technician.put(path, CONTENT, headers)),
    );

    const { attachments } = await admin.get(`/tickets/${ticket.id}`);
    assert.deepEqual(responses, [
      ...attachments,
      ...attachments,
      ...attachments,
    ]);
    assert.deepEqual(
      await listStoredFiles(server),
      [...earlierFiles, attachments[0].storageKey].sort(),
    );
  });
}

test('an id cannot be reused for other content, on another ticket or by another user', async () => {
  const ticket = await createOwnTicket();
  const attachment = await attachFile(technician, ticket, { content: CONTENT });
  const earlierFiles = await listStoredFiles(server);

  const responses = await Promise.all([
    technician.request(
      'PUT',
      getUploadPath(ticket, attachment),
      Buffer.from('Tested NO'),
    ),
    technician.request(
      'PUT',
      getUploadPath(await createOwnTicket(), attachment),
      CONTENT,
    ),
    admin.request('PUT', getUploadPath(ticket, attachment), CONTENT),
  ]);

  assert.deepEqual(
    responses.map(({ status }) => status),
    [409, 409, 409],
  );
  assert.deepEqual(await admin.get(getAttachmentPath(attachment)), CONTENT);
  assert.deepEqual(await listStoredFiles(server), earlierFiles);
});

test('a queued upload is accepted after a reassignment, but cannot be downloaded', async () => {
  const ticket = await createOwnTicket();
  await admin.patch(`/tickets/${ticket.id}`, { assigneeId: admin.id });

  const attachment = await attachFile(technician, ticket);

  const response = await technician.request(
    'GET',
    getAttachmentPath(attachment),
  );
  assert.equal(response.status, 404);
});

test('a queued upload is refused 31 days after a reassignment', async t => {
  const ticket = await createOwnTicket();
  await admin.patch(`/tickets/${ticket.id}`, { assigneeId: admin.id });
  server.clock.advance(31 * DAY_MS);
  t.after(server.clock.reset);

  const response = await technician.request(
    'PUT',
    getUploadPath(ticket),
    CONTENT,
  );

  assert.equal(response.status, 404);
});

test('an Idempotency-Key that is reused for other content is refused', async () => {
  const path = getUploadPath(await createOwnTicket());
  const headers = { 'idempotency-key': 'upload' };
  await technician.put(path, CONTENT, headers);

  const { body } = await technician.request(
    'PUT',
    path,
    Buffer.from('Tested NO'),
    headers,
  );

  assert.equal(body.code, 'idempotency_key_reused');
});
