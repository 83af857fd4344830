import pg from 'pg';
import { getConnectionOptions } from '../database/createPool.js';

const RECONNECT_DELAY_MS = 500;
// A connection that only listens would not notice that its network path has gone.
const PROBE_INTERVAL_MS = 15_000;
const PROBE_TIMEOUT_MS = 10_000;

/**
 * Calls `handlers[channel](payload)` for each NOTIFY. When the connection is
 * lost, it calls `onDisconnect` and reconnects. Resolves after the first attempt.
 */
export async function startDatabaseListener(
  { settings, logger },
  { handlers, onDisconnect },
) {
  let currentClient = null;
  let isListening = false;
  let reconnectTimer;
  let probeTimer;

  function disconnect() {
    const client = currentClient;
    currentClient = null;
    isListening = false;
    clearTimeout(reconnectTimer);
    clearInterval(probeTimer);
    onDisconnect();
    return client?.end();
  }

  async function connect() {
    const client = new pg.Client({
      ...getConnectionOptions(settings.databaseUrl),
      application_name: 'kelpie-push',
      query_timeout: PROBE_TIMEOUT_MS,
    });
    currentClient = client;

    function handleError(error) {
      if (client === currentClient) {
        logger.warn({ err: error }, 'LISTEN connection lost');
        disconnect();
        reconnectTimer = setTimeout(connect, RECONNECT_DELAY_MS);
      }
    }
    client.on('error', handleError);
    client.on('notification', ({ channel, payload }) =>
      handlers[channel](payload),
    );

    try {
      await client.connect();
      for (const channel of Object.keys(handlers)) {
        await client.query(`listen ${channel}`);
      }
    } catch (error) {
      handleError(error);
    }

    if (client === currentClient) {
      isListening = true;
      probeTimer = setInterval(
        () => client.query('select 1').catch(handleError),
        PROBE_INTERVAL_MS,
      );
      logger.info('LISTEN connection established');
    }
  }

  await connect();
  return { isListening: () => isListening, stop: disconnect };
}
