import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { isDeadlock } from '../../../server/database/databaseErrors.js';
import { findTicket } from '../../../server/tickets/ticketQueries.js';
import { startTestServer } from '../../support/testServer.js';
import { createTicket } from '../../support/ticketFixtures.js';

const server = await startTestServer();
after(() => server.close());
const admin = await server.createUser({ role: 'admin' });

async function waitUntilBlocking(transaction) {
  const query = sql`select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
  let rows = [];
  while (rows.length === 0) {
    ({ rows } = await query.execute(transaction));
  }
}

// A customer's edit locks the customer and then their tickets. A ticket's edit can do the reverse.
test('a write that PostgreSQL ends as a deadlock is run again', async () => {
  const { id, customerId } = await createTicket(admin);
  const transaction = await server.db.startTransaction().execute();
  await findTicket(transaction, id);
  const response = admin.request('PATCH', `/customers/${customerId}`, {
    suburb: 'Rozelle',
  });
  await waitUntilBlocking(transaction);

  // PostgreSQL normally ends the request, which waited first, but may end this transaction.
  await sql`select from customers where id = ${customerId} for update`
    .execute(transaction)
    .catch(error => assert.ok(isDeadlock(error)));
  await transaction.rollback().execute();

  assert.equal((await response).status, 200);
});
