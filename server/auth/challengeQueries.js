export function insertChallenge(db, values) {
  return db
    .insertInto('signInChallenges')
    .values(values)
    .returning('id')
    .executeTakeFirstOrThrow();
}

/** Resolves to an unexpired challenge with its user's `email`, or to undefined. */
export function findChallenge({ db, now }, challengeId) {
  return db
    .selectFrom('signInChallenges')
    .innerJoin('users', 'users.id', 'signInChallenges.userId')
    .select(['signInChallenges.id', 'codeSeed', 'email'])
    .where('signInChallenges.id', '=', challengeId)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}

export async function countChallenges({ db, now }, userId) {
  const { challengeCount } = await db
    .selectFrom('signInChallenges')
    .select(db.fn.countAll().as('challengeCount'))
    .where('userId', '=', userId)
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow();
  return challengeCount;
}

/** Resolves to false if the challenge was already used or withdrawn. */
export async function consumeChallenge(db, challengeId) {
  const { numDeletedRows } = await db
    .deleteFrom('signInChallenges')
    .where('id', '=', challengeId)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export async function deleteUserChallenges(db, userId) {
  await db
    .deleteFrom('signInChallenges')
    .where('userId', '=', userId)
    .execute();
}

export async function deleteExpiredChallenges({ db, now }) {
  await db
    .deleteFrom('signInChallenges')
    .where('expiresAt', '<=', now)
    .execute();
}
