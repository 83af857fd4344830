import { Mutex } from 'async-mutex';

// Android stores a row over 2 MB but can't read it back. This many UTF-16 code
// units take at most 750 kB as UTF-8.
const MAX_CHUNK_LENGTH = 250_000;

// async-storage binds each key as an SQL variable, and SQLite before Android 12
// allows 999 variables in a statement.
const MAX_BATCH_SIZE = 999;

// A key's own row holds `<chunk count>:<chunk 0>`. Chunks from 1 on have rows of
// their own, under `#chunk:<index>:<key>`.
const CHUNK_KEY_PREFIX_PATTERN = /^#chunk:\d+:/;

const getChunkKey = (key, index) => `#chunk:${index}:${key}`;
const isChunkKey = rowKey => CHUNK_KEY_PREFIX_PATTERN.test(rowKey);
const getOwnerKey = chunkKey => chunkKey.replace(CHUNK_KEY_PREFIX_PATTERN, '');

const splitIntoChunks = value => {
  const chunks = [];
  let start = 0;
  do {
    const limit = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair doesn't survive the conversion to UTF-8.
    const end = value.codePointAt(limit - 1) > 0xffff ? limit - 1 : limit;
    chunks.push(value.slice(start, end));
    start = end;
  } while (start < value.length);
  return chunks;
};

const convertToRows = ([key, value]) =>
  splitIntoChunks(value).map((chunk, index, chunks) =>
    index === 0
      ? [key, `${chunks.length}:${chunk}`]
      : [getChunkKey(key, index), chunk],
  );

/** Concatenates `groups` into batches, never splitting a group. */
const packIntoBatches = groups => {
  const batches = [];
  for (const group of groups) {
    const lastBatch = batches.at(-1);
    if (lastBatch && lastBatch.length + group.length <= MAX_BATCH_SIZE) {
      lastBatch.push(...group);
    } else {
      batches.push([...group]);
    }
  }
  return batches;
};

const splitIntoBatches = keys => packIntoBatches(keys.map(key => [key]));

/** Builds the `storage` service on `database`, an async-storage instance. */
export const createChunkedStorage = database => {
  let storedChunkKeys;
  const lock = new Mutex();

  // An operation takes several database calls, which must not interleave.
  const serializeCalls = operation => argument =>
    lock.runExclusive(() => operation(argument));

  const loadChunkKeys = async () => {
    storedChunkKeys ??= new Set(
      (await database.getAllKeys()).filter(isChunkKey),
    );
  };

  const findChunkKeys = keys => {
    const ownerKeys = new Set(keys);
    return [...storedChunkKeys].filter(chunkKey =>
      ownerKeys.has(getOwnerKey(chunkKey)),
    );
  };

  const removeRows = async rowKeys => {
    for (const batch of splitIntoBatches(rowKeys)) {
      await database.removeMany(batch);
      batch.forEach(rowKey => storedChunkKeys.delete(rowKey));
    }
  };

  const readValue = async (key, firstRow) => {
    const separatorIndex = firstRow.indexOf(':');
    const chunkCount = Number(firstRow.slice(0, separatorIndex));
    let value = firstRow.slice(separatorIndex + 1);
    for (let index = 1; index < chunkCount; index += 1) {
      value += await database.getItem(getChunkKey(key, index));
    }
    return value;
  };

  const getAllKeys = async () =>
    (await database.getAllKeys()).filter(rowKey => !isChunkKey(rowKey));

  const getMany = async keys => {
    const valuesByKey = {};
    for (const batch of splitIntoBatches(keys)) {
      const rows = await database.getMany(batch);
      for (const key of batch) {
        valuesByKey[key] = rows[key] ? await readValue(key, rows[key]) : null;
      }
    }
    return valuesByKey;
  };

  const setMany = async valuesByKey => {
    await loadChunkKeys();
    const staleChunkKeys = new Set(findChunkKeys(Object.keys(valuesByKey)));
    const rowGroups = Object.entries(valuesByKey).map(convertToRows);
    // Each batch is one transaction, so a value is never partly written.
    for (const batch of packIntoBatches(rowGroups)) {
      const rows = Object.fromEntries(batch);
      await database.setMany(rows);
      for (const chunkKey of Object.keys(rows).filter(isChunkKey)) {
        storedChunkKeys.add(chunkKey);
        staleChunkKeys.delete(chunkKey);
      }
    }
    await removeRows([...staleChunkKeys]);
  };

  const removeMany = async keys => {
    await loadChunkKeys();
    await removeRows([...keys, ...findChunkKeys(keys)]);
  };

  return {
    getAllKeys: serializeCalls(getAllKeys),
    getMany: serializeCalls(getMany),
    setMany: serializeCalls(setMany),
    removeMany: serializeCalls(removeMany),
  };
};
