import pino from 'pino';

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
