import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runOnce } from 'graphile-worker';
import { startSession } from '../../server/auth/sessions.js';
import { hashToken } from '../../server/auth/tokens.js';
import { createPool } from '../../server/database/createPool.js';
import { features } from '../../server/features.js';
import { buildTaskList } from '../../server/jobs/jobWorker.js';
import { createWorkerLogger } from '../../server/jobs/workerLogger.js';
import { createLogger } from '../../server/logger.js';
import { readSettings } from '../../server/settings.js';
import { startServer } from '../../server/startServer.js';
import { USER_FIELDS } from '../../server/users/userQueries.js';
import { createApiClient } from './apiClient.js';
import { createMemoryMailer } from './memoryMailer.js';
import { createTestClock } from './testClock.js';
import { createTestDatabase } from './testDatabase.js';

/** The environment variables of a server on a new database and files directory. */
export async function createTestEnvironment() {
  const database = await createTestDatabase();
  const filesDirectory = await mkdtemp(path.join(tmpdir(), 'kelpie-files-'));

  return {
    variables: {
      DATABASE_URL: database.url,
      PUBLIC_URL: 'https://jobs.example',
      HOST: '127.0.0.1',
      PORT: '0',
      TRUST_PROXY: '127.0.0.1',
      SECRET_KEY: randomBytes(32).toString('hex'),
      FILES_DIR: filesDirectory,
      SMTP_URL: 'smtps://smtp.invalid',
      MAIL_FROM: 'Service desk <jobs@business.example>',
      INBOUND_MAIL_TOKEN: randomBytes(32).toString('hex'),
    },
    async remove() {
      await database.drop();
      await rm(filesDirectory, { recursive: true, force: true });
    },
  };
}

/** Inserts a user and signs them in with an access token that outlasts any clock move. */
export async function createSignedInUser({ url, services }, fields) {
  const { db, clock } = services;
  const user = await db
    .insertInto('users')
    .values({
      name: 'Test User',
      email: `${randomUUID()}@business.example`,
      role: 'tech',
      passwordHash: '',
      createdAt: clock.now(),
      ...fields,
    })
    .returning(USER_FIELDS)
    .executeTakeFirstOrThrow();

  const tokens = await startSession({ db, now: clock.now() }, user.id);
  await db
    .updateTable('sessionTokens')
    .set({ accessExpiresAt: '2099-01-01T00:00:00Z' })
    .where('accessTokenHash', '=', hashToken(tokens.accessToken))
    .execute();

  return { ...user, ...tokens, ...createApiClient(url, tokens.accessToken) };
}

async function runJobs(services, { includeDelayed = false } = {}) {
  const pgPool = createPool(services.settings.databaseUrl, services.logger);
  if (includeDelayed) {
    await pgPool.query(
      'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())',
    );
  }
  await runOnce({
    pgPool,
    noHandleSignals: true,
    logger: createWorkerLogger(services.logger),
    taskList: buildTaskList(services, features),
  });
  await pgPool.end();
}

/**
 * Starts the real server on loopback with its own database. Jobs run only in
 * `runJobs()`, or after `startJobWorker()`. `settings` overrides parsed
 * settings, and other options replace the services of the same name.
 * `environment`, from `createTestEnvironment`, lets a test fill the database first.
 */
export async function startTestServer({
  environment: preparedEnvironment,
  settings,
  ...overrides
} = {}) {
  const environment = preparedEnvironment ?? (await createTestEnvironment());
  const server = await startServer({
    settings: { ...readSettings(environment.variables), ...settings },
    logger: createLogger(process.env.LOG_LEVEL ?? 'silent'),
    clock: createTestClock(),
    mailer: createMemoryMailer(),
    ...overrides,
  });

  return {
    ...server,
    ...server.services,
    variables: environment.variables,
    anonymous: createApiClient(server.url),
    createUser: fields => createSignedInUser(server, fields),
    runJobs: options => runJobs(server.services, options),
    async close() {
      await server.close();
      await environment.remove();
    },
  };
}
