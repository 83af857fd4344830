import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { addDays, toLocalDate } from '@kelpie/rules/dates/businessTime';
import { getWeekPeriod } from '@kelpie/rules/dates/period';
import {
  findOverlap,
  getTotals,
  listDayTotals,
  sumMinutes,
} from '@kelpie/rules/time/timesheet';
import { fc } from '../support/property.js';
import {
  entryArbitrary,
  timeZoneArbitrary,
} from '../support/timeArbitraries.js';

function buildEntry(id, startTime, endTime) {
  return {
    id,
    start: `2027-01-05T${startTime}.000Z`,
    end: `2027-01-05T${endTime}.000Z`,
    billable: true,
  };
}

describe('listDayTotals', () => {
  test('counts a minute that spans midnight once', () => {
    const entry = buildEntry('entry', '12:59:30', '13:00:30');
    const days = listDayTotals([entry], '2027-01-04', 'Australia/Sydney');
    assert.equal(sumMinutes(days, 'billableMinutes'), 1);
  });

  test('splits any entry into days that sum to its minutes', () => {
    fc.assert(
      fc.property(entryArbitrary, timeZoneArbitrary, (entry, timeZone) => {
        const date = toLocalDate(entry.start, timeZone);
        const days = [date, addDays(date, 7)].flatMap(weekOf =>
          listDayTotals([entry], weekOf, timeZone),
        );
        const field = entry.billable ? 'billableMinutes' : 'nonBillableMinutes';
        assert.equal(sumMinutes(days, field), entry.minutes);
      }),
    );
  });

  test('gives days that sum to the week’s total', () => {
    fc.assert(
      fc.property(
        fc.array(entryArbitrary, { minLength: 1 }),
        timeZoneArbitrary,
        (entries, timeZone) => {
          const weekOf = toLocalDate(entries[0].start, timeZone);
          const days = listDayTotals(entries, weekOf, timeZone);
          assert.equal(
            sumMinutes(days, 'billableMinutes') +
              sumMinutes(days, 'nonBillableMinutes'),
            getTotals(entries, getWeekPeriod(weekOf, timeZone)).totalMinutes,
          );
        },
      ),
    );
  });
});

describe('findOverlap', () => {
  const entry = buildEntry('entry', '01:00:00', '02:00:00');

  test('finds an entry that shares a minute', () => {
    const other = buildEntry('other', '01:59:00', '03:00:00');
    assert.equal(findOverlap(entry, [other]), other);
  });

  for (const [name, other] of [
    ['the entry itself', entry],
    ['an adjacent entry', buildEntry('other', '02:00:00', '03:00:00')],
    ['a separate entry', buildEntry('other', '05:00:00', '06:00:00')],
    ['an overlap of seconds', buildEntry('other', '00:00:00', '01:00:45')],
  ]) {
    test(`ignores ${name}`, () => {
      assert.equal(findOverlap(entry, [other]), undefined);
    });
  }
});
