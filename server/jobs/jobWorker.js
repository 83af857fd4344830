import { EventEmitter } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { SECOND_MS } from '@kelpie/rules/duration';
import { parseCronItems, run } from 'graphile-worker';
import { connectDatabase } from '../database/connectDatabase.js';
import { createPool } from '../database/createPool.js';
import { recoverInterruptedJobs, renewLeases } from './jobLeases.js';
import { createWorkerLogger } from './workerLogger.js';

const JOB_CONCURRENCY = 5;
const RESTART_DELAY_MS = SECOND_MS;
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

async function runUntilAborted(options, signal) {
  const runner = await run(options);
  // stop() rejects when the runner is already stopping by itself.
  const stopRunner = () => runner.stop().catch(() => {});
  signal.addEventListener('abort', stopRunner);
  try {
    await (signal.aborted ? stopRunner() : runner.promise);
  } finally {
    signal.removeEventListener('abort', stopRunner);
  }
}

/** A runner stops when it cannot record a job's result, so it is restarted until `signal` aborts. */
async function superviseRunner(options, logger, signal) {
  while (!signal.aborted) {
    try {
      await runUntilAborted(options, signal);
    } catch (error) {
      logger.warn({ err: error }, 'Cannot start the job runner');
      await delay(RESTART_DELAY_MS);
    }
  }
}

export function startJobWorker(services, features) {
  const { settings, logger } = services;
  const events = new EventEmitter();
  const pgPool = createPool(settings.databaseUrl, logger, {
    max: JOB_CONCURRENCY,
  });
  const options = {
    pgPool,
    events,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: createWorkerLogger(logger),
    taskList: buildTaskList(services, features),
    parsedCronItems: parseCronItems(
      features.flatMap(feature => feature.cronItems ?? []),
    ),
    // Without batching, a failure to record a job's result is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };

  const controller = new AbortController();
  const stopLeaseChecks = startLeaseChecks(services, events);
  const running = superviseRunner(options, logger, controller.signal);

  return {
    async stop() {
      controller.abort();
      await running;
      await Promise.all([stopLeaseChecks(), pgPool.end()]);
    },
  };
}
