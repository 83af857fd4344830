import { FILE_CACHE_DIRECTORY } from '../../Core/storageKeys';

const MAX_CACHE_BYTES = 200_000_000;
const MAX_CACHE_FILE_COUNT = 1000;

export const getCachedFileName = (session, cacheKey) =>
  session.prefixes.cachedFile + cacheKey;

async function removeFiles(files, entries) {
  for (const { relativeName } of entries) {
    await files.removeFile(relativeName);
  }
}

/** Removes the oldest cached files that exceed the cache's bounds. */
export async function trimFileCache(files) {
  const entries = await files.listFiles(FILE_CACHE_DIRECTORY);
  entries.sort((left, right) => right.modifiedAtMs - left.modifiedAtMs);

  let totalBytes = 0;
  const excessEntries = entries.filter(({ sizeBytes }, index) => {
    totalBytes += sizeBytes;
    return totalBytes > MAX_CACHE_BYTES || index >= MAX_CACHE_FILE_COUNT;
  });
  await removeFiles(files, excessEntries);
}

/** Removes every cached file, apart from those whose names start with `keptPrefix`. */
export async function clearFileCache(files, keptPrefix) {
  const entries = await files.listFiles(FILE_CACHE_DIRECTORY);
  await removeFiles(
    files,
    entries.filter(
      ({ relativeName }) => !keptPrefix || !relativeName.startsWith(keptPrefix),
    ),
  );
}
