import { HOUR_MS, addDuration } from '@kelpie/rules/dates/duration';
import { recordAuditEvent } from '../audit/auditQueries.js';
import { errors } from '../errors.js';
import {
  endSession,
  findRefreshToken,
  insertSession,
  insertTokens,
  markTokenExchanged,
} from './sessionQueries.js';
import { generateToken, hashToken } from './tokens.js';

const ACCESS_TOKEN_LIFETIME_MS = HOUR_MS;

async function issueTokens({ db, now }, sessionId, predecessorId) {
  const accessToken = generateToken();
  const refreshToken = generateToken();

  await insertTokens(db, {
    sessionId,
    predecessorId,
    accessTokenHash: hashToken(accessToken),
    refreshTokenHash: hashToken(refreshToken),
    accessExpiresAt: addDuration(now, ACCESS_TOKEN_LIFETIME_MS),
  });
  return { accessToken, refreshToken };
}

export async function startSession(context, userId, deviceName) {
  const session = await insertSession(context, { userId, deviceName });
  return issueTokens(context, session.id, null);
}

// The token last exchanged stays valid, as its response may have been lost.
function isSuperseded({ id, predecessorId, currentTokenId }) {
  return currentTokenId !== id && currentTokenId !== predecessorId;
}

async function exchangeRefreshToken(context, refreshToken) {
  const token = await findRefreshToken(context, hashToken(refreshToken));
  if (!token) {
    return null;
  }
  if (isSuperseded(token)) {
    await endSession(context, token);
    await recordAuditEvent(
      context,
      'sign_in',
      `Signed out one of ${token.userName}’s devices, because its sign-in may have been copied`,
    );
    return null;
  }

  await markTokenExchanged(context, token);
  return issueTokens(context, token.sessionId, token.id);
}

export async function refreshSession(context, refreshToken) {
  const tokens = await context.db
    .transaction()
    .execute(db => exchangeRefreshToken({ ...context, db }, refreshToken));

  // Thrown after the commit, because a rollback would revive an ended session.
  if (!tokens) {
    throw errors.unauthenticated();
  }
  return tokens;
}
