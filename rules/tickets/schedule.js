import { z } from 'zod';
import { dateSchema, idSchema, instantSchema } from '../fields.js';

// A query string decodes an offset's unescaped "+" as a space.
const boundSchema = z
  .string()
  .overwrite(bound => bound.replace(/ (?=\d\d:\d\d$)/, '+'))
  .pipe(
    z.union(
      [dateSchema, instantSchema],
      'from and to must each be a date or an ISO 8601 time, between 2000 and 2099',
    ),
  );

export const scheduleQuerySchema = z.object({
  from: boundSchema,
  to: boundSchema,
  userId: idSchema.optional(),
});

/** Whether a booked visit, whose end is optional, starts in `period` or runs into it. */
export function isVisitInPeriod({ scheduledStart, scheduledEnd }, period) {
  return (
    scheduledStart < period.end &&
    (scheduledEnd
      ? scheduledEnd > period.start
      : scheduledStart >= period.start)
  );
}
