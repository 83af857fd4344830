import { sql } from 'kysely';

export const LEASE_SECONDS = 15;
// An interrupted last attempt is repeated, but a job that kills its process must not loop forever.
export const MAX_TOTAL_ATTEMPTS = 30;

const LEASE_DURATION = sql`make_interval(secs => ${LEASE_SECONDS})`;

export async function renewLeases(db, jobIds) {
  if (jobIds.length === 0) {
    return;
  }
  await sql`
    insert into job_leases select unnest(${jobIds}::bigint[]), now()
    on conflict (job_id) do update set renewed_at = excluded.renewed_at
  `.execute(db);
  // Affects only the running jobs that recoverInterruptedJobs has unlocked.
  await sql`
    select id from graphile_worker.reschedule_jobs(
      ${jobIds},
      run_at => now() + ${LEASE_DURATION}
    )
  `.execute(db);
}

/** Every job of each worker that holds an expired lease. Locking a job starts its lease. */
async function listJobsToUnlock(db) {
  const { rows } = await sql`
    with locked_jobs as (
      select id, locked_by, attempts, max_attempts,
        greatest(locked_at, renewed_at) + ${LEASE_DURATION} as lease_expires_at
      from graphile_worker.jobs left join job_leases on job_id = id
      where locked_by is not null
    )
    select * from locked_jobs
    where locked_by in (select locked_by from locked_jobs where lease_expires_at < now())
  `.execute(db);
  return rows;
}

async function rescheduleAtLeaseExpiry(db, job) {
  const maxAttempts = Math.max(
    job.maxAttempts,
    Math.min(job.attempts + 1, MAX_TOTAL_ATTEMPTS),
  );
  await sql`
    select id from graphile_worker.reschedule_jobs(
      ${[job.id]},
      run_at => ${job.leaseExpiresAt},
      max_attempts => ${maxAttempts}
    )
  `.execute(db);
}

/**
 * Requeues the locked jobs that no process is running, which graphile-worker
 * would leave for four hours, and resolves to the number of jobs unlocked.
 *
 * graphile-worker unlocks only a whole worker, so that worker's running jobs
 * are postponed to the end of their leases. Repeatable read keeps the unlock
 * from reaching a job that was locked after the listing.
 */
export function recoverInterruptedJobs(db) {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async transaction => {
      const jobs = await listJobsToUnlock(transaction);
      await sql`
        select graphile_worker.force_unlock_workers(${jobs.map(job => job.lockedBy)})
      `.execute(transaction);
      for (const job of jobs) {
        await rescheduleAtLeaseExpiry(transaction, job);
      }
      return jobs.length;
    });
}

export async function deleteExpiredLeases({ db }) {
  await db
    .deleteFrom('jobLeases')
    .where('renewedAt', '<', sql`now() - ${LEASE_DURATION}`)
    .execute();
}
