import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Attachments and raw mail on disk, each under a random storage key. */
export async function createFileStore(rootDirectory) {
  const temporaryDirectory = path.join(rootDirectory, 'tmp');
  await mkdir(temporaryDirectory, { recursive: true, mode: 0o700 });

  const getPath = storageKey =>
    path.join(rootDirectory, storageKey.slice(0, 2), storageKey);

  return {
    getPath,

    /**
     * Stores a Buffer, stream or async iterable and resolves to its key.
     * The file appears only once it is complete and flushed.
     */
    async saveFile(content) {
      const storageKey = randomUUID();
      const temporaryPath = path.join(temporaryDirectory, storageKey);
      try {
        await writeFile(temporaryPath, content, { flush: true, mode: 0o600 });
        await mkdir(path.dirname(getPath(storageKey)), { recursive: true });
        await rename(temporaryPath, getPath(storageKey));
      } catch (error) {
        await rm(temporaryPath, { force: true });
        throw error;
      }
      return storageKey;
    },

    readFile: storageKey => readFile(getPath(storageKey)),

    removeFile: storageKey => rm(getPath(storageKey), { force: true }),
  };
}
