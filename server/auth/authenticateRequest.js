import { errors } from '../errors.js';
import { getBearerToken, hashToken } from './tokens.js';

/**
 * Resolves to the request's session, `{ id, user }`. Nothing is cached, so
 * disabling a user or ending a session takes effect on the next request.
 */
export async function authenticateRequest({ db, clock }, request) {
  const accessToken = getBearerToken(request);
  const row =
    accessToken &&
    (await db
      .selectFrom('sessionTokens')
      .innerJoin('sessions', 'sessions.id', 'sessionTokens.sessionId')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select([
        'sessionId',
        'users.id',
        'users.name',
        'users.email',
        'users.role',
        'users.isContractor',
        'users.mustChangePassword',
      ])
      .where('accessTokenHash', '=', hashToken(accessToken))
      .where('accessExpiresAt', '>', clock.now())
      .where('sessions.endedAt', 'is', null)
      .where('users.active', '=', true)
      .executeTakeFirst());

  if (!row) {
    throw errors.unauthenticated();
  }
  const { sessionId, ...user } = row;
  return { id: sessionId, user };
}
