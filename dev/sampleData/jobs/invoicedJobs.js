import { TEST_USERS } from '../../testLogins.js';
import {
  addNote,
  assignTicket,
  changeStatus,
  logTime,
  receiveCall,
  recordCash,
  recordTransfer,
  sendInvoice,
} from '../actions.js';
import { getWorkdayTime } from '../calendar.js';
import { CUSTOMERS } from '../customers.js';

const OVERDUE_JOB = {
  customer: CUSTOMERS.gym,
  subject: 'Showers run lukewarm',
  technician: TEST_USERS.priya,
  timeline: [
    [
      getWorkdayTime(-20, '08:20'),
      receiveCall('Members say the showers never get properly hot.'),
    ],
    [getWorkdayTime(-20, '08:25'), assignTicket()],
    [getWorkdayTime(-19, '11:30'), logTime(150, 'Replace tempering valve')],
    [
      getWorkdayTime(-19, '11:40'),
      sendInvoice([
        { description: 'Tempering valve 20 mm', qty: 1, unitCents: 16_500 },
      ]),
    ],
    [getWorkdayTime(-19, '11:42'), changeStatus('resolved')],
    [
      getWorkdayTime(-4, '16:20'),
      addNote('Rang about the invoice. Their bookkeeper is back next week.'),
    ],
  ],
};

const PART_PAID_JOB = {
  customer: CUSTOMERS.strata,
  subject: 'Car park lights out on level 2',
  technician: TEST_USERS.marco,
  timeline: [
    [
      getWorkdayTime(-18, '10:05'),
      receiveCall('Eight fittings are out, and residents are complaining.'),
    ],
    [getWorkdayTime(-18, '10:10'), assignTicket('high')],
    [getWorkdayTime(-17, '13:00'), logTime(300, 'Replace car park fittings')],
    [
      getWorkdayTime(-17, '13:15'),
      sendInvoice([
        { description: 'Weatherproof LED batten', qty: 8, unitCents: 7400 },
      ]),
    ],
    [getWorkdayTime(-17, '13:16'), changeStatus('resolved')],
    [getWorkdayTime(-8, '09:30'), recordTransfer(60_000)],
  ],
};

const UNPAID_JOB = {
  customer: CUSTOMERS.vet,
  subject: 'New circuit for the autoclave',
  technician: TEST_USERS.sam,
  timeline: [
    [
      getWorkdayTime(-6, '14:00'),
      receiveCall('The new autoclave needs its own 15 A outlet.'),
    ],
    [getWorkdayTime(-6, '14:05'), assignTicket()],
    [getWorkdayTime(-5, '18:00'), logTime(90, 'Run and test a new circuit')],
    [
      getWorkdayTime(-5, '18:05'),
      sendInvoice([
        { description: '15 A outlet and cable', qty: 1, unitCents: 11_800 },
      ]),
    ],
    [getWorkdayTime(-5, '18:06'), changeStatus('resolved')],
  ],
};

const CASH_JOB = {
  customer: CUSTOMERS.wilson,
  subject: 'Toilet keeps running',
  technician: TEST_USERS.sam,
  timeline: [
    [getWorkdayTime(-3, '11:00'), receiveCall('The cistern hisses all night.')],
    [getWorkdayTime(-3, '11:05'), assignTicket()],
    [getWorkdayTime(-3, '17:15'), logTime(45, 'Replace inlet valve')],
    [
      getWorkdayTime(-3, '17:18'),
      sendInvoice([
        { description: 'Cistern inlet valve', qty: 1, unitCents: 3500 },
      ]),
    ],
    [getWorkdayTime(-3, '17:20'), recordCash(15_000)],
    [getWorkdayTime(-3, '17:21'), changeStatus('resolved')],
  ],
};

export const INVOICED_JOBS = [OVERDUE_JOB, PART_PAID_JOB, UNPAID_JOB, CASH_JOB];
