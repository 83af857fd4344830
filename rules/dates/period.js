import {
  addDays,
  getDayStart,
  getWeekStart,
  toLocalDate,
  toLocalTime,
} from './businessTime.js';
import { MINUTE_MS } from './duration.js';

// A period is `{ start, end }`: UTC ISO strings, with `end` excluded.

export function getDayPeriod(date, timeZone) {
  return {
    start: getDayStart(date, timeZone),
    end: getDayStart(addDays(date, 1), timeZone),
  };
}

/** Monday to Sunday of the week that holds `date`. */
export function getWeekPeriod(date, timeZone) {
  const weekStart = getWeekStart(date);
  return {
    start: getDayStart(weekStart, timeZone),
    end: getDayStart(addDays(weekStart, 7), timeZone),
  };
}

export function getDurationMs({ start, end }) {
  return Date.parse(end) - Date.parse(start);
}

export function countMinutes(period) {
  return Math.round(getDurationMs(period) / MINUTE_MS);
}

export function hasOverlap(period, otherPeriod) {
  return period.start < otherPeriod.end && otherPeriod.start < period.end;
}

/** A period as a form shows it: `{ date, startTime, endTime, endsNextDay }`. */
export function toLocalPeriod({ start, end }, timeZone) {
  const date = toLocalDate(start, timeZone);
  return {
    date,
    startTime: toLocalTime(start, timeZone),
    endTime: toLocalTime(end, timeZone),
    endsNextDay: toLocalDate(end, timeZone) !== date,
  };
}
