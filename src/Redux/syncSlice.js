import { createAction, createSlice } from '@reduxjs/toolkit';
import { sessionClosed } from './sessionActions';

export const syncSlice = createSlice({
  name: 'sync',
  initialState: { isOnline: true, errorMessage: null, isStorageFull: false },
  reducers: {
    reachabilityChanged(state, { payload: isOnline }) {
      state.isOnline = isOnline;
    },
    syncFinished(state, { payload: errorMessage }) {
      state.errorMessage = errorMessage;
    },
    storageStateChanged(state, { payload: isStorageFull }) {
      state.isStorageFull = isStorageFull;
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionClosed, state => {
      state.errorMessage = null;
    }),
});

export const { reachabilityChanged, syncFinished, storageStateChanged } =
  syncSlice.actions;

/** Asks the scheduler to send the outbox and sync. */
export const syncRequested = createAction('sync/requested');

/** The server refused an outbox item. The payload is the `{ code, message }`. */
export const itemRefused = createAction('sync/itemRefused');
