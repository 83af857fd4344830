import {
  countDaysBetween,
  toLocalDate,
} from '@kelpie/rules/dates/businessTime';
import moment from 'moment';
import momentTimezone from 'moment-timezone';

const NO_BREAK_SPACE = '\u00a0';
const RELATIVE_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export function getToday(timeZone) {
  return toLocalDate(Date.now(), timeZone);
}

/** "8:02 am" */
export function formatTime(instant, timeZone) {
  return momentTimezone.tz(instant, timeZone).format('h:mm a');
}

/** A 'YYYY-MM-DD' date as "Today", "Thu 7 Jan" or, in another year, "7 Jan 2026". */
export function formatDay(date, timeZone) {
  const today = getToday(timeZone);
  const day = moment(date);
  return (
    RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ??
    day.format(day.isSame(today, 'year') ? 'ddd D MMM' : 'D MMM YYYY')
  );
}

/** "Today, 8:02 am" */
export function formatDayAndTime(instant, timeZone) {
  const day = formatDay(toLocalDate(instant, timeZone), timeZone);
  return `${day}, ${formatTime(instant, timeZone)}`;
}

/** The time alone for an instant today, and the day too for any other. */
export function formatTimestamp(instant, timeZone) {
  const isToday = toLocalDate(instant, timeZone) === getToday(timeZone);
  const format = isToday ? formatTime : formatDayAndTime;
  // A timestamp often ends a line, where "pm" would wrap alone.
  return format(instant, timeZone).replace(/ (?=[ap]m$)/, NO_BREAK_SPACE);
}
