import { createSlice, freeze, original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';
import { sessionClosed, sessionOpened } from './sessionActions';

/**
 * A slice that mirrors one group of a user's stored records, by key. Keys are
 * in the order of their last write, which cache eviction relies on.
 * `mergeRecord(oldRecord, newRecord)` gives the value that is kept for a saved key.
 */
function createRecordSlice(
  name,
  mergeRecord = (_oldRecord, newRecord) => newRecord,
) {
  return createSlice({
    name,
    initialState: {},
    reducers: {
      recordsChanged(state, { payload: { saved = {}, removedKeys = [] } }) {
        const oldRecords = original(state);
        for (const key of [...removedKeys, ...Object.keys(saved)]) {
          delete state[key];
        }
        for (const [key, record] of Object.entries(saved)) {
          state[key] = mergeRecord(oldRecords[key], record);
        }
      },
    },
    extraReducers: builder =>
      builder
        // The shallow freeze stops Immer from walking every record at start-up.
        .addCase(sessionOpened, (_state, { payload }) => freeze(payload[name]))
        .addCase(sessionClosed, () => ({})),
  });
}

/** Whole tickets as the server last gave them, by id. What a sync leaves equal keeps its identity. */
export const ticketSlice = createRecordSlice(
  'ticket',
  copyWithStructuralSharing,
);

/** The synced lists, as `{ revision, value }` by name. */
export const listSlice = createRecordSlice('list');

/** The latest response of each recent read that needs a connection. */
export const lastSeenSlice = createRecordSlice('lastSeen');

/** Unsent operations, by id. */
export const outboxSlice = createRecordSlice('outbox');

/** Work in progress that only this phone holds, such as drafts and the timer. */
export const localRecordSlice = createRecordSlice('localRecord');

export const recordSlices = [
  ticketSlice,
  listSlice,
  lastSeenSlice,
  outboxSlice,
  localRecordSlice,
];
