import { SECOND_MS } from '@kelpie/rules/dates/duration';
import { parseCronItems, run } from 'graphile-worker';
import { connectDatabase } from '../database/connectDatabase.js';
import { createPool } from '../database/createPool.js';
import { isConnectionError } from '../database/databaseErrors.js';
import { recoverInterruptedJobs, renewLeases } from './jobLeases.js';
import { createWorkerLogger } from './workerLogger.js';

const JOB_CONCURRENCY = 5;
const LEASE_CHECK_INTERVAL_MS = 3 * SECOND_MS;

export function buildTaskList(services, features) {
  return Object.fromEntries(
    features
      .flatMap(feature => Object.entries(feature.jobs ?? {}))
      .map(([name, runJob]) => [
        name,
        (payload, { job }) => runJob(services, payload, job),
      ]),
  );
}

/** Renews the leases of the jobs that `events` reports, and recovers expired ones. Returns a stop function. */
function startLeaseChecks({ settings, logger }, events) {
  // A pool of its own, so that a renewal never waits behind requests.
  const db = connectDatabase(settings.databaseUrl, logger);
  const runningJobIds = new Set();
  events.on('job:start', ({ job }) => runningJobIds.add(job.id));
  events.on('job:complete', ({ job }) => runningJobIds.delete(job.id));

  async function checkLeases() {
    try {
      await renewLeases(db, [...runningJobIds]);
      const jobCount = await recoverInterruptedJobs(db);
      if (jobCount > 0) {
        logger.warn({ jobCount }, 'Requeued interrupted jobs');
      }
    } catch (error) {
      logger.warn({ err: error }, 'Cannot check job leases');
    }
  }

  const timer = setInterval(checkLeases, LEASE_CHECK_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    return db.destroy();
  };
}

export async function startJobWorker(services, features) {
  const { settings, logger } = services;
  const pgPool = createPool(settings.databaseUrl, logger, {
    max: JOB_CONCURRENCY,
  });

  // graphile-worker does not await the query that records a job's result. If
  // that query fails, the job stays locked until its lease expires.
  function handleRejection(error) {
    if (!isConnectionError(error)) {
      throw error;
    }
    logger.warn({ err: error }, 'Cannot record the result of a job');
  }
  process.on('unhandledRejection', handleRejection);

  const runner = await run({
    pgPool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: createWorkerLogger(logger),
    taskList: buildTaskList(services, features),
    parsedCronItems: parseCronItems(
      features.flatMap(feature => feature.cronItems ?? []),
    ),
  });
  const stopLeaseChecks = startLeaseChecks(services, runner.events);

  return {
    async stop() {
      await runner.stop();
      // end() drops waiting queries, so this one queues behind the last result.
      await pgPool.query('select 1').catch(handleRejection);
      await Promise.all([stopLeaseChecks(), pgPool.end()]);
      process.off('unhandledRejection', handleRejection);
    },
  };
}
