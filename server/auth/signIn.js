import { getDeviceLabel } from '@kelpie/rules/users/userLabels';
import { recordAuditEvent } from '../audit/auditQueries.js';
import { getUserDocument } from '../users/userDocument.js';
import { findAccount } from '../users/userQueries.js';
import { authErrors } from './authErrors.js';
import { consumeChallenge, findChallenge } from './challengeQueries.js';
import { isCorrectCode, startChallenge } from './challenges.js';
import { runPasswordAttempt } from './credentials.js';
import { runLimitedAttempt } from './lockout.js';
import { clearFailures } from './lockoutQueries.js';
import { startSession } from './sessions.js';

/** The first factor. Resolves to `{ challengeId }`. */
export function startSignIn(context, credentials) {
  const attempt = { ...credentials, error: authErrors.credentialsIncorrect() };

  return runPasswordAttempt(
    context,
    attempt,
    async (transactionContext, account) => {
      const expiresAt = account.temporaryPasswordExpiresAt;
      if (expiresAt && expiresAt <= context.now) {
        throw authErrors.temporaryPasswordExpired();
      }
      return {
        challengeId: await startChallenge(transactionContext, account.id),
      };
    },
  );
}

async function signInUser(context, account, deviceName) {
  const user = await getUserDocument(context, account.id);
  await clearFailures(context.db, user.email);
  await recordAuditEvent(
    { ...context, user },
    'sign_in',
    `Signed in on ${getDeviceLabel({ deviceName })}`,
  );
  return { ...(await startSession(context, user.id, deviceName)), user };
}

/** The second factor. Resolves to `{ accessToken, refreshToken, user }`. */
export async function completeSignIn(
  context,
  { challengeId, code, deviceName },
) {
  const challenge = await findChallenge(context, challengeId);
  if (!challenge) {
    throw authErrors.codeExpired();
  }
  const account = await findAccount(context.db, challenge.email);
  const attempt = {
    email: challenge.email,
    account,
    factorName: 'code',
    isCorrect: isCorrectCode(context.settings, challenge, code),
    error: authErrors.codeIncorrect(),
  };

  return runLimitedAttempt(context, attempt, async transactionContext => {
    if (!(await consumeChallenge(transactionContext.db, challenge.id))) {
      throw authErrors.codeExpired();
    }
    return signInUser(transactionContext, account, deviceName);
  });
}
