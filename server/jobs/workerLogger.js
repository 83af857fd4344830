import { Logger } from 'graphile-worker';

const PINO_LEVELS = { error: 'error', warning: 'warn' };

/** Sends graphile-worker's messages to pino without their metadata, which holds job payloads. */
export function createWorkerLogger(logger) {
  return new Logger(
    () => (level, message) => logger[PINO_LEVELS[level] ?? 'debug'](message),
  );
}
