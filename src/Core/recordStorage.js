export class StorageError extends Error {
  constructor(cause) {
    super(
      'This phone couldn’t save that. Free up some storage space and try again',
      { cause },
    );
    this.name = 'StorageError';
  }
}

/** JSON records over the storage service, one key for each record. */
export function createRecordStorage(storage) {
  async function listKeys(prefix) {
    const keys = await storage.getAllKeys();
    return keys.filter(key => key.startsWith(prefix));
  }

  async function readMatchingRecords(keys, prefix) {
    const values = await storage.getMany(
      keys.filter(key => key.startsWith(prefix)),
    );
    return Object.fromEntries(
      Object.entries(values).map(([key, json]) => [
        key.slice(prefix.length),
        JSON.parse(json),
      ]),
    );
  }

  async function runWrite(write) {
    try {
      await write();
    } catch (error) {
      throw new StorageError(error);
    }
  }

  return {
    listKeys,

    /** The records whose keys start with `prefix`, by the rest of their key. */
    async readRecords(prefix) {
      return readMatchingRecords(await storage.getAllKeys(), prefix);
    },

    /** `readRecords` for each `[name, prefix]`, by name. It lists the keys only once. */
    async readRecordGroups(groups) {
      const keys = await storage.getAllKeys();
      const recordsByName = {};
      for (const [name, prefix] of groups) {
        recordsByName[name] = await readMatchingRecords(keys, prefix);
      }
      return recordsByName;
    },

    /** Writes `[key, record]` entries in one transaction. */
    async writeRecords(entries) {
      if (entries.length > 0) {
        const values = Object.fromEntries(
          entries.map(([key, record]) => [key, JSON.stringify(record)]),
        );
        await runWrite(() => storage.setMany(values));
      }
    },

    async removeRecords(keys) {
      if (keys.length > 0) {
        await runWrite(() => storage.removeMany(keys));
      }
    },
  };
}
