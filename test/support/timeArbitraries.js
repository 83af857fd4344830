import { DAY_MS, SECOND_MS, addDuration } from '@kelpie/rules/dates/duration';
import { countMinutes } from '@kelpie/rules/dates/period';
import { MAX_ENTRY_MS } from '@kelpie/rules/time/timeEntry';
import { fc } from './property.js';

// Each is the Friday before a daylight saving change or a new year's first Monday.
const BASE_INSTANTS = [
  '2027-01-01T00:00:00Z',
  '2027-04-02T00:00:00Z',
  '2027-10-01T00:00:00Z',
];

export const timeZoneArbitrary = fc.constantFrom(
  'Australia/Sydney',
  'Australia/Adelaide',
  'Australia/Perth',
  'Australia/Lord_Howe',
);

/** A valid entry, to the millisecond, near a week's end or a clock change. */
export const entryArbitrary = fc
  .record({
    base: fc.constantFrom(...BASE_INSTANTS),
    offsetMs: fc.nat(4 * DAY_MS),
    durationMs: fc.integer({ min: 30 * SECOND_MS, max: MAX_ENTRY_MS }),
    billable: fc.boolean(),
  })
  .map(({ base, offsetMs, durationMs, billable }) => {
    const start = addDuration(base, offsetMs);
    const period = { start, end: addDuration(start, durationMs) };
    return { ...period, minutes: countMinutes(period), billable };
  });
