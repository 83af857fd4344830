import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import pino from 'pino';
import { connectPush } from '../../support/pushSocket.js';
import { startTestServer } from '../../support/testServer.js';
import { createTicket } from '../../support/ticketFixtures.js';

const logEvents = new EventEmitter();
const server = await startTestServer({
  logger: pino({}, { write: line => logEvents.emit(JSON.parse(line).msg) }),
});
after(() => server.close());

function terminateListenConnection() {
  return sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'kelpie-push'
  `.execute(server.db);
}

test('a process that loses LISTEN closes its sockets, then replays and delivers again', async () => {
  const admin = await server.createUser({ role: 'admin' });
  const technician = await server.createUser();
  const assignment = { assigneeId: technician.id };
  const droppedPhone = await connectPush(server, technician);
  const recovery = once(logEvents, 'LISTEN connection established');

  await terminateListenConnection();
  await droppedPhone.closed;
  const missedTicket = await createTicket(admin, assignment);
  await recovery;
  const phone = await connectPush(server, technician);
  const laterTicket = await createTicket(admin, assignment);
  await phone.waitForNotification(laterTicket);

  assert.deepEqual(
    phone.listNotifications().map(({ ticketId }) => ticketId),
    [missedTicket.id, laterTicket.id],
  );
});
