import { setTimeout as delay } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS } from '@kelpie/rules/dates/duration';
import { describeImapError } from '../mailErrors.js';
import { recordReadFailure } from './mailboxQueries.js';
import { withReaderLock } from './readerLock.js';
import { watchMailbox } from './watchMailbox.js';

const MIN_RETRY_DELAY_MS = SECOND_MS / 2;
const MAX_RETRY_DELAY_MS = MINUTE_MS / 2;

/** Runs `task` again whenever it ends, with a backoff that `task` resets through its argument. */
async function repeatUntilAborted(logger, signal, task) {
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  const resetBackoff = () => {
    retryDelayMs = MIN_RETRY_DELAY_MS;
  };
  const logFailure = error => {
    if (!signal.aborted) {
      logger.warn({ err: error }, 'Cannot read the mailbox');
    }
  };

  while (!signal.aborted) {
    await task(resetBackoff).catch(logFailure);
    await delay(retryDelayMs, undefined, { signal }).catch(logFailure);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }
}

function watchWithRetries(services, signal) {
  return repeatUntilAborted(services.logger, signal, async resetBackoff => {
    try {
      await watchMailbox(services, signal, resetBackoff);
    } catch (error) {
      signal.throwIfAborted();
      await recordReadFailure(services, describeImapError(error));
      throw error;
    }
  });
}

/** Reads IMAP_URL in the background, through outages of the mail server and the database. */
export function startMailboxReader(services) {
  const { settings, logger } = services;
  const controller = new AbortController();
  const reading =
    settings.imapUrl &&
    repeatUntilAborted(logger, controller.signal, resetBackoff =>
      withReaderLock(settings.databaseUrl, controller.signal, signal => {
        resetBackoff();
        return watchWithRetries(services, signal);
      }),
    );

  return {
    async stop() {
      controller.abort();
      await reading;
    },
  };
}
