import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../../support/testServer.js';
import { createTicket, moveTicket } from '../../support/ticketFixtures.js';

const server = await startTestServer();
const admin = await server.createUser({ role: 'admin' });
after(() => server.close());

async function createAssignedTicket() {
  return createTicket(admin, { assigneeId: (await server.createUser()).id });
}

function postReassignment(fromUserId, assigneeId) {
  return admin.request('POST', `/users/${fromUserId}/reassign-tickets`, {
    assigneeId,
  });
}

test('a disabled user’s ticket goes to a colleague, with a timeline event', async () => {
  const ticket = await createAssignedTicket();
  const colleague = await server.createUser();
  await admin.patch(`/users/${ticket.assigneeId}`, { active: false });

  await postReassignment(ticket.assigneeId, colleague.id);

  const { assigneeId, events } = await colleague.get(`/tickets/${ticket.id}`);
  assert.equal(assigneeId, colleague.id);
  assert.deepEqual(
    events.slice(ticket.events.length).map(event => event.field),
    ['assigneeId'],
  );
});

test('tickets can go back to Unassigned', async () => {
  const ticket = await createAssignedTicket();

  await postReassignment(ticket.assigneeId, null);

  assert.equal((await admin.get(`/tickets/${ticket.id}`)).assigneeId, null);
});

test('a closed ticket keeps its assignee', async () => {
  const ticket = await createAssignedTicket();
  await moveTicket(admin, ticket, 'resolved', 'closed');

  const { body } = await postReassignment(ticket.assigneeId, admin.id);

  assert.deepEqual(body, { ticketCount: 0 });
});

test('the colleague gets one notification for all the tickets', async () => {
  const { assigneeId } = await createAssignedTicket();
  await createTicket(admin, { assigneeId });
  const colleague = await server.createUser();

  await postReassignment(assigneeId, colleague.id);

  const { items } = await colleague.get('/notifications');
  assert.deepEqual(
    items.map(({ title }) => title),
    ['2 tickets assigned to you'],
  );
});

test('tickets cannot go to a disabled user', async () => {
  const ticket = await createAssignedTicket();
  const disabledUser = await server.createUser({ active: false });

  const { body } = await postReassignment(ticket.assigneeId, disabledUser.id);

  assert.equal(body.code, 'invalid_assignee');
});
