// iOS refuses to present a modal while another is being dismissed, so a sheet
// opens only when no other sheet is closing.
const closingSheetIds = new Set();
const pendingCallbacks = new Set();

const flushCallbacks = () => {
  if (closingSheetIds.size === 0) {
    pendingCallbacks.forEach(callback => callback());
    pendingCallbacks.clear();
  }
};

export const markSheetClosing = sheetId => {
  closingSheetIds.add(sheetId);
};

export const markSheetClosed = sheetId => {
  closingSheetIds.delete(sheetId);
  flushCallbacks();
};

/** Calls `callback` once no sheet is closing. Returns a function that cancels the call. */
export const runAfterSheetsClose = callback => {
  pendingCallbacks.add(callback);
  flushCallbacks();
  return () => pendingCallbacks.delete(callback);
};
