import { createSlice } from '@reduxjs/toolkit';
import { sessionClosed, sessionOpened } from './sessionActions';

/**
 * A slice that mirrors one group of a user's stored records, by key. Keys are
 * in the order of their last write, which cache eviction relies on.
 */
function createRecordSlice(name) {
  return createSlice({
    name,
    initialState: {},
    reducers: {
      recordsChanged(state, { payload: { saved = {}, removedKeys = [] } }) {
        for (const key of [...removedKeys, ...Object.keys(saved)]) {
          delete state[key];
        }
        Object.assign(state, saved);
      },
    },
    extraReducers: builder =>
      builder
        .addCase(sessionOpened, (_state, { payload }) => payload[name])
        .addCase(sessionClosed, () => ({})),
  });
}

/** Whole tickets as the server last gave them, by id. */
export const ticketSlice = createRecordSlice('ticket');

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
