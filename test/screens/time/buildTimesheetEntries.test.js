import { describe, expect, test } from '@jest/globals';
import { buildTimesheetEntries } from '../../../src/Controller/Time/buildTimesheetEntries';

const USER_ID = 'technician';
const BEFORE_TIMESHEET = '2027-01-05T03:00:00.000Z';
const GENERATED_AT = '2027-01-05T04:00:00.000Z';
const AFTER_TIMESHEET = '2027-01-05T05:00:00.000Z';

const VALUES = {
  id: 'entry',
  start: '2027-01-05T00:00:00.000Z',
  end: '2027-01-05T02:00:00.000Z',
};
const ENTRY = { ...VALUES, userId: USER_ID, ticketId: null, minutes: 120 };

const LOG_ITEM = {
  type: 'logTime',
  state: 'waiting',
  ticketId: null,
  body: VALUES,
};
const CORRECTION_ITEM = {
  type: 'correctTime',
  state: 'waiting',
  body: { end: '2027-01-05T00:45:00.000Z' },
  meta: { entry: ENTRY },
};
const REMOVAL_ITEM = { type: 'removeTime', meta: { entry: ENTRY } };

function listMinutes({ entries = [], ...sources }) {
  return buildTimesheetEntries({
    timesheet: { generatedAt: GENERATED_AT, entries },
    sentEntries: [],
    items: [],
    tickets: [],
    currentUserId: USER_ID,
    userId: USER_ID,
    ...sources,
  }).map(entry => entry.minutes);
}

describe('buildTimesheetEntries', () => {
  test('adds an unsent entry', () => {
    expect(listMinutes({ items: [LOG_ITEM] })).toEqual([120]);
  });

  test('counts an entry once when its response was lost', () => {
    expect(listMinutes({ entries: [ENTRY], items: [LOG_ITEM] })).toEqual([120]);
  });

  test('keeps an admin’s unsent entry off a colleague’s timesheet', () => {
    expect(listMinutes({ items: [LOG_ITEM], userId: 'colleague' })).toEqual([]);
  });

  test('applies an unsent correction', () => {
    expect(listMinutes({ entries: [ENTRY], items: [CORRECTION_ITEM] })).toEqual(
      [45],
    );
  });

  test('adds an entry that an unsent correction moves in from another week', () => {
    expect(listMinutes({ items: [CORRECTION_ITEM] })).toEqual([45]);
  });

  test('applies an unsent removal', () => {
    expect(listMinutes({ entries: [ENTRY], items: [REMOVAL_ITEM] })).toEqual(
      [],
    );
  });

  test('adds an entry that was sent after the timesheet was generated', () => {
    const sentEntries = [{ ...ENTRY, updatedAt: AFTER_TIMESHEET }];
    expect(listMinutes({ sentEntries })).toEqual([120]);
  });

  test('applies a removal that was sent after the timesheet was generated', () => {
    const sentEntries = [
      { ...ENTRY, updatedAt: AFTER_TIMESHEET, isRemoved: true },
    ];
    expect(listMinutes({ entries: [ENTRY], sentEntries })).toEqual([]);
  });

  test('prefers the timesheet to an entry that was sent before it', () => {
    const sentEntries = [{ ...ENTRY, updatedAt: BEFORE_TIMESHEET }];
    expect(listMinutes({ sentEntries })).toEqual([]);
  });

  test('uses the held tickets for a week that was never loaded', () => {
    const tickets = [
      { id: 'ticket', timeEntries: [{ ...ENTRY, ticketId: 'ticket' }] },
    ];
    expect(listMinutes({ timesheet: undefined, tickets })).toEqual([120]);
  });
});
