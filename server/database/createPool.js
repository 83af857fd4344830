import { userInfo } from 'node:os';
import pg from 'pg';
import { parseIntoClientConfig } from 'pg-connection-string';

const CONNECTION_TIMEOUT_MS = 10_000;
const LOCAL_HOST = /^(|localhost|127\.[\d.]+|\[?::1\]?|\/.*)$/;

/** pg client options. A remote host needs verified TLS unless the URL sets `sslmode`. */
export function getConnectionOptions(databaseUrl) {
  const options = parseIntoClientConfig(databaseUrl);

  return {
    ...options,
    user: options.user || process.env.PGUSER || userInfo().username,
    ssl: options.ssl ?? !LOCAL_HOST.test(options.host ?? ''),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  };
}

export function createPool(databaseUrl, logger, poolOptions) {
  const pool = new pg.Pool({
    ...getConnectionOptions(databaseUrl),
    ...poolOptions,
  });

  // Without these listeners a dropped connection would end the process.
  const logConnectionError = error =>
    logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));

  return pool;
}
