import {
  MAX_IMPORT_BYTES,
  createImportTooLargeError,
} from '@kelpie/rules/imports';
import { postImportFile } from '../../API/ImportAPI';
import { getCachedFileName } from '../../Core/fileNames';
import { generateId } from '../../Core/generateId';
import { StorageError } from '../../Core/recordStorage';
import { syncRequested } from '../../Redux/syncSlice';

/** Previews or imports the PickedFile `file`. `request` is as for postImportFile. */
export const sendImportFile =
  ({ file, ...request }) =>
  async (dispatch, _getState, { session }) => {
    if (file.sizeBytes > MAX_IMPORT_BYTES) {
      throw createImportTooLargeError();
    }
    const { files } = session.services;
    const relativeName = getCachedFileName(session, generateId());
    await files.importFile(file.path, relativeName).catch(error => {
      throw new StorageError(error);
    });

    try {
      return await postImportFile(session, { ...request, relativeName });
    } finally {
      dispatch(syncRequested());
      await files.removeFile(relativeName);
    }
  };
