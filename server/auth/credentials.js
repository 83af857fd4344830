import { recordAuditEvent } from '../audit/auditQueries.js';
import { getBusiness } from '../business/businessQueries.js';
import { findAccount, updateUser } from '../users/userQueries.js';
import { authErrors } from './authErrors.js';
import { deleteUserChallenges } from './challengeQueries.js';
import { runLimitedAttempt } from './lockout.js';
import { acquireCredentialsLock, clearFailures } from './lockoutQueries.js';
import {
  generateTemporaryPassword,
  hashPassword,
  isGuessablePassword,
  verifyPassword,
} from './passwords.js';
import { endUserSessions } from './sessionQueries.js';

/** Checks `password` under the lockout, then runs `onCorrect(context, account)` or throws `error`. */
export async function runPasswordAttempt(
  context,
  { email, password, error },
  onCorrect,
) {
  // Verifying is slow, so it precedes the transaction and holds no connection.
  const account = await findAccount(context.db, email);
  const isCorrect = (await verifyPassword(account, password)) && account.active;
  const attempt = { email, account, factorName: 'password', isCorrect, error };

  return runLimitedAttempt(context, attempt, async transactionContext => {
    const latestAccount = await findAccount(transactionContext.db, email);
    if (
      !latestAccount?.active ||
      latestAccount.passwordHash !== account.passwordHash
    ) {
      throw error;
    }
    return onCorrect(transactionContext, latestAccount);
  });
}

/** Ends the sessions of `user`, apart from `keptSessionId`, and withdraws their emailed codes. */
export async function revokeAccess(context, user, keptSessionId) {
  await acquireCredentialsLock(context.db, user.email);
  await deleteUserChallenges(context.db, user.id);
  await endUserSessions(context, user.id, keptSessionId);
}

/** The words that someone who knows `user` would try first. */
async function listKnownNames(db, user) {
  const business = await getBusiness(db);
  return ['Kelpie', business.name, user.name, user.email];
}

/** Changes the password of the user of `session`, and signs their other devices out. */
export async function changePassword(
  context,
  session,
  { currentPassword, newPassword },
) {
  if (
    isGuessablePassword(
      newPassword,
      await listKnownNames(context.db, session.user),
    )
  ) {
    throw authErrors.commonPassword();
  }
  const passwordHash = await hashPassword(newPassword);
  const attempt = {
    email: session.user.email,
    password: currentPassword,
    error: authErrors.currentPasswordIncorrect(),
  };

  await runPasswordAttempt(
    context,
    attempt,
    async (transactionContext, account) => {
      await revokeAccess(transactionContext, account, session.id);
      await updateUser(transactionContext.db, account.id, {
        passwordHash,
        mustChangePassword: false,
        temporaryPasswordExpiresAt: null,
      });
      await recordAuditEvent(
        transactionContext,
        'account',
        'Changed their password',
      );
    },
  );
}

/** Signs `user` out everywhere, lifts their lockout, and resolves to a new temporary password. */
export async function resetPassword(context, user) {
  const { temporaryPassword, passwordColumns } =
    await generateTemporaryPassword(context.now);

  await revokeAccess(context, user);
  await clearFailures(context.db, user.email);
  await updateUser(context.db, user.id, passwordColumns);
  await recordAuditEvent(context, 'account', `Reset ${user.name}’s password`);
  return temporaryPassword;
}
