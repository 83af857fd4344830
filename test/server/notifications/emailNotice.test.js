import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { deliverMail } from '../../support/mailFixtures.js';
import { connectPush } from '../../support/pushSocket.js';
import { startTestServer } from '../../support/testServer.js';
import { createTicket } from '../../support/ticketFixtures.js';

const server = await startTestServer();
const admin = await server.createUser({ role: 'admin' });
after(() => server.close());

async function assignTicket() {
  const user = await server.createUser();
  const ticket = await createTicket(admin, { assigneeId: user.id });
  return { user, ticket };
}

async function listNotices(user) {
  await server.runJobs({ includeDelayed: true });
  return server.mailer.sentMails.filter(({ recipients }) =>
    recipients.includes(user.email),
  );
}

test('the notice is due 20 seconds after the assignment', async () => {
  await assignTicket();

  const { rows } = await sql`
    select distinct extract(epoch from run_at - created_at) as delay_seconds
    from graphile_worker.jobs where task_identifier = 'send_email_notice'
  `.execute(server.db);

  assert.deepEqual(rows, [{ delaySeconds: 20 }]);
});

test('an assignment that no device acknowledges is emailed with its number and link', async () => {
  const { user, ticket } = await assignTicket();
  await connectPush(server, user);

  const notices = await listNotices(user);

  assert.deepEqual(
    notices.map(({ subject }) => subject),
    [`#${ticket.number} is assigned to you`],
  );
  assert.match(
    notices[0].html,
    new RegExp(`href="https://jobs.example/open/tickets/${ticket.id}"`),
  );
});

test('a reply that no device acknowledges is emailed', async () => {
  const user = await server.createUser();
  const ticket = await createTicket(user, { assigneeId: user.id });
  await deliverMail(server, {
    From: ticket.customer.email,
    Subject: `Re: [#${ticket.number}]`,
  });

  const [notice] = await listNotices(user);

  assert.equal(notice.subject, `The customer replied on #${ticket.number}`);
});

test('an acknowledged notification is not emailed', async () => {
  const { user, ticket } = await assignTicket();
  const phone = await connectPush(server, user);
  phone.acknowledge(await phone.waitForNotification(ticket));
  await phone.close();
  // A new connection waits for earlier acknowledgements to be stored.
  await connectPush(server, user);

  assert.deepEqual(await listNotices(user), []);
});

test('a notification that was read is not emailed', async () => {
  const { user } = await assignTicket();
  await user.post('/notifications/read', {});

  assert.deepEqual(await listNotices(user), []);
});

test('a user who can no longer see the ticket is not emailed', async () => {
  const { user, ticket } = await assignTicket();
  await admin.patch(`/tickets/${ticket.id}`, { assigneeId: admin.id });

  assert.deepEqual(await listNotices(user), []);
});

test('a user who was disabled is not emailed', async () => {
  const { user } = await assignTicket();
  await admin.patch(`/users/${user.id}`, { active: false });

  assert.deepEqual(await listNotices(user), []);
});

test('a new unassigned ticket is not emailed', async () => {
  const user = await server.createUser();
  await createTicket(admin);

  assert.deepEqual(await listNotices(user), []);
});

test('the link’s page opens the app, and shows nothing of the ticket', async () => {
  const { ticket } = await assignTicket();

  const html = String(await server.anonymous.get(`/open/tickets/${ticket.id}`));

  assert.match(html, new RegExp(`href="kelpie://tickets/${ticket.id}"`));
  assert.doesNotMatch(html, new RegExp(ticket.subject));
});
