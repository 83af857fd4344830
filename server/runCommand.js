import { RuleError } from '@kelpie/rules/RuleError';
import { isConnectionError } from './database/databaseErrors.js';
import { SettingsError } from './settings.js';

function describeFailure(error) {
  if (error instanceof SettingsError || error instanceof RuleError) {
    return error.message;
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
