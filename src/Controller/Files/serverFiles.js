import { generateId } from '../../Core/generateId';
import { getCachedFileName, trimFileCache } from './fileCache';

async function downloadToCache(session, path, relativeName) {
  const { files } = session.services;
  await trimFileCache(files);
  try {
    await session.client.transferFile(path, request =>
      files.downloadFile({ ...request, relativeName }),
    );
  } finally {
    // Sign-out cleared the cache before this download was stored.
    if (!session.isOpen) {
      await files.removeFile(relativeName);
    }
  }
}

/**
 * Downloads the server's `path` into the cache and resolves to its relative
 * name. `cacheKey`, a valid file name, identifies content that never changes, so
 * that its cached copy is reused. Without one, the file is downloaded every time.
 */
export const cacheServerFile =
  ({ path, cacheKey = generateId() }) =>
  async (_dispatch, _getState, { session }) => {
    const relativeName = getCachedFileName(session, cacheKey);
    if (!(await session.services.files.hasFile(relativeName))) {
      await downloadToCache(session, path, relativeName);
    }
    return relativeName;
  };

/** Opens `{ path, fileName, mimeType, cacheKey }` in the phone's viewer. */
export const openServerFile =
  ({ fileName, mimeType, ...source }) =>
  async (dispatch, _getState, { services }) => {
    const relativeName = await dispatch(cacheServerFile(source));
    try {
      await services.files.openFile({ relativeName, fileName, mimeType });
    } catch (cause) {
      throw new Error('No app on this phone can open that file', { cause });
    }
  };

/** Offers `{ path, fileName, mimeType, cacheKey }` in the phone's share sheet. */
export const shareServerFile =
  ({ fileName, mimeType, ...source }) =>
  async (dispatch, _getState, { services }) => {
    const relativeName = await dispatch(cacheServerFile(source));
    try {
      await services.files.shareFile({ relativeName, fileName, mimeType });
    } catch (cause) {
      throw new Error('That file couldn’t be shared. Try again', { cause });
    }
  };
