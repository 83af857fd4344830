import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { createNotifications } from '../../../server/notifications/createNotifications.js';
import { connectPush } from '../../support/pushSocket.js';
import { startTestServer } from '../../support/testServer.js';
import { createTicket } from '../../support/ticketFixtures.js';

const server = await startTestServer();
const admin = await server.createUser({ role: 'admin' });
after(() => server.close());

/**
 * Connects a new user. `takeMessages()` resolves to the JSON of what they were
 * sent since its last call: events arrive in commit order, so a marker ends them.
 */
async function connectUser(fields) {
  const user = await server.createUser(fields);
  const phone = await connectPush(server, user);

  async function takeMessages() {
    const marker = await createTicket(admin, { assigneeId: user.id });
    await phone.waitForNotification(marker);
    await phone.waitForNudge(marker);
    return JSON.stringify(phone.messages.splice(0));
  }
  return { user, phone, takeMessages };
}

test('a notification holds the ticket’s id, number and subject, and nothing else of it', async () => {
  const { user, phone } = await connectUser();

  const ticket = await createTicket(admin, { assigneeId: user.id });

  const notification = await phone.waitForNotification(ticket);
  assert.deepEqual(notification, {
    id: notification.id,
    type: 'assignment',
    ticketId: ticket.id,
    title: `#${ticket.number} is assigned to you`,
    body: ticket.subject,
    createdAt: ticket.createdAt,
    readAt: null,
  });
});

for (const [roleName, fields] of Object.entries({
  technician: {},
  contractor: { isContractor: true },
})) {
  test(`a ${roleName} is sent nothing about a colleague’s ticket`, async () => {
    const { takeMessages } = await connectUser(fields);
    const colleague = await server.createUser();

    const ticket = await createTicket(admin, { assigneeId: colleague.id });
    await colleague.post(`/tickets/${ticket.id}/notes`, { body: 'On site' });
    await admin.post('/tickets/delete', { ids: [ticket.id] });

    assert.doesNotMatch(await takeMessages(), new RegExp(ticket.id));
  });
}

test('a notification about a hidden ticket is dropped at delivery', async () => {
  const { user, takeMessages } = await connectUser();
  const ticket = await createTicket(admin, { assigneeId: admin.id });

  await createNotifications(
    { db: server.db, now: server.clock.now() },
    [user.id],
    { type: 'reply', ticketId: ticket.id, title: 'Hidden', body: 'Hidden' },
  );

  assert.doesNotMatch(await takeMessages(), /Hidden/);
});

test('a note nudges an admin with only the ticket’s id', async () => {
  const { phone, takeMessages } = await connectUser({ role: 'admin' });
  const ticket = await createTicket(admin, { assigneeId: admin.id });
  await takeMessages();

  await admin.post(`/tickets/${ticket.id}/notes`, { body: 'On site' });

  assert.deepEqual(await phone.waitForNudge(ticket), {
    type: 'nudge',
    ticketIds: [ticket.id],
  });
});

test('a former assignee is nudged for the reassignment, and not after it', async () => {
  const { user, takeMessages } = await connectUser();
  const ticket = await createTicket(admin, { assigneeId: user.id });
  await takeMessages();

  await admin.patch(`/tickets/${ticket.id}`, { assigneeId: admin.id });
  assert.match(await takeMessages(), new RegExp(ticket.id));

  await admin.patch(`/tickets/${ticket.id}`, { priority: 'high' });
  assert.doesNotMatch(await takeMessages(), new RegExp(ticket.id));
});

test('a deletion nudges whoever could see the ticket', async () => {
  const { takeMessages } = await connectUser();
  const ticket = await createTicket(admin);
  await takeMessages();

  await admin.post('/tickets/delete', { ids: [ticket.id] });

  assert.match(await takeMessages(), new RegExp(ticket.id));
});

test('a change to a synced list sends a nudge with no content', async () => {
  const { phone, takeMessages } = await connectUser();
  await takeMessages();

  await admin.patch('/business', { name: 'Harbour Plumbing' });

  assert.deepEqual(await phone.waitForType('nudge'), { type: 'nudge' });
});

test('more changes than can be published ask every phone to sync', async () => {
  const { phone, takeMessages } = await connectUser();
  const ticket = await createTicket(admin, { assigneeId: admin.id });
  await takeMessages();

  const columns = sql`customer_id, subject, enquiry, status, priority, assignee_id,
    site_address, suburb, created_at, updated_at, last_activity_at`;
  await sql`
    insert into tickets (${columns})
    select ${columns} from tickets, generate_series(1, 2001) where id = ${ticket.id}
  `.execute(server.db);

  assert.deepEqual(await phone.waitForType('nudge'), { type: 'nudge' });
});
