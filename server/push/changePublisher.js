import { setTimeout } from 'node:timers/promises';
import { publishTicketChanges } from './pushQueries.js';

const PUBLISH_INTERVAL_MS = 250;

/**
 * Publishes the ticket changes that the trigger has queued. Every process runs
 * one, and whichever takes a change publishes it to all of them.
 */
export function startChangePublisher({ db, logger }, { isDatabaseReachable }) {
  let isStopped = false;

  async function publishUntilStopped() {
    while (!isStopped) {
      if (isDatabaseReachable()) {
        await publishTicketChanges(db).catch(error =>
          logger.warn({ err: error }, 'Failed to publish ticket changes'),
        );
      }
      await setTimeout(PUBLISH_INTERVAL_MS);
    }
  }

  const completion = publishUntilStopped();
  return {
    stop() {
      isStopped = true;
      return completion;
    },
  };
}
