import { ROLE_LABELS } from '@kelpie/rules/users/userLabels';
import escapeHtml from 'escape-html';
import { recordAuditEvent } from '../audit/auditQueries.js';
import { clearFailures } from '../auth/lockoutQueries.js';
import { generateTemporaryPassword } from '../auth/passwords.js';
import { getBusiness } from '../business/businessQueries.js';
import { getUserDocument } from './userDocument.js';
import { assertEmailAvailable } from './userEmail.js';
import { insertUser } from './userQueries.js';

function buildInitialSignature(name, business) {
  return [
    'Kind regards,',
    `<b>${escapeHtml(name)}</b>`,
    escapeHtml([business.name, business.phone].filter(Boolean).join(' · ')),
  ]
    .filter(Boolean)
    .map(line => `<div>${line}</div>`)
    .join('');
}

/** Resolves to the new user, with the `temporaryPassword` that is given out only here. */
export async function createUser(context, fields) {
  const { db, now } = context;
  await assertEmailAvailable(context, fields.email);
  const { temporaryPassword, passwordColumns } =
    await generateTemporaryPassword(now);

  const { id } = await insertUser(db, {
    ...fields,
    ...passwordColumns,
    signatureHtml: buildInitialSignature(fields.name, await getBusiness(db)),
    createdAt: now,
  });
  // Attempts made before the account existed must not lock it.
  await clearFailures(db, fields.email);
  await recordAuditEvent(
    context,
    'account',
    `Added ${ROLE_LABELS[fields.role].toLowerCase()} ${fields.name} (${fields.email})`,
  );
  return { ...(await getUserDocument(context, id)), temporaryPassword };
}
