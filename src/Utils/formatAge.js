import {
  countDaysBetween,
  toLocalDate,
} from '@kelpie/rules/dates/businessTime';
import { HOUR_MS, MINUTE_MS } from '@kelpie/rules/dates/duration';
import moment from 'moment';

/** How long before `nowMs` an instant was: "Now", "4 min", "1 h", "Yesterday", "Mon" or "7 Jan". */
export function formatAge(instant, nowMs, timeZone) {
  const ageMs = nowMs - Date.parse(instant);
  if (ageMs < HOUR_MS) {
    return ageMs < MINUTE_MS ? 'Now' : `${Math.floor(ageMs / MINUTE_MS)} min`;
  }

  const date = toLocalDate(instant, timeZone);
  const today = toLocalDate(nowMs, timeZone);
  const dayCount = countDaysBetween(date, today);
  if (dayCount <= 1) {
    return dayCount === 0 ? `${Math.floor(ageMs / HOUR_MS)} h` : 'Yesterday';
  }

  const day = moment(date);
  if (dayCount < 7) {
    return day.format('ddd');
  }
  return day.format(day.isSame(today, 'year') ? 'D MMM' : 'D MMM YYYY');
}
