import { TEST_USERS } from '../../testLogins.js';
import {
  assignTicket,
  bookVisit,
  changeStatus,
  logTime,
  payByCard,
  receiveCall,
  recordCash,
  recordTransfer,
  sendInvoice,
} from '../actions.js';
import { getWorkdayTime } from '../calendar.js';
import { CUSTOMERS } from '../customers.js';

const WORKDAY_COUNT = 15;
const CASH_JOB_INTERVAL = 11;
const CONTRACTOR_DAY_INTERVAL = 3;
const CARD_JOB_INTERVAL = 4;

const createWork = (subject, enquiry, description, qty, unitCents) => ({
  subject,
  enquiry,
  line: { description, qty, unitCents },
});

// prettier-ignore
const WORK_TYPES = [
  createWork('Replace hot water system', 'The tank is leaking from its base.', 'Electric storage tank 250 L', 1, 118_000),
  createWork('Switchboard upgrade', 'Still has ceramic fuses, and one keeps blowing.', 'Safety switch 20 A', 8, 4600),
  createWork('Change lights to LED', 'Wants the old halogen downlights replaced.', 'LED downlight 9 W', 18, 1850),
  createWork('Blocked sewer line', 'The outside drain overflows after rain.', 'PVC pipe 100 mm, per metre', 4, 2400),
  createWork('Add power points', 'Needs six more doubles, two of them outside.', 'Double power point', 6, 2200),
  createWork('Replace toilet and basin', 'The pan is cracked and the basin tap drips.', 'Toilet suite and basin', 1, 64_500),
  createWork('Install ceiling fans', 'Three rooms, with wall controls.', 'Ceiling fan 1200 mm', 3, 18_900),
  createWork('Burst pipe in the wall', 'A damp patch is spreading. The water is off at the meter.', 'Copper pipe and fittings', 1, 9400),
  createWork('Sensor lights for the driveway', 'It is too dark between the gate and the door.', 'Twin sensor floodlight', 2, 8900),
  createWork('Low water pressure', 'Every tap has slowed over the last month.', 'Pressure limiting valve', 1, 13_500),
  createWork('Replace exhaust fans', 'Both fans are noisy and barely draw.', 'Ducted exhaust fan', 2, 14_200),
];

const AFTERNOONS = [
  { end: '15:30', minuteCount: 180 },
  { end: '14:30', minuteCount: 120 },
  { end: '16:00', minuteCount: 210 },
  { end: '13:30', minuteCount: 60 },
  { end: '15:00', minuteCount: 150 },
];

const getCyclicItem = (items, index) => items[index % items.length];

function listShifts(day) {
  const { sam, priya, marco } = TEST_USERS;
  const technicians =
    day % CONTRACTOR_DAY_INTERVAL === 0 ? [sam, priya, marco] : [sam, priya];
  return technicians.map(technician => ({ day, technician }));
}

function createJob({ day, technician }, index) {
  const { subject, enquiry, line } = getCyclicItem(WORK_TYPES, index);
  const afternoon = getCyclicItem(AFTERNOONS, index);

  return {
    customer: getCyclicItem(Object.values(CUSTOMERS), index),
    subject,
    technician,
    timeline: [
      [getWorkdayTime(day - 2, '09:10'), receiveCall(enquiry)],
      [getWorkdayTime(day - 2, '09:15'), assignTicket()],
      [
        getWorkdayTime(day - 2, '12:10'),
        bookVisit(getWorkdayTime(day, '08:00'), 7),
      ],
      [
        getWorkdayTime(day, '08:00'),
        logTime(45, 'Collect parts and travel', { billable: false }),
      ],
      [getWorkdayTime(day, '08:01'), changeStatus('in_progress')],
      [getWorkdayTime(day, '12:00'), logTime(240, subject)],
      [
        getWorkdayTime(day, afternoon.end),
        logTime(afternoon.minuteCount, 'Finish, test and clean up'),
      ],
      [getWorkdayTime(day, '16:05'), sendInvoice([line])],
      [getWorkdayTime(day, '16:06'), changeStatus('resolved')],
      index % CARD_JOB_INTERVAL === 0
        ? [getWorkdayTime(day, '16:10'), payByCard()]
        : [
            getWorkdayTime(day + 1, '16:30'),
            index % CASH_JOB_INTERVAL === 0 ? recordCash() : recordTransfer(),
          ],
    ],
  };
}

/** A day's job for each technician on each recent workday, which fills the timesheets and accounts. */
export const ROUTINE_JOBS = Array.from(
  { length: WORKDAY_COUNT },
  (_, index) => index - WORKDAY_COUNT,
)
  .flatMap(listShifts)
  .map(createJob);
