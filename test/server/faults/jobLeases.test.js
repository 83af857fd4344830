import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { addJob } from '../../../server/jobs/addJob.js';
import {
  LEASE_SECONDS,
  MAX_TOTAL_ATTEMPTS,
  recoverInterruptedJobs,
  renewLeases,
} from '../../../server/jobs/jobLeases.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
after(() => server.close());
const { db } = server;

/** A job as a worker leaves it when it dies, by default with an expired lease. Resolves to its id. */
async function createLockedJob({
  workerId = randomUUID(),
  lockAgeSeconds = LEASE_SECONDS + 1,
  attempts = 1,
  maxAttempts,
} = {}) {
  const jobKey = randomUUID();
  await addJob(db, 'test_job', {}, { jobKey, maxAttempts });
  const { rows } = await sql`
    update graphile_worker._private_jobs
    set locked_by = ${workerId}, attempts = ${attempts},
      locked_at = now() - make_interval(secs => ${lockAgeSeconds})
    where key = ${jobKey}
    returning id
  `.execute(db);
  return rows[0].id;
}

async function isRunnableAfterRecovery(jobId) {
  await recoverInterruptedJobs(db);
  const { rows } = await sql`
    select id from graphile_worker.jobs
    where id = ${jobId} and locked_by is null and attempts < max_attempts and run_at <= now()
  `.execute(db);
  return rows.length === 1;
}

test('a job whose lease expired runs again', async () => {
  const jobId = await createLockedJob();

  assert.equal(await isRunnableAfterRecovery(jobId), true);
});

test('a job that has just started is left alone', async () => {
  const jobId = await createLockedJob({ lockAgeSeconds: 0 });

  assert.equal(await isRunnableAfterRecovery(jobId), false);
});

test('a long job whose lease is renewed is left alone', async () => {
  const jobId = await createLockedJob();
  await renewLeases(db, [jobId]);

  assert.equal(await isRunnableAfterRecovery(jobId), false);
});

test('a job that a live worker lost runs again, and its running job does not', async () => {
  const workerId = randomUUID();
  const lostJobId = await createLockedJob({ workerId });
  const runningJobId = await createLockedJob({ workerId });
  await renewLeases(db, [runningJobId]);

  assert.equal(await isRunnableAfterRecovery(lostJobId), true);
  assert.equal(await isRunnableAfterRecovery(runningJobId), false);
});

test('a job interrupted on its last attempt runs again', async () => {
  const jobId = await createLockedJob({ attempts: 3, maxAttempts: 3 });

  assert.equal(await isRunnableAfterRecovery(jobId), true);
});

test('a job that is interrupted on every attempt stops at MAX_TOTAL_ATTEMPTS', async () => {
  const jobId = await createLockedJob({
    attempts: MAX_TOTAL_ATTEMPTS,
    maxAttempts: MAX_TOTAL_ATTEMPTS,
  });

  assert.equal(await isRunnableAfterRecovery(jobId), false);
});
