import { createSlice } from '@reduxjs/toolkit';
import { sessionClosed, sessionOpened } from './sessionActions';

/** The key of the `lastSeen` record that restores `unread` at an offline start. */
export const UNREAD_KEY = 'unreadNotifications';

/** `unread` holds the `{ id, ticketId }` of the newest unread notifications. */
const initialState = { isConnected: false, unread: [] };

export const pushSlice = createSlice({
  name: 'push',
  initialState,
  reducers: {
    connectionChanged(state, { payload: isConnected }) {
      state.isConnected = isConnected;
    },
    unreadChanged(state, { payload: unread }) {
      state.unread = unread;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionOpened, (state, { payload }) => {
        state.unread = payload.lastSeen[UNREAD_KEY] ?? [];
      })
      .addCase(sessionClosed, () => initialState),
  selectors: {
    selectIsPushConnected: state => state.isConnected,
    selectUnread: state => state.unread,
  },
});

export const { connectionChanged, unreadChanged } = pushSlice.actions;
export const { selectIsPushConnected, selectUnread } = pushSlice.selectors;
