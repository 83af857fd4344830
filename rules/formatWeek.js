import moment from 'moment-timezone';
import { addDays } from './businessTime.js';

/** "4 – 10 January 2027" or, across two months, "29 Mar – 4 Apr 2027". */
export function formatWeek(weekStart) {
  const monday = moment.utc(weekStart);
  const sunday = moment.utc(addDays(weekStart, 6));
  return monday.isSame(sunday, 'month')
    ? `${monday.format('D')} – ${sunday.format('D MMMM YYYY')}`
    : `${monday.format('D MMM')} – ${sunday.format('D MMM YYYY')}`;
}
