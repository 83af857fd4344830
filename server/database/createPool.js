import { userInfo } from 'node:os';
import pg from 'pg';
import { parseIntoClientConfig } from 'pg-connection-string';
import { TimeoutClient } from './TimeoutClient.js';

const CONNECTION_TIMEOUT_MS = 10_000;
const KEEPALIVE_DELAY_MS = 15_000;
// A network path can go silent without closing. PostgreSQL then releases the
// transaction's locks, and pg stops waiting. URL parameters of the same names override these.
const DEFAULT_TIMEOUTS_MS = {
  statement_timeout: 20_000,
  idle_in_transaction_session_timeout: 20_000,
  query_timeout: 22_000,
};
// By default PostgreSQL keeps a vanished host's session, and its advisory locks, for two hours.
const KEEPALIVE_OPTIONS =
  '-c tcp_keepalives_idle=15 -c tcp_keepalives_interval=5 -c tcp_keepalives_count=3';
const LOCAL_HOST = /^(|localhost|127\.[\d.]+|\[?::1\]?|\/.*)$/;

/** pg client options. A remote host needs verified TLS unless the URL sets `sslmode`. */
export function getConnectionOptions(databaseUrl) {
  const options = parseIntoClientConfig(databaseUrl);

  return {
    options: KEEPALIVE_OPTIONS,
    ...options,
    user: options.user || process.env.PGUSER || userInfo().username,
    ssl: options.ssl ?? !LOCAL_HOST.test(options.host ?? ''),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEPALIVE_DELAY_MS,
  };
}

export function createPool(databaseUrl, logger, poolOptions) {
  const pool = new pg.Pool({
    Client: TimeoutClient,
    ...DEFAULT_TIMEOUTS_MS,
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
