import { getChangedFields } from '@kelpie/rules/getChangedFields';
import { hasVisibleText } from '@kelpie/rules/mail/richText';
import { isAdmin } from '@kelpie/rules/permissions';
import { RuleError } from '@kelpie/rules/RuleError';
import { ROLE_LABELS } from '@kelpie/rules/users/userLabels';
import { recordAuditEvent } from '../audit/auditQueries.js';
import { deleteUserChallenges } from '../auth/challengeQueries.js';
import { revokeAccess } from '../auth/credentials.js';
import { acquireTransactionLock } from '../database/expressions.js';
import { errors } from '../errors.js';
import { sanitizeRichText } from '../mail/sanitizeRichText.js';
import { getManagedUser } from './userAccess.js';
import { assertEmailAvailable } from './userEmail.js';
import { listActiveAdminIds, updateUser } from './userQueries.js';

const SELF_EDITABLE_FIELDS = ['signatureHtml'];

const CHANGE_SUMMARIES = {
  name: (user, name) => `Renamed ${user.name} to ${name}`,
  email: (user, email) =>
    `Changed ${user.name}’s email from ${user.email} to ${email}`,
  role: (user, role) => `Changed ${user.name}’s role to ${ROLE_LABELS[role]}`,
  isContractor: (user, isContractor) =>
    `Marked ${user.name} as ${isContractor ? 'a contractor' : 'staff'}`,
  signatureHtml: user => `Changed ${user.name}’s signature`,
  active: (user, active) => `${active ? 'Enabled' : 'Disabled'} ${user.name}`,
};

function assertFieldsEditable(editor, edit) {
  const needsAdmin = Object.keys(edit).some(
    field => !SELF_EDITABLE_FIELDS.includes(field),
  );
  if (needsAdmin && !isAdmin(editor)) {
    throw errors.forbidden();
  }
}

function cleanSignature(html) {
  const safeHtml = sanitizeRichText(html);
  return hasVisibleText(safeHtml) ? safeHtml : '';
}

function getChanges(user, edit) {
  const values = edit.signatureHtml
    ? { ...edit, signatureHtml: cleanSignature(edit.signatureHtml) }
    : edit;
  return getChangedFields(user, values);
}

function isActiveAdmin(user) {
  return user.active && isAdmin(user);
}

async function assertAnotherAdminRemains(db, user) {
  const adminIds = await listActiveAdminIds(db);
  if (adminIds.every(adminId => adminId === user.id)) {
    throw new RuleError(
      'last_admin',
      `${user.name} is the only admin. Make someone else an admin first`,
      409,
    );
  }
}

export async function editUser(context, userId, edit) {
  const { db } = context;
  assertFieldsEditable(context.user, edit);

  // Edits are serialised, or two admins could disable each other at once.
  await acquireTransactionLock(db, 'user-edits');
  const user = await getManagedUser(context, userId);
  const changes = getChanges(user, edit);
  if (Object.keys(changes).length === 0) {
    return;
  }

  if (isActiveAdmin(user) && !isActiveAdmin({ ...user, ...changes })) {
    await assertAnotherAdminRemains(db, user);
  }
  if (changes.active === false) {
    await revokeAccess(context, user);
  }
  if (changes.email) {
    await assertEmailAvailable(context, changes.email);
    await deleteUserChallenges(db, userId);
  }

  await updateUser(db, userId, changes);
  for (const [field, value] of Object.entries(changes)) {
    await recordAuditEvent(
      context,
      'account',
      CHANGE_SUMMARIES[field](user, value),
    );
  }
}
