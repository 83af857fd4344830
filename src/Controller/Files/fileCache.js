import { FILE_CACHE_DIRECTORY } from '../../Core/storageKeys';

const MAX_CACHE_BYTES = 200_000_000;
const MAX_CACHE_FILE_COUNT = 500;

async function removeExcessFiles({ services: { files }, prefixes }) {
  const entries = await files.listFiles(FILE_CACHE_DIRECTORY);
  entries.sort((left, right) => right.modifiedAtMs - left.modifiedAtMs);

  let totalBytes = 0;
  for (const [index, { relativeName, sizeBytes }] of entries.entries()) {
    totalBytes += sizeBytes;
    if (
      totalBytes > MAX_CACHE_BYTES ||
      index >= MAX_CACHE_FILE_COUNT ||
      !relativeName.startsWith(prefixes.cachedFile)
    ) {
      await files.removeFile(relativeName);
    }
  }
}

/**
 * Removes the oldest files that exceed the cache's bounds, and any that another
 * user left. Concurrent callers share one pass.
 */
export function trimFileCache(session) {
  session.runningCacheTrim ??= removeExcessFiles(session).finally(() => {
    session.runningCacheTrim = null;
  });
  return session.runningCacheTrim;
}

export function clearFileCache(files) {
  return files.removeDirectory(FILE_CACHE_DIRECTORY);
}
