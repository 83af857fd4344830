import {
  isConnectionError,
  isDeadlock,
} from '../../database/databaseErrors.js';
import { acquireTransactionLock } from '../../database/expressions.js';
import { UnreadableMailError } from '../parsing/UnreadableMailError.js';
import { findInboundMail, upsertInboundMail } from './inboundMailQueries.js';
import { parseRawMail, storeRawMail } from './rawMail.js';
import { routeMail, setAside } from './routeMail.js';

// These say nothing about the mail, so its source must deliver it again.
function isTransientError(error) {
  return isConnectionError(error) || isDeadlock(error) || 'syscall' in error;
}

/** Runs `route` and stores its result in one transaction, unless `record` is a duplicate. */
function recordOnce(services, record, route) {
  return services.db.transaction().execute(async db => {
    const now = services.clock.now();
    const { contentHash, storageKey } = record;

    await acquireTransactionLock(db, `mail:${contentHash}`);
    const original = await findInboundMail(db, { contentHash });
    const isRetry =
      original?.storageKey === storageKey && original.outcome === 'set-aside';
    if (original && !isRetry) {
      const { ticketId, messageId } = original;
      return { outcome: 'duplicate', ticketId, messageId, reason: null };
    }

    // Mail is nobody's action, even when an admin has it read again.
    const result = await route({ ...services, db, now, user: undefined });
    return upsertInboundMail(db, { ...record, ...result }, now);
  });
}

/** Files a stored raw mail, and resolves to `{ outcome, ticketId, messageId, reason }`. */
export async function processRawMail(services, rawMail) {
  const { storageKey, sizeBytes, contentHash } = rawMail;
  const record = { storageKey, sizeBytes, contentHash };
  try {
    const mail = await parseRawMail(services.fileStore, rawMail);
    record.contentHash = mail.contentHash;
    record.senderEmail = mail.sender?.email;
    record.subject = mail.subject;
    return await recordOnce(services, record, context =>
      routeMail(context, mail),
    );
  } catch (error) {
    if (error instanceof UnreadableMailError) {
      return recordOnce(services, record, () => setAside(error.message));
    }
    if (isTransientError(error)) {
      throw error;
    }
    services.logger.error({ err: error, storageKey }, 'Cannot process mail');
    return recordOnce(services, record, () =>
      setAside('Something went wrong while reading it.'),
    );
  }
}

/** The one way in for mail, from IMAP and HTTP. `source` streams the raw message. */
export async function receiveMail(services, source) {
  const rawMail = await storeRawMail(services.fileStore, source);
  const result = await processRawMail(services, rawMail);
  if (result.outcome === 'duplicate') {
    await services.fileStore.removeFile(rawMail.storageKey);
  }
  return result;
}
