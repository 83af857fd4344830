import { createSlice } from '@reduxjs/toolkit';

/** The percentage sent of each running upload, by attachment id. */
export const uploadSlice = createSlice({
  name: 'upload',
  initialState: {},
  reducers: {
    uploadProgressed(state, { payload: { attachmentId, percent } }) {
      state[attachmentId] = percent;
    },
    uploadEnded(state, { payload: attachmentId }) {
      delete state[attachmentId];
    },
  },
});

export const { uploadProgressed, uploadEnded } = uploadSlice.actions;

/** Undefined unless the attachment is being sent now. */
export const selectUploadPercent = (state, attachmentId) =>
  state.upload[attachmentId];
