import { HOUR_MS } from '../dates/duration.js';
import { countMinutes, getDurationMs } from '../dates/period.js';
import { isAdmin } from '../permissions.js';
import { RuleError } from '../RuleError.js';

const MAX_ENTRY_HOURS = 16;
export const MAX_ENTRY_MS = MAX_ENTRY_HOURS * HOUR_MS;

/** Why `{ start, end }` can't be a time entry, or null if it can. */
export function getPeriodError(period) {
  const durationMs = getDurationMs(period);
  if (durationMs <= 0) {
    return 'End time must be after the start time';
  }
  if (durationMs > MAX_ENTRY_MS) {
    return `An entry can’t be longer than ${MAX_ENTRY_HOURS} hours`;
  }
  return countMinutes(period) === 0
    ? 'An entry must be at least 1 minute long'
    : null;
}

/** Whether `user` may see and correct the time of the user `userId`. */
export function canManageTime(user, userId) {
  return isAdmin(user) || user.id === userId;
}

/** The RuleError that stops `user` from correcting or removing `entry`, or null. */
export function getCorrectionError(user, entry) {
  if (!canManageTime(user, entry.userId)) {
    return new RuleError(
      'forbidden',
      'Only the person who logged this time, or an admin, can change it',
      403,
    );
  }
  if (entry.invoiceId) {
    return new RuleError(
      'time_entry_invoiced',
      'This time is on an invoice, so it can’t be changed',
      409,
    );
  }
  if (entry.isApproved) {
    return new RuleError(
      'time_entry_approved',
      'This time is approved for payroll. An admin can reopen the week',
      409,
    );
  }
  return null;
}

export function assertCorrectable(user, entry) {
  const error = getCorrectionError(user, entry);
  if (error) {
    throw error;
  }
}

export function assertValidEntry(entry) {
  const periodError = getPeriodError(entry);
  if (periodError) {
    throw new RuleError('invalid_period', periodError);
  }
  if (entry.billable && !entry.ticketId) {
    throw new RuleError(
      'billable_without_ticket',
      'Only time on a ticket can be billable',
    );
  }
}
