import DataLoader from 'dataloader';
import { sql } from 'kysely';
import { isAnyOfFew } from '../database/expressions.js';
import { precompileQuery } from '../database/precompileQuery.js';
import { errors } from '../errors.js';
import { getBearerToken, hashToken } from './tokens.js';

const selectSessions = precompileQuery((db, { tokenHashes, now }) =>
  db
    .selectFrom('sessionTokens')
    .innerJoin('sessions', 'sessions.id', 'sessionTokens.sessionId')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select([
      'accessTokenHash',
      'sessionId',
      'users.id',
      'users.name',
      'users.email',
      'users.role',
      'users.isContractor',
      'users.mustChangePassword',
    ])
    .where(isAnyOfFew('accessTokenHash', tokenHashes, 'text'))
    .where('accessExpiresAt', '>', now)
    .where('sessions.endedAt', 'is', null)
    .where('users.active', '=', sql.lit(true)),
);

async function findSessions({ db, clock }, tokenHashes) {
  const rows = await selectSessions(db, { tokenHashes, now: clock.now() });
  const sessionsByTokenHash = new Map(
    rows.map(({ accessTokenHash, sessionId, ...user }) => [
      accessTokenHash,
      { id: sessionId, user },
    ]),
  );
  return tokenHashes.map(tokenHash => sessionsByTokenHash.get(tokenHash));
}

/**
 * Returns `authenticateRequest(request)`, which resolves to the session,
 * `{ id, user }`. Requests that arrive in one turn of the event loop share a
 * query. Nothing is cached, so disabling a user or ending a session takes
 * effect on the next request.
 */
export function createAuthenticator(services) {
  const sessionLoader = new DataLoader(
    tokenHashes => findSessions(services, tokenHashes),
    { cache: false, batchScheduleFn: setImmediate },
  );

  return async request => {
    const accessToken = getBearerToken(request);
    const session =
      accessToken && (await sessionLoader.load(hashToken(accessToken)));
    if (!session) {
      throw errors.unauthenticated();
    }
    return session;
  };
}
