/** Opens `{ relativeName, fileName, mimeType }` in the phone's viewer. */
export const openStoredFile =
  file =>
  async (_dispatch, _getState, { services }) => {
    try {
      await services.files.openFile(file);
    } catch (cause) {
      throw new Error('No app on this phone can open that file', { cause });
    }
  };

/** Offers `{ relativeName, fileName, mimeType }` in the phone's share sheet. */
export const shareStoredFile =
  file =>
  async (_dispatch, _getState, { services }) => {
    try {
      await services.files.shareFile(file);
    } catch (cause) {
      throw new Error('That file couldn’t be shared. Try again', { cause });
    }
  };
