import { getChangedFields } from '@kelpie/rules/getChangedFields';
import { canSeeTicket } from '@kelpie/rules/permissions';
import {
  assertCorrectable,
  assertValidEntry,
  canManageTime,
} from '@kelpie/rules/time/timeEntry';
import { errors } from '../errors.js';
import { findCoveringInvoiceId } from '../quotes/quoteQueries.js';
import { getTicketForQueuedWork } from '../tickets/ticketAccess.js';
import { findTicket } from '../tickets/ticketQueries.js';
import { isEntryApproved } from './approvalQueries.js';
import { insertCorrection } from './correctionQueries.js';
import {
  deleteTimeEntry,
  findEntryTicketId,
  insertTimeEntry,
  lockTimeEntry,
  updateTimeEntry,
} from './timeEntryQueries.js';

export async function createTimeEntry({ db, user, now }, ticketId, values) {
  const entry = {
    billable: ticketId !== null,
    description: '',
    ...values,
    ticketId,
    userId: user.id,
    createdAt: now,
    updatedAt: now,
  };
  assertValidEntry(entry);
  const invoiceId = entry.billable
    ? await findCoveringInvoiceId(db, ticketId, entry.start)
    : null;
  return insertTimeEntry(db, { ...entry, invoiceId });
}

/** Locks a ticket and one of its entries. A user who has lost access reaches only their own. */
export async function getTicketEntry(context, ticketId, entryId) {
  const ticket = await getTicketForQueuedWork(context, ticketId);
  if ((await findEntryTicketId(context.db, entryId)) !== ticketId) {
    throw errors.notFound('time entry');
  }
  return canSeeTicket(context.user, ticket)
    ? lockTimeEntry(context.db, entryId)
    : getTimesheetEntry(context, entryId);
}

/** Locks an entry of a timesheet that the user may see, even if its ticket is hidden. */
export async function getTimesheetEntry({ db, user }, entryId) {
  const ticketId = await findEntryTicketId(db, entryId);
  if (ticketId) {
    // Every writer locks a ticket before its records, which prevents deadlocks.
    await findTicket(db, ticketId);
  }
  const entry = await lockTimeEntry(db, entryId);
  if (!entry || !canManageTime(user, entry.userId)) {
    throw errors.notFound('time entry');
  }
  return entry;
}

async function assertUnlocked({ db, user }, entry) {
  const isApproved = await isEntryApproved(db, entry.id);
  assertCorrectable(user, { ...entry, isApproved });
}

export async function correctTimeEntry(context, entry, changes) {
  await assertUnlocked(context, entry);
  assertValidEntry({ ...entry, ...changes });
  if (Object.keys(getChangedFields(entry, changes)).length === 0) {
    return entry;
  }

  await insertCorrection(context, entry, { isRemoval: false });
  return updateTimeEntry(context.db, entry.id, {
    ...changes,
    updatedAt: context.now,
  });
}

export async function removeTimeEntry(context, entry) {
  await assertUnlocked(context, entry);
  await insertCorrection(context, entry, { isRemoval: true });
  await deleteTimeEntry(context.db, entry.id);
  return { ...entry, updatedAt: context.now };
}
