import {
  addDays,
  toInstant,
  toLocalDate,
} from '@kelpie/rules/dates/businessTime';
import { HOUR_MS, MINUTE_MS, addDuration } from '@kelpie/rules/dates/duration';
import { SAMPLE_BUSINESS } from './business.js';

const { timeZone } = SAMPLE_BUSINESS;
const WEEKEND_DAYS = [0, 6];

/** The instant that all sample data is relative to. */
export const SEED_TIME = new Date().toISOString();

function addWorkdays(startDate, workdayCount) {
  let date = startDate;
  let remainingCount = Math.abs(workdayCount);
  while (remainingCount > 0) {
    date = addDays(date, Math.sign(workdayCount));
    if (!WEEKEND_DAYS.includes(new Date(date).getUTCDay())) {
      remainingCount -= 1;
    }
  }
  return date;
}

/** The instant of the 'HH:mm' `time`, `offset` workdays from today. */
export function getWorkdayTime(offset, time) {
  const today = toLocalDate(SEED_TIME, timeZone);
  return toInstant(addWorkdays(today, offset), time, timeZone);
}

export function getMinutesAgo(minuteCount) {
  return addDuration(SEED_TIME, -minuteCount * MINUTE_MS);
}

/** The start of the hour that is `offset` hours from the current one. */
export function getWholeHour(offset) {
  const hourIndex = Math.floor(Date.parse(SEED_TIME) / HOUR_MS) + offset;
  return new Date(hourIndex * HOUR_MS).toISOString();
}
