import { createSlice } from '@reduxjs/toolkit';
import { sessionClosed } from './sessionActions';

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
  extraReducers: builder => builder.addCase(sessionClosed, () => initialState),
  selectors: {
    selectIsPushConnected: state => state.isConnected,
    selectUnread: state => state.unread,
  },
});

export const { connectionChanged, unreadChanged } = pushSlice.actions;
export const { selectIsPushConnected, selectUnread } = pushSlice.selectors;
