import { toLocalDate } from '../dates/businessTime.js';

/** An invoice gets one reminder a day. A failed one doesn't count. */
export function isTodaysReminder({ createdAt, sendState }, today, timeZone) {
  return sendState !== 'failed' && toLocalDate(createdAt, timeZone) === today;
}
