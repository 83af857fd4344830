import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { DAY_MS } from '@kelpie/rules/dates/duration';
import { startTestServer } from '../../support/testServer.js';
import { createTicket } from '../../support/ticketFixtures.js';

const server = await startTestServer();
after(() => server.close());
afterEach(() => server.clock.reset());
const admin = await server.createUser({ role: 'admin' });
const technician = await server.createUser();
const colleague = await server.createUser();

const createOwnTicket = () =>
  createTicket(admin, { assigneeId: technician.id });

function postNote(user, ticket, fields) {
  return user.request('POST', `/tickets/${ticket.id}/notes`, {
    body: 'Spare is in the van.',
    ...fields,
  });
}

test('a note has 1 to 5,000 characters', async () => {
  const ticket = await createOwnTicket();

  const responses = await Promise.all(
    [' \n', 'x', 'x'.repeat(5000), 'x'.repeat(5001)].map(body =>
      postNote(technician, ticket, { body }),
    ),
  );

  assert.deepEqual(
    responses.map(({ status }) => status),
    [400, 200, 200, 400],
  );
});

test('the body cannot set a note’s author or ticket', async () => {
  const ticket = await createOwnTicket();
  const other = await createOwnTicket();

  const { body } = await postNote(technician, ticket, {
    authorId: admin.id,
    ticketId: other.id,
  });

  assert.deepEqual([body.authorId, body.ticketId], [technician.id, ticket.id]);
});

test('the id of another ticket’s note is refused', async () => {
  const { body: note } = await postNote(admin, await createTicket(admin));

  const { status } = await postNote(technician, await createOwnTicket(), {
    id: note.id,
  });

  assert.equal(status, 409);
});

test('a note is the ticket’s last activity', async () => {
  const ticket = await createOwnTicket();
  server.clock.advance(DAY_MS);

  const { body: note } = await postNote(technician, ticket);

  assert.equal(
    (await admin.get(`/tickets/${ticket.id}`)).lastActivityAt,
    note.createdAt,
  );
});

const ACCESS_REMOVALS = {
  reassignment: ticket =>
    admin.patch(`/tickets/${ticket.id}`, { assigneeId: admin.id }),
  deletion: ticket => admin.post('/tickets/delete', { ids: [ticket.id] }),
};

for (const [cause, removeAccess] of Object.entries(ACCESS_REMOVALS)) {
  const postLateNote = async (user, dayCount) => {
    const ticket = await createOwnTicket();
    await removeAccess(ticket);
    server.clock.advance(dayCount * DAY_MS);
    return postNote(user, ticket);
  };

  test(`a queued note is accepted 29 days after a ${cause}, and the response is only the note`, async () => {
    const { body } = await postLateNote(technician, 29);

    assert.deepEqual(Object.keys(body), [
      'id',
      'ticketId',
      'authorId',
      'body',
      'createdAt',
    ]);
  });

  test(`a queued note is refused 31 days after a ${cause}`, async () => {
    assert.equal((await postLateNote(technician, 31)).status, 404);
  });

  test(`a ${cause} gives no access to a user who never had it`, async () => {
    assert.equal((await postLateNote(colleague, 0)).status, 404);
  });
}
