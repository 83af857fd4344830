import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  findClashes,
  getInitialBooking,
  moveBookingStart,
  toVisit,
} from '@kelpie/rules/tickets/booking';

const TIME_ZONE = 'Australia/Sydney';
const BOOKING = { date: '2027-01-11', startTime: '09:00', endTime: '11:00' };

function buildTicket(id, booking, fields) {
  return {
    id,
    status: 'scheduled',
    assigneeId: 'user-1',
    ...toVisit({ ...BOOKING, ...booking }, TIME_ZONE),
    ...fields,
  };
}

const CLASH_CASES = [
  [
    'an overlapping visit',
    buildTicket('other', { startTime: '10:59', endTime: '12:00' }),
    true,
  ],
  [
    'a visit with no end that starts 30 minutes earlier',
    buildTicket('other', { startTime: '08:30' }, { scheduledEnd: null }),
    true,
  ],
  [
    'a visit that starts as this one ends',
    buildTicket('other', { startTime: '11:00', endTime: '12:00' }),
    false,
  ],
  [
    'a colleague’s visit',
    buildTicket('other', {}, { assigneeId: 'user-2' }),
    false,
  ],
  [
    'the visit of a resolved ticket',
    buildTicket('other', {}, { status: 'resolved' }),
    false,
  ],
  ['the ticket’s own saved visit', buildTicket('booked'), false],
];

for (const [description, other, isClash] of CLASH_CASES) {
  test(`${description} is ${isClash ? 'a' : 'no'} clash`, () => {
    assert.deepEqual(
      findClashes(buildTicket('booked'), [other]),
      isClash ? [other] : [],
    );
  });
}

test('a new booking starts at the next half hour in the business’s time zone', () => {
  const booking = getInitialBooking(
    { scheduledStart: null },
    Date.parse('2027-01-10T22:10:00Z'),
    TIME_ZONE,
  );

  assert.deepEqual(booking, {
    date: '2027-01-11',
    startTime: '09:30',
    endTime: '10:30',
  });
});

test('moving the start keeps the duration', () => {
  assert.equal(moveBookingStart(BOOKING, '13:15', TIME_ZONE).endTime, '15:15');
});

test('moving the start never moves the end past midnight', () => {
  assert.equal(moveBookingStart(BOOKING, '23:00', TIME_ZONE).endTime, '23:59');
});
