import { getCachedFileName } from '../../Core/fileNames';
import { generateId } from '../../Core/generateId';
import { StorageError } from '../../Core/recordStorage';
import { trimFileCache } from './fileCache';
import { openStoredFile, shareStoredFile } from './storedFiles';

async function downloadToCache(session, path, relativeName) {
  const { files } = session.services;
  if (await files.hasFile(relativeName)) {
    return;
  }
  await trimFileCache(session);

  let isStorageFull = false;
  try {
    await session.client.transferFile(path, request =>
      files.downloadFile({ ...request, relativeName }).catch(error => {
        isStorageFull = error.isStorageFull;
        throw error;
      }),
    );
  } catch (error) {
    // Sign-out may have cleared the cache before this download was stored.
    if (!session.isOpen) {
      await files.removeFile(relativeName);
    }
    throw isStorageFull ? new StorageError(error) : error;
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
    // Callers that need the same file at the same time share one download.
    session.downloads[cacheKey] ??= downloadToCache(
      session,
      path,
      relativeName,
    ).finally(() => delete session.downloads[cacheKey]);
    await session.downloads[cacheKey];
    return relativeName;
  };

/** Opens `{ path, fileName, mimeType, cacheKey }` in the phone's viewer. */
export const openServerFile =
  ({ fileName, mimeType, ...source }) =>
  async dispatch => {
    const relativeName = await dispatch(cacheServerFile(source));
    await dispatch(openStoredFile({ relativeName, fileName, mimeType }));
  };

/** Offers `{ path, fileName, mimeType, cacheKey }` in the phone's share sheet. */
export const shareServerFile =
  ({ fileName, mimeType, ...source }) =>
  async dispatch => {
    const relativeName = await dispatch(cacheServerFile(source));
    await dispatch(shareStoredFile({ relativeName, fileName, mimeType }));
  };
