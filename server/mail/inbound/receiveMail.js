import { isTransientError } from '../../database/databaseErrors.js';
import { acquireTransactionLock } from '../../database/expressions.js';
import { keepFiles, runWithPendingFiles } from '../../files/pendingFiles.js';
import { UnreadableMailError } from '../parsing/UnreadableMailError.js';
import { findInboundMail, upsertInboundMail } from './inboundMailQueries.js';
import { storeRawMail, unpackRawMail } from './rawMail.js';
import { buildSetAsideResult, routeMail } from './routeMail.js';

/** Runs `route` and stores its result in one transaction, unless `record` is a duplicate. */
function recordMailOnce(services, { isRetry, ...record }, route) {
  return services.db.transaction().execute(async db => {
    const now = services.clock.now();
    const { contentHash, storageKey } = record;

    await acquireTransactionLock(db, `mail:${contentHash}`);
    const original = await findInboundMail(db, { contentHash });
    const isEarlierAttempt =
      original?.storageKey === storageKey && original.outcome === 'set-aside';
    if (original && !isEarlierAttempt) {
      const { ticketId, messageId } = original;
      return { outcome: 'duplicate', ticketId, messageId, reason: null };
    }
    if (!isRetry) {
      await keepFiles(db, [storageKey]);
    }

    // Inbound mail has no actor, even when an admin has it read again.
    const result = await route({ ...services, db, now, user: undefined });
    return upsertInboundMail(db, { ...record, ...result }, now);
  });
}

async function processRawMail(services, saveFile, rawMail) {
  const record = { ...rawMail };
  try {
    const mail = await unpackRawMail(services.fileStore, saveFile, rawMail);
    record.contentHash = mail.contentHash;
    record.senderEmail = mail.sender?.email;
    record.subject = mail.subject;
    return await recordMailOnce(services, record, context =>
      routeMail(context, mail),
    );
  } catch (error) {
    if (error instanceof UnreadableMailError) {
      return recordMailOnce(services, record, () =>
        buildSetAsideResult(error.message),
      );
    }
    // The mail's source must deliver it again.
    if (isTransientError(error)) {
      throw error;
    }
    services.logger.error({ err: error }, 'Cannot process mail');
    return recordMailOnce(services, record, () =>
      buildSetAsideResult('Something went wrong while reading it.'),
    );
  }
}

/**
 * The one way in for mail, from IMAP and HTTP. `source` streams the raw message.
 * Resolves to `{ outcome, ticketId, messageId, reason }` once that is committed.
 */
export function receiveMail(services, source) {
  return runWithPendingFiles(services, async saveFile =>
    processRawMail(services, saveFile, await storeRawMail(saveFile, source)),
  );
}

export function retrySetAsideMail(
  services,
  { storageKey, sizeBytes, contentHash },
) {
  const rawMail = { storageKey, sizeBytes, contentHash, isRetry: true };
  return runWithPendingFiles(services, saveFile =>
    processRawMail(services, saveFile, rawMail),
  );
}
