import moment from 'moment-timezone';

const DATE_FORMAT = 'YYYY-MM-DD';
const TIME_FORMAT = 'HH:mm';

/** The 'YYYY-MM-DD' date of `instant` in `timeZone`. */
export function toLocalDate(instant, timeZone) {
  return moment.tz(instant, timeZone).format(DATE_FORMAT);
}

/** The 'HH:mm' time of `instant` in `timeZone`. */
export function toLocalTime(instant, timeZone) {
  return moment.tz(instant, timeZone).format(TIME_FORMAT);
}

export function toInstant(date, time, timeZone) {
  return moment.tz(`${date}T${time}`, timeZone).toISOString();
}

export function getDayStart(date, timeZone) {
  return toInstant(date, '00:00', timeZone);
}

export function addDays(date, dayCount) {
  return moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);
}

export function countDaysBetween(fromDate, toDate) {
  return moment.utc(toDate).diff(moment.utc(fromDate), 'days');
}

/** The Monday of the week that holds `date`. */
export function getWeekStart(date) {
  return moment.utc(date).startOf('isoWeek').format(DATE_FORMAT);
}

export function listWeekDates(date) {
  const weekStart = getWeekStart(date);
  return Array.from({ length: 7 }, (_, index) => addDays(weekStart, index));
}

/** "4 – 10 January 2027" or, across two months, "29 Mar – 4 Apr 2027". */
export function formatWeek(weekStart) {
  const monday = moment.utc(weekStart);
  const sunday = moment.utc(addDays(weekStart, 6));
  return monday.isSame(sunday, 'month')
    ? `${monday.format('D')} – ${sunday.format('D MMMM YYYY')}`
    : `${monday.format('D MMM')} – ${sunday.format('D MMM YYYY')}`;
}
