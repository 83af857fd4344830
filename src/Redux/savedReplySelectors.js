const NO_SAVED_REPLIES = [];

export const selectSavedReplies = state =>
  state.list.savedReplies?.value ?? NO_SAVED_REPLIES;
