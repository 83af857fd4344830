import { createSlice } from '@reduxjs/toolkit';

/** The installation's stored settings. `user` is whoever is signed in. */
export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    serverUrl: null,
    themeMode: 'system',
    user: null,
    lastEmail: '',
  },
  reducers: {
    deviceSettingsChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { deviceSettingsChanged } = deviceSlice.actions;
