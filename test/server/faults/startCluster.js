import { rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { startCardProcessor } from '../../../dev/cardProcessor/startCardProcessor.js';
import { writeCertificate } from '../../../dev/certificate.js';
import { startSmtpServer } from '../../../dev/mail/smtpServer.js';
import { connectDatabase } from '../../../server/database/connectDatabase.js';
import { getConnectionOptions } from '../../../server/database/createPool.js';
import { createLogger } from '../../../server/logger.js';
import { systemClock } from '../../../server/systemClock.js';
import { stopProcess } from '../../support/childProcess.js';
import { startServerProcess } from '../../support/serverProcess.js';
import { startTcpProxy } from '../../support/tcpProxy.js';
import { createTestEnvironment } from '../../support/testServer.js';

async function startDatabaseProxy(databaseUrl, urlParameters) {
  const { host, port = 5432 } = getConnectionOptions(databaseUrl);
  const proxy = await startTcpProxy(
    host.startsWith('/')
      ? { path: `${host}/.s.PGSQL.${port}` }
      : { host, port },
  );

  const url = new URL(databaseUrl);
  const parameters = { ...urlParameters, host: '127.0.0.1', port: proxy.port };
  for (const [name, value] of Object.entries(parameters)) {
    url.searchParams.set(name, value);
  }
  return { ...proxy, url: url.href };
}

// Permissions do not stop root, so a regular file replaces the directory for new files.
function createDiskFault(filesDirectory) {
  const temporaryDirectory = path.join(filesDirectory, 'tmp');
  const movedDirectory = `${temporaryDirectory}.moved`;
  return {
    async failWrites() {
      await rename(temporaryDirectory, movedDirectory);
      await writeFile(temporaryDirectory, '');
    },
    async restore() {
      await rm(temporaryDirectory);
      await rename(movedDirectory, temporaryDirectory);
    },
  };
}

/**
 * Starts two production server processes at once on one empty database, with
 * stand-ins that can fail. `databaseParameters` are added to their DATABASE_URL.
 */
export async function startCluster(databaseParameters) {
  const environment = await createTestEnvironment();
  const { DATABASE_URL, FILES_DIR } = environment.variables;
  const { certificate, certFile } = await writeCertificate(FILES_DIR);
  const smtp = await startSmtpServer(certificate);
  const processor = await startCardProcessor({
    certificate,
    clock: systemClock,
  });
  const processorProxy = await startTcpProxy({
    host: '127.0.0.1',
    port: new URL(processor.settings.url).port,
  });
  const databaseProxy = await startDatabaseProxy(
    DATABASE_URL,
    databaseParameters,
  );

  const variables = {
    ...environment.variables,
    DATABASE_URL: databaseProxy.url,
    SMTP_URL: smtp.url,
    CARD_PROCESSOR_URL: `https://127.0.0.1:${processorProxy.port}`,
    CARD_PROCESSOR_KEY: processor.settings.key,
    CARD_WEBHOOK_SECRET: processor.settings.webhookSecret,
    NODE_EXTRA_CA_CERTS: certFile,
  };
  const servers = await Promise.all([
    startServerProcess(variables),
    startServerProcess(variables),
  ]);
  const db = connectDatabase(DATABASE_URL, createLogger('silent'));

  return {
    servers,
    variables,
    db,
    smtp,
    processor,
    processorProxy,
    databaseProxy,
    disk: createDiskFault(FILES_DIR),
    async restartServer(index, signal) {
      await stopProcess(servers[index], signal);
      const { exitCode, signalCode } = servers[index];
      servers[index] = await startServerProcess(variables);
      return { exitCode, signalCode };
    },
    async close() {
      await Promise.all(servers.map(server => stopProcess(server, 'SIGKILL')));
      databaseProxy.close();
      processorProxy.close();
      await Promise.all([smtp.stop(), processor.stop(), db.destroy()]);
      await environment.remove();
    },
  };
}
