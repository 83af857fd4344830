import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY_MS } from '@kelpie/rules/dates/duration';
import { addJob } from '../../../server/jobs/addJob.js';
import { createNotifications } from '../../../server/notifications/createNotifications.js';
import { startTestServer } from '../../support/testServer.js';
import { createTicket } from '../../support/ticketFixtures.js';

const server = await startTestServer();
const admin = await server.createUser({ role: 'admin' });
after(() => server.close());

async function notifyUser(user, title, now = server.clock.now()) {
  await createNotifications({ db: server.db, now }, [user.id], {
    type: 'test',
    title,
    body: '',
  });
}

async function listItems(user, path = '/notifications') {
  return (await user.get(path)).items;
}

test('pages hold each notification once, even with equal times', async () => {
  const user = await server.createUser();
  const now = server.clock.now();
  const titles = Array.from({ length: 51 }, (_, index) => String(index));
  await Promise.all(titles.map(title => notifyUser(user, title, now)));

  const firstPage = await user.get('/notifications');
  const lastPage = await user.get(
    `/notifications?cursor=${firstPage.nextCursor}`,
  );

  const items = [...firstPage.items, ...lastPage.items];
  assert.deepEqual(items.map(({ title }) => title).sort(), titles.sort());
  assert.equal(lastPage.nextCursor, null);
});

test('a notification leaves both lists when its ticket is hidden', async () => {
  const user = await server.createUser();
  const ticket = await createTicket(admin);
  assert.equal((await listItems(user, '/notifications/unread')).length, 1);

  await admin.patch(`/tickets/${ticket.id}`, { assigneeId: admin.id });

  assert.deepEqual(await listItems(user), []);
  assert.deepEqual(await listItems(user, '/notifications/unread'), []);
});

test('marking one notification as read leaves the others unread', async () => {
  const user = await server.createUser();
  await notifyUser(user, 'First');
  await notifyUser(user, 'Second');
  const [marked, other] = await listItems(user);

  const unread = await user.post('/notifications/read', { ids: [marked.id] });

  assert.deepEqual(unread.items, [{ id: other.id, ticketId: null }]);
});

test('a user cannot mark another user’s notification as read', async () => {
  const user = await server.createUser();
  await notifyUser(user, 'First');
  const [notification] = await listItems(user);

  await admin.post('/notifications/read', { ids: [notification.id] });
  await admin.post('/notifications/read', {});

  assert.deepEqual(await listItems(user), [notification]);
});

test('toggles start on, and a change keeps the others', async () => {
  const user = await server.createUser();

  await user.patch('/notifications/toggles', { reply: false });
  await user.patch('/notifications/toggles', { newTicket: false });

  assert.deepEqual(await user.get('/notifications/toggles'), {
    assignment: true,
    booking: true,
    reply: false,
    newTicket: false,
  });
});

test('a type that has no toggle cannot be turned off', async () => {
  const { status } = await admin.request('PATCH', '/notifications/toggles', {
    account_locked: false,
  });

  assert.equal(status, 400);
});

test('notifications are deleted after 30 days', async () => {
  const user = await server.createUser();
  await notifyUser(user, '31 days old');
  server.clock.advance(2 * DAY_MS);
  await notifyUser(user, '29 days old');
  server.clock.advance(29 * DAY_MS);

  await addJob(server.db, 'delete_old_notifications', {});
  await server.runJobs();

  const titles = (await listItems(user)).map(({ title }) => title);
  assert.deepEqual(titles, ['29 days old']);
});
