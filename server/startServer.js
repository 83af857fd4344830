import { connectDatabase } from './database/connectDatabase.js';
import { migrateDatabase } from './database/migrateDatabase.js';
import { features, routes } from './features.js';
import { createFileStore } from './files/fileStore.js';
import { createHttpServer } from './http/createHttpServer.js';
import { startJobWorker } from './jobs/jobWorker.js';

/**
 * Migrates the database and starts listening.
 * `externalServices` is `{ settings, logger, clock, mailer, cardProcessor }`.
 */
export async function startServer(externalServices) {
  const { settings, logger } = externalServices;

  await migrateDatabase(settings.databaseUrl, logger);
  const services = {
    ...externalServices,
    db: connectDatabase(settings.databaseUrl, logger),
    fileStore: await createFileStore(settings.filesDirectory),
  };

  const stopCallbacks = [];
  for (const feature of features.filter(({ start }) => start)) {
    const started = await feature.start(services);
    Object.assign(services, started.services);
    stopCallbacks.push(started.stop);
  }

  const httpServer = await createHttpServer(services, routes);
  const url = await httpServer.listen({
    host: settings.host,
    port: settings.port,
  });

  return {
    url,
    services,
    async startJobWorker() {
      const worker = await startJobWorker(services, features);
      stopCallbacks.push(worker.stop);
    },
    async close() {
      await Promise.all([
        httpServer.close(),
        ...stopCallbacks.map(stop => stop()),
      ]);
      await services.db.destroy();
    },
  };
}
