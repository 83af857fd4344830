import { RuleError } from '@kelpie/rules/RuleError';
import { isConnectionError } from './database/databaseErrors.js';
import { SettingsError } from './settings.js';

function describeFailure(error) {
  if (error instanceof SettingsError || error instanceof RuleError) {
    return error.message;
  }
  if (error.syscall === 'listen') {
    return `Cannot listen on HOST and PORT: ${error.message}`;
  }
  if (error.syscall === 'mkdir') {
    return `Cannot write to FILES_DIR: ${error.message}`;
  }
  if (error.code === 'ERR_OSSL_X509_KEY_VALUES_MISMATCH') {
    return 'TLS_KEY_FILE is not the key of TLS_CERT_FILE';
  }
  if (isConnectionError(error)) {
    return `Cannot connect to PostgreSQL at DATABASE_URL: ${error.message || error.code}`;
  }
  return error.stack;
}

/** Runs an entry point. A failure that the operator can fix prints without a stack trace. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    console.error(describeFailure(error));
    process.exit(1);
  }
}
