import { HOUR_MS, addDuration } from '@kelpie/rules/duration';
import { generateToken, hashToken } from './tokens.js';

const ACCESS_TOKEN_LIFETIME_MS = HOUR_MS;

async function issueTokens({ db, now }, sessionId) {
  const accessToken = generateToken();
  const refreshToken = generateToken();

  await db
    .insertInto('sessionTokens')
    .values({
      sessionId,
      accessTokenHash: hashToken(accessToken),
      refreshTokenHash: hashToken(refreshToken),
      accessExpiresAt: addDuration(now, ACCESS_TOKEN_LIFETIME_MS),
    })
    .execute();
  return { accessToken, refreshToken };
}

export async function startSession(context, userId) {
  const session = await context.db
    .insertInto('sessions')
    .values({ userId, createdAt: context.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return issueTokens(context, session.id);
}
