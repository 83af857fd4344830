import pino from 'pino';

// Other error properties can hold user data: pg's `detail` quotes the row.
function serializeError(error) {
  const { name, code, message, stack } = error;
  return { name, code, message, stack };
}

export function createLogger(level, destination) {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
