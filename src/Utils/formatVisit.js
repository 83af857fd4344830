import { toLocalDate } from '@kelpie/rules/dates/businessTime';
import { formatDayAndTime, formatTime } from './formatDate';

/** "Today, 8:30 am – 10:30 am" */
export function formatVisit({ scheduledStart, scheduledEnd }, timeZone) {
  const start = formatDayAndTime(scheduledStart, timeZone);
  if (!scheduledEnd) {
    return start;
  }
  const isSameDay =
    toLocalDate(scheduledStart, timeZone) ===
    toLocalDate(scheduledEnd, timeZone);
  const formatEnd = isSameDay ? formatTime : formatDayAndTime;
  return `${start} – ${formatEnd(scheduledEnd, timeZone)}`;
}
