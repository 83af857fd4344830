import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { sql } from 'kysely';
import { DEFERRED_MARKER } from '../../../server/database/PipeliningClient.js';
import { connectDatabase } from '../../../server/database/connectDatabase.js';
import {
  isConnectionError,
  isUniqueViolation,
} from '../../../server/database/databaseErrors.js';
import { createLogger } from '../../../server/logger.js';
import { createTestDatabase } from '../../support/testDatabase.js';

const logger = createLogger('silent');
const database = await createTestDatabase();
const db = connectDatabase(database.url, logger);
await sql`create table items (id integer primary key)`.execute(db);

beforeEach(() => db.deleteFrom('items').execute());
after(async () => {
  await db.destroy();
  await database.drop();
});

function insertDeferred(executor, id) {
  return sql`insert into items values (${id}) ${sql.raw(DEFERRED_MARKER)}`.execute(
    executor,
  );
}

const listItems = executor =>
  executor.selectFrom('items').select('id').execute();

test('a later statement sees a deferred write', async () => {
  const items = await db.transaction().execute(async transaction => {
    await insertDeferred(transaction, 1);
    return listItems(transaction);
  });

  assert.deepEqual(items, [{ id: 1 }]);
});

test('a deferred statement’s error fails the commit and undoes the transaction', async () => {
  const commit = db.transaction().execute(async transaction => {
    await transaction.insertInto('items').values({ id: 1 }).execute();
    await insertDeferred(transaction, 1);
  });

  await assert.rejects(commit, error => isUniqueViolation(error));
  assert.deepEqual(await listItems(db), []);
});

test('a rollback discards a deferred write', async () => {
  const commit = db.transaction().execute(async transaction => {
    await insertDeferred(transaction, 1);
    throw new Error('Refused');
  });

  await assert.rejects(commit, /Refused/);
  assert.deepEqual(await listItems(db), []);
});

test('outside a transaction, a marked statement reports its own error', async () => {
  await db.transaction().execute(transaction => insertDeferred(transaction, 1));

  await assert.rejects(insertDeferred(db, 1), error =>
    isUniqueViolation(error),
  );
});

test('a pipeline that times out is a connection error, and the pool recovers', async t => {
  const url = new URL(database.url);
  url.searchParams.set('query_timeout', 1000);
  const limitedDb = connectDatabase(url.href, logger);
  t.after(() => limitedDb.destroy());

  const commit = limitedDb.transaction().execute(async transaction => {
    await insertDeferred(transaction, 1);
    await sql`select pg_sleep(15)`.execute(transaction);
  });

  await assert.rejects(commit, error => isConnectionError(error));
  assert.deepEqual(await listItems(limitedDb), []);
});
