import { isDeadlock } from './databaseErrors.js';

const MAX_ATTEMPTS = 3;

/**
 * Runs `task(transaction)`, and runs it again if PostgreSQL ends it to break a
 * deadlock, so `task` must change nothing outside the database.
 */
export async function runTransaction(db, task, attempt = 1) {
  try {
    return await db.transaction().execute(task);
  } catch (error) {
    if (!isDeadlock(error) || attempt === MAX_ATTEMPTS) {
      throw error;
    }
    return runTransaction(db, task, attempt + 1);
  }
}
