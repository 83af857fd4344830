import pino from 'pino';

const BUFFER_BYTES = 8192;
const FLUSH_INTERVAL_MS = 100;

// Other error properties can hold user data: pg's `detail` quotes the row.
function serializeError(error) {
  const { name, code, message, stack } = error;
  return { name, code, message, stack };
}

export function createLogger(level, destination) {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: { err: serializeError },
      // Fastify and its plugins log these, and a URL can hold a token or a search.
      redact: { paths: ['req', 'path', 'url'], remove: true },
    },
    destination,
  );
}

/** Standard output, written in batches so that no request waits for it. It is flushed on exit. */
export function createBufferedOutput() {
  return pino.destination({
    sync: false,
    minLength: BUFFER_BYTES,
    periodicFlush: FLUSH_INTERVAL_MS,
  });
}
