import pg from 'pg';
import { getConnectionOptions } from '../server/database/createPool.js';
import { SettingsError } from '../server/settings.js';

const DEFAULT_DATABASE_URL = 'postgres://localhost/postgres';
const DATABASE_URL_HINT =
  'set DATABASE_URL=postgres://user:password@host/postgres for a role that can create databases';

const adminUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;

/** The URL of the database `name` on the PostgreSQL server that DATABASE_URL names. */
export function getDatabaseUrl(name) {
  const url = new URL(adminUrl);
  url.pathname = `/${name}`;
  return url.href;
}

/** Runs `action` with a connection that can create and drop databases. */
export async function withAdminClient(action) {
  const client = new pg.Client(getConnectionOptions(adminUrl));
  try {
    await client.connect();
  } catch (error) {
    throw new SettingsError(
      `Cannot connect to PostgreSQL (${error.message || error.code}): start it, or ${DATABASE_URL_HINT}.`,
    );
  }
  try {
    return await action(client);
  } finally {
    await client.end();
  }
}

export async function hasDatabase(name) {
  const { rowCount } = await withAdminClient(client =>
    client.query('select from pg_database where datname = $1', [name]),
  );
  return rowCount > 0;
}

async function createDatabase(client, name) {
  try {
    await client.query(
      `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
  } catch (error) {
    throw new SettingsError(
      `Cannot create the database ${name} (${error.message}): ${DATABASE_URL_HINT}.`,
    );
  }
}

/** Creates the database `name` unless it exists, and resolves to its URL. */
export async function ensureDatabase(name) {
  if (!(await hasDatabase(name))) {
    await withAdminClient(client => createDatabase(client, name));
  }
  return getDatabaseUrl(name);
}

export function dropDatabase(name) {
  return withAdminClient(client =>
    client.query(
      `drop database if exists ${pg.escapeIdentifier(name)} with (force)`,
    ),
  );
}
