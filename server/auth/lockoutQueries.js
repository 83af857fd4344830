import { acquireTransactionLock } from '../database/expressions.js';

/** Serialises every check and change of the credentials of `email`. */
export function acquireCredentialsLock(db, email) {
  return acquireTransactionLock(db, `credentials:${email}`);
}

/** Resolves to the end of the current lockout of `email`, or to undefined. */
export async function findLockoutEnd({ db, now }, email) {
  const row = await db
    .selectFrom('signInFailures')
    .select('lockedUntil')
    .where('email', '=', email)
    .where('lockedUntil', '>', now)
    .executeTakeFirst();
  return row?.lockedUntil;
}

export function incrementFailureCount({ db, now }, email) {
  return db
    .insertInto('signInFailures')
    .values({ email, failureCount: 1, lastFailedAt: now })
    .onConflict(conflict =>
      conflict.column('email').doUpdateSet(expression => ({
        failureCount: expression('signInFailures.failureCount', '+', 1),
        lastFailedAt: now,
      })),
    )
    .returning('failureCount')
    .executeTakeFirstOrThrow();
}

export function startLockout(db, email, lockedUntil) {
  return db
    .updateTable('signInFailures')
    .set(expression => ({
      lockedUntil,
      failureCount: 0,
      lockCount: expression('lockCount', '+', 1),
    }))
    .where('email', '=', email)
    .returning('lockCount')
    .executeTakeFirstOrThrow();
}

/** Clears the failure count of `email` and lifts its lockout. */
export async function clearFailures(db, email) {
  await db.deleteFrom('signInFailures').where('email', '=', email).execute();
}

export async function deleteFailuresBefore(db, cutoff) {
  await db
    .deleteFrom('signInFailures')
    .where('lastFailedAt', '<', cutoff)
    .execute();
}
