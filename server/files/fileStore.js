import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import * as fs from 'node:fs/promises';
import path from 'node:path';

function ignoreMissingFile(error) {
  if (error.code !== 'ENOENT') {
    throw error;
  }
}

const findStats = filePath => fs.stat(filePath).catch(ignoreMissingFile);

// A rename survives a power failure only once its directory is flushed.
async function flushDirectory(directory) {
  const handle = await fs.open(directory);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Attachments and raw mail on disk, each under a random storage key. */
export async function createFileStore(rootDirectory) {
  const temporaryDirectory = path.join(rootDirectory, 'tmp');
  await fs.mkdir(temporaryDirectory, { recursive: true, mode: 0o700 });

  const getPath = storageKey =>
    path.join(rootDirectory, storageKey.slice(0, 2), storageKey);

  return {
    getPath,

    /**
     * Stores a Buffer, stream or async iterable and resolves to its key.
     * The file appears only once it is complete and flushed.
     */
    async saveFile(content, storageKey = randomUUID()) {
      const temporaryPath = path.join(temporaryDirectory, randomUUID());
      const directory = path.dirname(getPath(storageKey));
      try {
        await fs.writeFile(temporaryPath, content, {
          flush: true,
          mode: 0o600,
        });
        await fs.mkdir(directory, { recursive: true, mode: 0o700 });
        await fs.rename(temporaryPath, getPath(storageKey));
      } catch (error) {
        await fs.rm(temporaryPath, { force: true });
        throw error;
      }
      await flushDirectory(directory);
      return storageKey;
    },

    hasFile: async storageKey => Boolean(await findStats(getPath(storageKey))),

    readFile: storageKey => fs.readFile(getPath(storageKey)),

    /** Resolves to `{ stream, sizeBytes }`, or to undefined for a missing file. */
    async openFile(storageKey) {
      const stats = await findStats(getPath(storageKey));
      return (
        stats && {
          stream: createReadStream(getPath(storageKey)),
          sizeBytes: stats.size,
        }
      );
    },

    removeFile: storageKey => fs.rm(getPath(storageKey), { force: true }),

    /** Removes the incomplete files that were last written before `instant`. */
    async removePartialFiles(instant) {
      for (const name of await fs.readdir(temporaryDirectory)) {
        const filePath = path.join(temporaryDirectory, name);
        const stats = await findStats(filePath);
        if (stats && stats.mtime < new Date(instant)) {
          await fs.rm(filePath, { force: true });
        }
      }
    },
  };
}
