import { setTimeout as delay } from 'node:timers/promises';
import pg from 'pg';
import { getConnectionOptions } from '../../database/createPool.js';

const LOCK_POLL_INTERVAL_MS = 2000;

async function tryLock(client) {
  const { rows } = await client.query(
    "select pg_try_advisory_lock(hashtextextended('mailbox reader', 0)) as acquired",
  );
  return rows[0].acquired;
}

/**
 * Waits until no other server process reads the mailbox, then runs
 * `read(signal)`. The lock belongs to a database session, so it passes on when
 * this process dies, and `signal` aborts when the session is lost.
 */
export async function withReaderLock(databaseUrl, stopSignal, read) {
  const client = new pg.Client(getConnectionOptions(databaseUrl));
  const lockLoss = new AbortController();
  client.on('error', error => lockLoss.abort(error));
  const signal = AbortSignal.any([stopSignal, lockLoss.signal]);

  try {
    await client.connect();
    while (!(await tryLock(client))) {
      await delay(LOCK_POLL_INTERVAL_MS, undefined, { signal });
    }
    await read(signal);
  } finally {
    await client.end();
  }
}
