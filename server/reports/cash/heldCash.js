import { formatCents } from '@kelpie/rules/billing/money';
import { RuleError } from '@kelpie/rules/RuleError';
import { recordAuditEvent } from '../../audit/auditQueries.js';
import { errors } from '../../errors.js';
import {
  addCashEntry,
  findCashEntry,
  findHandInAfter,
  lockCashEntries,
} from './cashQueries.js';

/** Adds the signed `amountCents` to the balance of whoever took `payment`, if it was cash. */
export async function changeHeldCash(context, payment, { kind, amountCents }) {
  if (payment.method === 'cash') {
    await addCashEntry(context, {
      userId: payment.recordedBy,
      paymentId: payment.id,
      kind,
      amountCents,
    });
  }
}

/** `amountCents` may exceed the balance, because a payment can still be in a phone's outbox. */
export async function recordHandIn(context, holder, input) {
  const { db } = context;
  await lockCashEntries(db, holder.id);

  const unseenHandIn = await findHandInAfter(db, holder.id, input.lastEntryId);
  if (unseenHandIn) {
    throw new RuleError(
      'already_handed_in',
      `${formatCents(-unseenHandIn.amountCents)} has just been recorded as handed in. Check what ${holder.name} still holds`,
      409,
    );
  }
  return addCashEntry(context, {
    userId: holder.id,
    kind: 'hand_in',
    amountCents: -input.amountCents,
  });
}

export async function undoHandIn(context, holder, entryId) {
  const { db } = context;
  await lockCashEntries(db, holder.id);

  const handIn = await findCashEntry(db, holder.id, entryId);
  if (handIn?.kind !== 'hand_in') {
    throw errors.notFound('hand-in');
  }
  if (handIn.isUndone) {
    throw new RuleError(
      'already_undone',
      'This hand-in has already been undone',
      409,
    );
  }
  await recordAuditEvent(
    context,
    'money',
    `Undid a cash hand-in of ${formatCents(-handIn.amountCents)} by ${holder.name}`,
  );
  return addCashEntry(context, {
    userId: holder.id,
    kind: 'undone_hand_in',
    amountCents: -handIn.amountCents,
    undoneEntryId: handIn.id,
  });
}
