import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createChunkedStorage } from '../../device/createChunkedStorage.js';

const LARGE_VALUE = '0123456789水'.repeat(300_000);

/** An in-memory async-storage with Android's limits and UTF-8 rows. */
const createDatabase = () => {
  const rows = new Map();
  const checkVariableCount = keys =>
    assert.ok(keys.length <= 999, 'too many SQL variables');
  const readRow = key => {
    assert.ok((rows.get(key)?.length ?? 0) < 2_000_000, 'row too big');
    return rows.get(key)?.toString() ?? null;
  };
  return {
    getAllKeys: async () => [...rows.keys()],
    getItem: async key => readRow(key),
    getMany: async keys => {
      checkVariableCount(keys);
      return Object.fromEntries(keys.map(key => [key, readRow(key)]));
    },
    setMany: async valuesByKey => {
      checkVariableCount(Object.keys(valuesByKey));
      for (const [key, value] of Object.entries(valuesByKey)) {
        rows.set(key, Buffer.from(value));
      }
    },
    removeMany: async keys => {
      checkVariableCount(keys);
      keys.forEach(key => rows.delete(key));
    },
  };
};

/** Stores `valuesByKey`, then opens the database again, as after a restart. */
const createFilledStorage = async valuesByKey => {
  const database = createDatabase();
  await createChunkedStorage(database).setMany(valuesByKey);
  return { database, storage: createChunkedStorage(database) };
};

const assertRoundTrip = async valuesByKey => {
  const { storage } = await createFilledStorage(valuesByKey);
  assert.deepEqual(
    await storage.getMany(Object.keys(valuesByKey)),
    valuesByKey,
  );
};

test('a value over 2 MB is read back', () =>
  assertRoundTrip({ ticket: LARGE_VALUE }));

test('a chunk boundary never splits a surrogate pair', () => {
  const emoji = '🔧'.repeat(300_000);
  return assertRoundTrip({ even: emoji, odd: `x${emoji}` });
});

test('values that are empty or resemble a chunk count are read back', () =>
  assertRoundTrip({ empty: '', time: '2:30' }));

test('more than 999 keys are written and read in one call', () => {
  const entries = Array.from({ length: 2500 }, (_, index) => [
    `key${index}`,
    `value${index}`,
  ]);
  return assertRoundTrip(Object.fromEntries(entries));
});

test('a missing key reads as null', async () => {
  const { storage } = await createFilledStorage({});
  assert.deepEqual(await storage.getMany(['ticket']), { ticket: null });
});

test('getAllKeys omits chunk keys', async () => {
  const { storage } = await createFilledStorage({ ticket: LARGE_VALUE });
  assert.deepEqual(await storage.getAllKeys(), ['ticket']);
});

test('removing a key removes its chunks', async () => {
  const { database, storage } = await createFilledStorage({
    ticket: LARGE_VALUE,
  });
  await storage.removeMany(['ticket']);
  assert.deepEqual(await database.getAllKeys(), []);
});

test('shrinking a value removes its stale chunks', async () => {
  const { database, storage } = await createFilledStorage({});
  await storage.setMany({ ticket: LARGE_VALUE });
  await storage.setMany({ ticket: 'small' });
  assert.deepEqual(await database.getAllKeys(), ['ticket']);
});

test('a read is not affected by a write that starts during it', async () => {
  const { storage } = await createFilledStorage({ ticket: LARGE_VALUE });
  const [valuesByKey] = await Promise.all([
    storage.getMany(['ticket']),
    storage.setMany({ ticket: 'small' }),
  ]);
  assert.equal(valuesByKey.ticket, LARGE_VALUE);
});

test('after a failed write the old value is still readable', async () => {
  const { database, storage } = await createFilledStorage({
    ticket: LARGE_VALUE,
  });
  database.setMany = () => Promise.reject(new Error('disk full'));
  await assert.rejects(storage.setMany({ ticket: 'small' }), /disk full/);
  assert.deepEqual(await storage.getMany(['ticket']), { ticket: LARGE_VALUE });
});
