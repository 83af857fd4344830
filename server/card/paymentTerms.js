import { HOUR_MS, MINUTE_MS, addDuration } from '@kelpie/rules/dates/duration';

export const CURRENCY = 'AUD';

// Processors allow a day at most, by their own clock.
const PAGE_LIFETIME_MS = 23 * HOUR_MS;
const PAGE_CREATION_TIMEOUT_MS = 2 * MINUTE_MS;

export function getExpiresAt(payment) {
  return addDuration(payment.createdAt, PAGE_LIFETIME_MS);
}

/** The `failureReason` of a pending payment that has timed out at `now`, or null. */
export function getTimeoutReason(payment, now) {
  if (payment.processorRef) {
    return now >= getExpiresAt(payment) ? 'expired' : null;
  }
  const deadline = addDuration(payment.createdAt, PAGE_CREATION_TIMEOUT_MS);
  return now >= deadline ? 'not_opened' : null;
}
