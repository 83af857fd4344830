import { recordAuditEvent } from '../audit/auditQueries.js';
import { resetPassword } from '../auth/credentials.js';
import { createUser } from './createUser.js';
import { findAccount, updateUser } from './userQueries.js';

/**
 * Creates an admin or, if `email` has an account, makes it an active, unlocked
 * admin again. Resolves to `{ temporaryPassword, wasCreated }`.
 */
export async function ensureAdmin(context, { email, name }) {
  const account = await findAccount(context.db, email);
  if (!account) {
    const { temporaryPassword } = await createUser(context, {
      email,
      name,
      role: 'admin',
    });
    return { temporaryPassword, wasCreated: true };
  }

  const temporaryPassword = await resetPassword(context, account);
  await updateUser(context.db, account.id, {
    name,
    role: 'admin',
    active: true,
  });
  await recordAuditEvent(
    context,
    'account',
    `Restored ${name} as an admin with the server command`,
  );
  return { temporaryPassword, wasCreated: false };
}
