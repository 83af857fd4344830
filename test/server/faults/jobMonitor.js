import { setInterval as repeatEvery } from 'node:timers/promises';
import { sql } from 'kysely';

const POLL_INTERVAL_MS = 200;

// A job that was queued with a delay and is not yet due does not count as unfinished.
const QUEUE_STATE = sql`
  select
    count(*) filter (where attempts > 0 or run_at <= now()) as unfinished_count,
    count(*) filter (where last_error like '%ECONNREFUSED%') as refused_count,
    coalesce(extract(epoch from now() - min(locked_at)), 0) as lock_seconds
  from graphile_worker.jobs
`;

/** Polls the job queue, and resolves to its first state that satisfies `predicate`. */
export async function waitForQueue(db, predicate) {
  for await (const query of repeatEvery(POLL_INTERVAL_MS, QUEUE_STATE)) {
    const [state] = (await query.execute(db)).rows;
    if (predicate(state)) {
      return state;
    }
  }
}

/** Returns a function that stops watching and resolves to the longest time, in seconds, that a job stayed locked. */
export function watchJobLocks(db) {
  let longestSeconds = 0;
  let isStopping = false;
  const watching = waitForQueue(db, ({ lockSeconds }) => {
    longestSeconds = Math.max(longestSeconds, lockSeconds);
    return isStopping;
  });

  return async () => {
    isStopping = true;
    await watching;
    return longestSeconds;
  };
}
