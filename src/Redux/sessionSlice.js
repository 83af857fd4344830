import { createSlice } from '@reduxjs/toolkit';
import { sessionClosed, sessionOpened } from './sessionActions';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'starting', wasExpired: false },
  reducers: {
    startFailed: () => ({ status: 'failed', wasExpired: false }),
  },
  extraReducers: builder =>
    builder
      .addCase(sessionOpened, () => ({ status: 'signedIn', wasExpired: false }))
      .addCase(sessionClosed, (_state, { payload }) => ({
        status: 'signedOut',
        wasExpired: payload.wasExpired,
      })),
});

export const { startFailed } = sessionSlice.actions;
