import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// async-storage binds each key as an SQL variable, and SQLite before Android 12
// allows 999 variables in a statement.
const MAX_BATCH_SIZE = 999;

const database = createAsyncStorage('kelpie');

const runInBatches = async (items, runBatch) => {
  for (let index = 0; index < items.length; index += MAX_BATCH_SIZE) {
    await runBatch(items.slice(index, index + MAX_BATCH_SIZE));
  }
};

export const storage = {
  getAllKeys: () => database.getAllKeys(),

  getMany: async keys => {
    const valuesByKey = {};
    await runInBatches(keys, async batch => {
      Object.assign(valuesByKey, await database.getMany(batch));
    });
    return valuesByKey;
  },

  setMany: valuesByKey =>
    runInBatches(Object.entries(valuesByKey), batch =>
      database.setMany(Object.fromEntries(batch)),
    ),

  removeMany: keys => runInBatches(keys, batch => database.removeMany(batch)),
};
