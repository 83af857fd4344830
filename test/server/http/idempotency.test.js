import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { startTestServer } from '../../support/testServer.js';
import { createTicket } from '../../support/ticketFixtures.js';

const server = await startTestServer();
after(() => server.close());
const admin = await server.createUser({ role: 'admin' });
const technician = await server.createUser();

const createKeyHeader = () => ({ 'idempotency-key': randomUUID() });

async function createTicketPath() {
  return `/tickets/${(await createTicket(admin)).id}`;
}

test('concurrent requests with one key make one change and get one response', async () => {
  const ticketPath = await createTicketPath();
  const headers = createKeyHeader();

  const responses = await Promise.all(
    Array.from({ length: 30 }, () =>
      admin.post(`${ticketPath}/notes`, { body: 'Once' }, headers),
    ),
  );

  const { notes } = await admin.get(ticketPath);
  assert.equal(notes.length, 1);
  assert.deepEqual(responses, Array(30).fill(notes[0]));
});

test('a replayed edit does not undo a later one', async () => {
  const ticketPath = await createTicketPath();
  const headers = createKeyHeader();
  await admin.patch(ticketPath, { priority: 'low' }, headers);
  await admin.patch(ticketPath, { priority: 'urgent' });

  await admin.patch(ticketPath, { priority: 'low' }, headers);

  assert.equal((await admin.get(ticketPath)).priority, 'urgent');
});

test('a replay succeeds after the write itself hid the ticket', async () => {
  const ticket = await createTicket(admin, { assigneeId: technician.id });
  const request = [
    `/tickets/${ticket.id}`,
    { assigneeId: admin.id },
    createKeyHeader(),
  ];

  const firstResponse = await technician.patch(...request);

  assert.deepEqual(await technician.patch(...request), firstResponse);
});

test('a key that is reused for other content is refused', async () => {
  const notesPath = `${await createTicketPath()}/notes`;
  const headers = createKeyHeader();
  await admin.post(notesPath, { body: 'First' }, headers);

  const response = await admin.request(
    'POST',
    notesPath,
    { body: 'Second' },
    headers,
  );

  assert.equal(response.body.code, 'idempotency_key_reused');
});

test('a key belongs to one user', async () => {
  const notesPath = `${await createTicketPath()}/notes`;
  const headers = createKeyHeader();
  await admin.post(notesPath, { body: 'Same' }, headers);

  const note = await technician.post(notesPath, { body: 'Same' }, headers);

  assert.equal(note.authorId, technician.id);
});

test('a refusal does not use up its key', async () => {
  const ticketPath = await createTicketPath();
  const headers = createKeyHeader();
  const edit = { status: 'in_progress', fromStatus: 'open' };
  await admin.request('PATCH', ticketPath, edit, headers);
  await admin.patch(ticketPath, { assigneeId: admin.id });

  const ticket = await admin.patch(ticketPath, edit, headers);

  assert.equal(ticket.status, 'in_progress');
});
