import { z } from 'zod';
import {
  addDays,
  toInstant,
  toLocalDate,
  toLocalTime,
} from '../dates/businessTime.js';
import { MINUTE_MS } from '../dates/duration.js';
import { dateSchema } from '../fields.js';
import { getPeriodError } from './timeEntry.js';
import { descriptionSchema } from './timeSchemas.js';

const SKIPPED_TIME_MESSAGE = 'Daylight saving skips this time. Choose another';

export function roundDownInstant(instant, stepMs) {
  return new Date(
    Math.floor(Date.parse(instant) / stepMs) * stepMs,
  ).toISOString();
}

/**
 * The instants of a local period. A local time has no seconds, and occurs twice
 * when daylight saving ends, so one that is unchanged is taken from `original`.
 */
export function toPeriod(localPeriod, timeZone, original) {
  const { date, startTime, endTime, endsNextDay } = localPeriod;
  const endDate = addDays(date, endsNextDay ? 1 : 0);

  const isShownAs = (instant, localDate, localTime) =>
    toLocalDate(instant, timeZone) === localDate &&
    toLocalTime(instant, timeZone) === localTime;
  const isStartUnchanged = isShownAs(original.start, date, startTime);
  const isEndUnchanged = isShownAs(original.end, endDate, endTime);

  if (isStartUnchanged && isEndUnchanged) {
    return { start: original.start, end: original.end };
  }
  return {
    start: isStartUnchanged
      ? roundDownInstant(original.start, MINUTE_MS)
      : toInstant(date, startTime, timeZone),
    end: isEndUnchanged
      ? roundDownInstant(original.end, MINUTE_MS)
      : toInstant(endDate, endTime, timeZone),
  };
}

function findPeriodIssue(localPeriod, period, timeZone) {
  if (toLocalTime(period.start, timeZone) !== localPeriod.startTime) {
    return { path: ['startTime'], message: SKIPPED_TIME_MESSAGE };
  }
  if (toLocalTime(period.end, timeZone) !== localPeriod.endTime) {
    return { path: ['endTime'], message: SKIPPED_TIME_MESSAGE };
  }
  const message = getPeriodError(period);
  return message && { path: ['endTime'], message };
}

/** Parses the form that opened on the period `original` to `{ start, end, billable, description }`. */
export function createTimeEntryFormSchema(timeZone, original) {
  return z
    .object({
      date: dateSchema,
      startTime: z.iso.time('Choose the time that you started'),
      endTime: z.iso.time('Choose the time that you finished'),
      endsNextDay: z.boolean(),
      billable: z.boolean(),
      description: descriptionSchema,
    })
    .transform(({ billable, description, ...localPeriod }, context) => {
      const period = toPeriod(localPeriod, timeZone, original);
      const issue = findPeriodIssue(localPeriod, period, timeZone);
      if (issue) {
        context.addIssue({ code: 'custom', ...issue });
      }
      return { ...period, billable, description };
    });
}
