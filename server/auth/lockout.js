import { MINUTE_MS, addDuration } from '@kelpie/rules/dates/duration';
import { recordAuditEvent } from '../audit/auditQueries.js';
import { notifyAdmins } from '../notifications/createNotifications.js';
import { authErrors } from './authErrors.js';
import {
  acquireCredentialsLock,
  clearFailures,
  findLockoutEnd,
  incrementFailureCount,
  startLockout,
} from './lockoutQueries.js';

const MAX_FAILURE_COUNT = 5;
const LOCKOUT_DURATION_MS = 15 * MINUTE_MS;
const FIRST_NOTIFIED_LOCK_COUNT = 2;
// Keeps a sustained attack from notifying the admins every 15 minutes.
const LOCKS_BETWEEN_NOTIFICATIONS = 10;

async function reportLockout(context, account, lockCount) {
  await recordAuditEvent(
    context,
    'sign_in',
    `Locked ${account.name}’s account after ${MAX_FAILURE_COUNT} failed attempts`,
  );
  if (lockCount % LOCKS_BETWEEN_NOTIFICATIONS === FIRST_NOTIFIED_LOCK_COUNT) {
    await notifyAdmins(context, {
      type: 'account_locked',
      title: `${account.name}’s account keeps locking`,
      body: `It has locked ${lockCount} times in a row. Someone may be guessing the password or code.`,
    });
  }
}

/** Counts a failure, and resolves to the error that answers it. */
async function recordFailure(context, { email, account, factorName, error }) {
  const { db, now } = context;
  const { failureCount } = await incrementFailureCount(context, email);
  if (account) {
    await recordAuditEvent(
      context,
      'sign_in',
      `Refused a wrong ${factorName} for ${account.name}`,
    );
  }
  if (failureCount < MAX_FAILURE_COUNT) {
    return error;
  }

  const lockedUntil = addDuration(now, LOCKOUT_DURATION_MS);
  const { lockCount } = await startLockout(db, email, lockedUntil);
  if (account) {
    await reportLockout(context, account, lockCount);
  }
  return authErrors.locked(LOCKOUT_DURATION_MS);
}

async function settleAttempt(context, attempt, onCorrect) {
  await acquireCredentialsLock(context.db, attempt.email);

  const lockedUntil = await findLockoutEnd(context, attempt.email);
  if (lockedUntil) {
    const remainingMs =
      Date.parse(lockedUntil) - Date.parse(context.clock.now());
    return { error: authErrors.locked(remainingMs) };
  }
  if (!attempt.isCorrect) {
    return { error: await recordFailure({ ...context, user: null }, attempt) };
  }
  return { result: await onCorrect(context) };
}

/**
 * Applies the lockout to one guess at a password or code, and runs
 * `onCorrect(context)` in the same transaction if the guess passes.
 * `attempt` is `{ email, account, factorName, isCorrect, error }`.
 *
 * Attempts on one address are serialised, and all are refused alike during a
 * lockout, so parallel guesses learn no more than serial ones.
 */
export async function runLimitedAttempt(context, attempt, onCorrect) {
  const { result, error } = await context.db
    .transaction()
    .execute(db => settleAttempt({ ...context, db }, attempt, onCorrect));

  // Thrown after the commit, because a rollback would erase the failure.
  if (error) {
    throw error;
  }
  return result;
}

export async function liftLockout(context, user) {
  await clearFailures(context.db, user.email);
  await recordAuditEvent(context, 'account', `Unlocked ${user.name}’s account`);
}
