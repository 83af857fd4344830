import { readFile, readdir } from 'node:fs/promises';
import path from 'node:path';
import { runMigrations } from 'graphile-worker';
import { Kysely, Migrator, PostgresDialect, sql } from 'kysely';
import { createWorkerLogger } from '../jobs/workerLogger.js';
import { createPool } from './createPool.js';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../migrations');

async function getMigrations() {
  const migrations = {};
  for (const fileName of await readdir(MIGRATIONS_DIRECTORY)) {
    const statements = await readFile(
      path.join(MIGRATIONS_DIRECTORY, fileName),
      'utf8',
    );
    migrations[path.parse(fileName).name] = {
      up: db => sql.raw(statements).execute(db),
    };
  }
  return migrations;
}

/** Migrates the job queue's schema and ours. Concurrent callers are serialised. */
export async function migrateDatabase(databaseUrl, logger) {
  const pool = createPool(databaseUrl, logger, {
    statement_timeout: 0,
    query_timeout: 0,
  });
  const lockClient = await pool.connect();

  try {
    await lockClient.query("select pg_advisory_lock(hashtext('migrations'))");
    await runMigrations({ pgPool: pool, logger: createWorkerLogger(logger) });

    const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
    const migrator = new Migrator({ db, provider: { getMigrations } });
    const { error } = await migrator.migrateToLatest();
    if (error) {
      throw error;
    }
  } finally {
    lockClient.release();
    await pool.end();
  }
}
