import { listWeekDates } from '../dates/businessTime.js';
import { MINUTE_MS } from '../dates/duration.js';
import {
  countMinutes,
  getDayPeriod,
  getDurationMs,
  hasOverlap,
} from '../dates/period.js';

function clipEntry(entry, period) {
  const start = entry.start > period.start ? entry.start : period.start;
  const end = entry.end < period.end ? entry.end : period.end;
  // Both bounds are rounded from the entry's start, so its parts sum to `entry.minutes`.
  const minutes =
    countMinutes({ start: entry.start, end }) -
    countMinutes({ start: entry.start, end: start });
  return { ...entry, start, end, minutes };
}

/** The part of each entry that falls in `period`, with its own `start`, `end` and `minutes`. */
export function clipEntries(entries, period) {
  return entries
    .filter(entry => hasOverlap(entry, period))
    .map(entry => clipEntry(entry, period))
    .filter(part => part.minutes > 0);
}

export function sumMinutes(rows, field = 'minutes') {
  return rows.reduce((total, row) => total + row[field], 0);
}

/** Another of `entries` that overlaps `entry` by a minute or more. A timer's odd seconds are no overlap. */
export function findOverlap(entry, entries) {
  return entries.find(
    other =>
      other.id !== entry.id &&
      getDurationMs(clipEntry(other, entry)) >= MINUTE_MS,
  );
}

export function getTotals(entries, period) {
  const parts = clipEntries(entries, period);
  return {
    billableMinutes: sumMinutes(parts.filter(part => part.billable)),
    nonBillableMinutes: sumMinutes(parts.filter(part => !part.billable)),
    totalMinutes: sumMinutes(parts),
    lateMinutes: sumMinutes(parts.filter(part => part.isLate)),
  };
}

/** The totals of each day in the week that holds `weekOf`, Monday first. */
export function listDayTotals(entries, weekOf, timeZone) {
  return listWeekDates(weekOf).map(date => {
    const { billableMinutes, nonBillableMinutes } = getTotals(
      entries,
      getDayPeriod(date, timeZone),
    );
    return { date, billableMinutes, nonBillableMinutes };
  });
}

export function needsApproval({ approval, lateMinutes }) {
  return approval === null || lateMinutes > 0;
}
