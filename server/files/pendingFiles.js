import { randomUUID } from 'node:crypto';
import { DAY_MS, addDuration } from '@kelpie/rules/dates/duration';
import { isAnyOf } from '../database/expressions.js';

const ABANDONED_FILE_AGE_MS = DAY_MS;

// The delete waits for any transaction that is keeping the file, so a kept file is never removed.
function removePendingFiles({ db, fileStore }, filter) {
  return db.transaction().execute(async transaction => {
    const pendingFiles = await transaction
      .deleteFrom('pendingFiles')
      .where(filter)
      .returning('storageKey')
      .execute();
    for (const { storageKey } of pendingFiles) {
      await fileStore.removeFile(storageKey);
    }
  });
}

/**
 * Runs `task(saveFile)`, where `saveFile(content)` resolves to a storage key.
 * Afterwards each file is removed, unless a transaction that called `keepFiles`
 * for it has committed. `services.db` must be the pool, not a transaction.
 */
export async function runWithPendingFiles(services, task) {
  const { db, fileStore, clock, logger } = services;
  const storageKeys = [];

  async function saveFile(content) {
    const storageKey = randomUUID();
    storageKeys.push(storageKey);
    await db
      .insertInto('pendingFiles')
      .values({ storageKey, createdAt: clock.now() })
      .execute();
    return fileStore.saveFile(content, storageKey);
  }

  try {
    return await task(saveFile);
  } finally {
    if (storageKeys.length > 0) {
      await removePendingFiles(
        services,
        isAnyOf('storageKey', storageKeys),
      ).catch(error =>
        logger.warn({ err: error }, 'Pending files were left for the sweep'),
      );
    }
  }
}

/** Call this in the transaction that stores `storageKeys` in their records. */
export async function keepFiles(db, storageKeys) {
  const { numDeletedRows } = await db
    .deleteFrom('pendingFiles')
    .where(isAnyOf('storageKey', storageKeys))
    .executeTakeFirst();
  if (Number(numDeletedRows) !== storageKeys.length) {
    throw new Error(
      `storageKeys include a file that is not pending: ${storageKeys}`,
    );
  }
}

/** Removes the partial and pending files that a killed process left. */
export async function sweepAbandonedFiles(services) {
  const cutoff = addDuration(services.clock.now(), -ABANDONED_FILE_AGE_MS);
  await services.fileStore.removePartialFiles(cutoff);
  await removePendingFiles(services, compare =>
    compare('createdAt', '<', cutoff),
  );
}
