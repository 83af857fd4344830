import { DAY_MS, addDuration } from '@kelpie/rules/dates/duration';

const IDLE_TIMEOUT_MS = 30 * DAY_MS;

function getIdleCutoff(now) {
  return addDuration(now, -IDLE_TIMEOUT_MS);
}

function selectLiveSessions({ db, now }) {
  return db
    .selectFrom('sessions')
    .where('endedAt', 'is', null)
    .where('lastUsedAt', '>', getIdleCutoff(now));
}

export function insertSession({ db, now }, values) {
  return db
    .insertInto('sessions')
    .values({ ...values, createdAt: now, lastUsedAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
}

export async function insertTokens(db, values) {
  await db.insertInto('sessionTokens').values(values).execute();
}

/** Finds a refresh token of an active user's live session, and locks that session. */
export function findRefreshToken(context, refreshTokenHash) {
  return selectLiveSessions(context)
    .innerJoin('sessionTokens', 'sessionTokens.sessionId', 'sessions.id')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select([
      'sessionTokens.id',
      'predecessorId',
      'sessionId',
      'currentTokenId',
      'userId',
      'users.name as userName',
    ])
    .where('refreshTokenHash', '=', refreshTokenHash)
    .where('users.active', '=', true)
    .forNoKeyUpdate('sessions')
    .executeTakeFirst();
}

export async function markTokenExchanged({ db, now }, token) {
  await db
    .updateTable('sessions')
    .set({ currentTokenId: token.id, lastUsedAt: now })
    .where('id', '=', token.sessionId)
    .execute();
}

export function listSessions(context, userId) {
  return selectLiveSessions(context)
    .select(['id', 'deviceName', 'createdAt', 'lastUsedAt'])
    .where('userId', '=', userId)
    .orderBy('lastUsedAt', 'desc')
    .execute();
}

function buildEndSessionsQuery({ db, now }, userId) {
  return db
    .updateTable('sessions')
    .set({ endedAt: now })
    .where('userId', '=', userId)
    .where('endedAt', 'is', null);
}

/** Resolves to the session that ended, or to undefined if `userId` has no such session. */
export function endSession(context, { userId, sessionId }) {
  return buildEndSessionsQuery(context, userId)
    .where('id', '=', sessionId)
    .returning(['id', 'deviceName'])
    .executeTakeFirst();
}

export async function endUserSessions(context, userId, keptSessionId = null) {
  await buildEndSessionsQuery(context, userId)
    .where('id', 'is distinct from', keptSessionId)
    .execute();
}

export async function deleteExpiredSessions({ db, now }) {
  await db
    .deleteFrom('sessions')
    .where(expression =>
      expression('endedAt', 'is not', null).or(
        'lastUsedAt',
        '<=',
        getIdleCutoff(now),
      ),
    )
    .execute();
}

/** Superseded tokens are kept for the idle timeout, so that their reuse is detected. */
export async function deleteSupersededTokens({ db, now }) {
  await db
    .deleteFrom('sessionTokens')
    .using('sessions')
    .whereRef('sessions.id', '=', 'sessionTokens.sessionId')
    .whereRef('currentTokenId', '<>', 'sessionTokens.id')
    .whereRef('currentTokenId', 'is distinct from', 'predecessorId')
    .where('accessExpiresAt', '<', getIdleCutoff(now))
    .execute();
}
