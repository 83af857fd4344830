import {
  afterEach,
  beforeEach,
  describe,
  expect,
  jest,
  test,
} from '@jest/globals';
import { HOUR_MS } from '@kelpie/rules/dates/duration';
import { openSession } from '../../../src/Controller/Session/sessionLifecycle';
import { getTicketFields } from '../../../src/Controller/Time/timeEntries';
import { startTimer, stopTimer } from '../../../src/Controller/Time/timer';
import { createStore } from '../../../src/Redux/createStore';
import { selectOutboxItems } from '../../../src/Redux/outboxSelectors';
import { selectTimer } from '../../../src/Redux/timeSelectors';

const START = '2027-01-05T00:00:00.000Z';

/** A storage service whose writes fail once `remainingWriteCount` is used up. */
function createLimitedStorage() {
  const values = new Map();
  const storage = {
    remainingWriteCount: Infinity,
    getAllKeys: async () => [...values.keys()],
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key)])),
    async setMany(entries) {
      countWrite();
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    async removeMany(keys) {
      countWrite();
      keys.forEach(key => values.delete(key));
    },
  };

  function countWrite() {
    if (storage.remainingWriteCount === 0) {
      throw new Error('remainingWriteCount is 0');
    }
    storage.remainingWriteCount -= 1;
  }
  return storage;
}

let storage, store;

async function launchApp() {
  store = createStore({ storage });
  await store.dispatch(openSession({ id: 'technician' }));
}

const listQueuedEntries = () =>
  selectOutboxItems(store.getState()).map(item => item.body);

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse(START) });
  storage = createLimitedStorage();
  await launchApp();
  await store.dispatch(startTimer(getTicketFields()));
  jest.advanceTimersByTime(HOUR_MS);
});

afterEach(() => jest.useRealTimers());

describe('a timer that has run for an hour', () => {
  test.each([0, 1, 2])(
    'is saved once if the app is killed %i writes into stopping it',
    async writeCount => {
      storage.remainingWriteCount = writeCount;
      await Promise.allSettled([store.dispatch(stopTimer())]);

      storage.remainingWriteCount = Infinity;
      await launchApp();
      await store.dispatch(stopTimer());

      expect(listQueuedEntries()).toMatchObject([
        { start: START, end: '2027-01-05T01:00:00.000Z' },
      ]);
    },
  );

  test('is saved once by two simultaneous stops', async () => {
    await Promise.all([
      store.dispatch(stopTimer()),
      store.dispatch(stopTimer()),
    ]);
    expect(listQueuedEntries()).toHaveLength(1);
  });

  test('is not replaced by a second start', async () => {
    await store.dispatch(startTimer(getTicketFields()));
    expect(selectTimer(store.getState()).start).toBe(START);
  });

  test('keeps running when the storage is full', async () => {
    storage.remainingWriteCount = 0;
    await expect(store.dispatch(stopTimer())).rejects.toThrow('couldn’t save');
    expect(selectTimer(store.getState()).start).toBe(START);
  });

  test('keeps running when it has become too long to save', async () => {
    jest.advanceTimersByTime(16 * HOUR_MS);
    await expect(store.dispatch(stopTimer())).rejects.toThrow('16 hours');
    expect(selectTimer(store.getState()).start).toBe(START);
  });
});
