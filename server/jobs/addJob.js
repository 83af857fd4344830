import { sql } from 'kysely';

/** Queues a job in the transaction `db`, so it runs only if that transaction commits. */
export async function addJob(
  db,
  name,
  payload,
  { delaySeconds = 0, maxAttempts = null, jobKey = null } = {},
) {
  await sql`
    select id from graphile_worker.add_job(
      ${name},
      ${JSON.stringify(payload)}::json,
      run_at => now() + make_interval(secs => ${delaySeconds}),
      max_attempts => ${maxAttempts}::integer,
      job_key => ${jobKey}
    )
  `.execute(db);
}
