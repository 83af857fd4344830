import { parseCronItems, run } from 'graphile-worker';
import { createPool } from '../database/createPool.js';
import { createWorkerLogger } from './workerLogger.js';

const JOB_CONCURRENCY = 5;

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

export async function startJobWorker(services, features) {
  const { settings, logger } = services;
  const pgPool = createPool(settings.databaseUrl, logger, {
    max: JOB_CONCURRENCY,
  });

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

  return {
    async stop() {
      await runner.stop();
      await pgPool.end();
    },
  };
}
