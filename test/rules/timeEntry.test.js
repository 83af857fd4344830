import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { formatWeek } from '@kelpie/rules/dates/businessTime';
import {
  addDuration,
  formatDuration,
  HOUR_MS,
  SECOND_MS,
} from '@kelpie/rules/dates/duration';
import { countMinutes } from '@kelpie/rules/dates/period';
import { getPeriodError } from '@kelpie/rules/time/timeEntry';

const START = '2027-01-05T00:00:00.000Z';

const buildPeriod = durationMs => ({
  start: START,
  end: addDuration(START, durationMs),
});

describe('countMinutes', () => {
  for (const [seconds, expected] of [
    [29, 0],
    [30, 1],
    [89, 1],
    [90, 2],
    [5400, 90],
  ]) {
    test(`rounds ${seconds} seconds to ${expected}`, () => {
      assert.equal(countMinutes(buildPeriod(seconds * SECOND_MS)), expected);
    });
  }
});

describe('getPeriodError', () => {
  for (const [name, durationMs, expected] of [
    ['an end before the start', -HOUR_MS, /must be after the start/],
    ['an end equal to the start', 0, /must be after the start/],
    ['a period that rounds to 0 minutes', 29_999, /at least 1 minute/],
    ['1 ms more than 16 hours', 16 * HOUR_MS + 1, /longer than 16 hours/],
  ]) {
    test(`refuses ${name}`, () => {
      assert.match(getPeriodError(buildPeriod(durationMs)), expected);
    });
  }

  test('accepts exactly 30 seconds', () => {
    assert.equal(getPeriodError(buildPeriod(30 * SECOND_MS)), null);
  });

  test('accepts exactly 16 hours', () => {
    assert.equal(getPeriodError(buildPeriod(16 * HOUR_MS)), null);
  });
});

describe('formatDuration', () => {
  for (const [minutes, expected] of [
    [0, '0 h'],
    [45, '45 m'],
    [120, '2 h'],
    [1470, '24 h 30 m'],
  ]) {
    test(`formats ${minutes} minutes as "${expected}"`, () => {
      assert.equal(formatDuration(minutes), expected);
    });
  }
});

describe('formatWeek', () => {
  test('names a single month once', () => {
    assert.equal(formatWeek('2027-01-04'), '4 – 10 January 2027');
  });

  test('names both months of a week that spans two', () => {
    assert.equal(formatWeek('2027-03-29'), '29 Mar – 4 Apr 2027');
  });
});
