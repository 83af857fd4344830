import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { countMinutes, toLocalPeriod } from '@kelpie/rules/dates/period';
import { createTimeEntryFormSchema } from '@kelpie/rules/time/timeEntryForm';
import { fc } from '../support/property.js';
import {
  entryArbitrary,
  timeZoneArbitrary,
} from '../support/timeArbitraries.js';

const SYDNEY = 'Australia/Sydney';
// 09:00:40 to 10:15:05 in Sydney on 5 January, as a timer records it.
const TIMED_PERIOD = {
  start: '2027-01-04T22:00:40.000Z',
  end: '2027-01-04T23:15:05.000Z',
};

function parseForm(changes, original = TIMED_PERIOD, timeZone = SYDNEY) {
  return createTimeEntryFormSchema(timeZone, original).safeParse({
    ...toLocalPeriod(original, timeZone),
    billable: true,
    description: '',
    ...changes,
  });
}

function listIssues({ error }) {
  return error.issues.map(({ path, message }) => `${path}: ${message}`);
}

describe('the time entry form', () => {
  test('refuses an end before the start', () => {
    assert.deepEqual(
      listIssues(parseForm({ startTime: '22:00', endTime: '02:00' })),
      ['endTime: End time must be after the start time'],
    );
  });

  test('accepts an earlier end time on the next day', () => {
    const { data } = parseForm({
      startTime: '22:00',
      endTime: '02:00',
      endsNextDay: true,
    });
    assert.equal(countMinutes(data), 240);
  });

  test('asks for a missing end', () => {
    assert.deepEqual(listIssues(parseForm({ endTime: '' })), [
      'endTime: Choose the time that you finished',
    ]);
  });

  for (const [date, expected] of [
    ['2027-04-04', 240],
    ['2027-10-03', 120],
  ]) {
    test(`counts 01:00 to 04:00 on ${date} as ${expected} minutes`, () => {
      const { data } = parseForm({
        date,
        startTime: '01:00',
        endTime: '04:00',
      });
      assert.equal(countMinutes(data), expected);
    });
  }

  test('refuses a time that daylight saving skips', () => {
    const result = parseForm({
      date: '2027-10-03',
      startTime: '02:30',
      endTime: '05:00',
    });
    assert.deepEqual(listIssues(result), [
      'startTime: Daylight saving skips this time. Choose another',
    ]);
  });

  test('drops a timer’s seconds once either time is changed', () => {
    assert.equal(countMinutes(parseForm({ endTime: '11:00' }).data), 120);
  });

  test('keeps a start in the repeated hour when only the end is changed', () => {
    const secondHalfPastTwo = '2027-04-03T16:30:00.000Z';
    const { data } = parseForm(
      { endTime: '04:00' },
      { start: secondHalfPastTwo, end: '2027-04-03T17:00:00.000Z' },
    );
    assert.equal(data.start, secondHalfPastTwo);
  });

  test('returns any entry’s exact instants when its times are unchanged', () => {
    fc.assert(
      fc.property(entryArbitrary, timeZoneArbitrary, (entry, timeZone) => {
        const { data } = parseForm({ description: 'Edited' }, entry, timeZone);
        assert.deepEqual([data.start, data.end], [entry.start, entry.end]);
      }),
    );
  });
});
