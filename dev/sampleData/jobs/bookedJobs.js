import { TEST_USERS } from '../../testLogins.js';
import {
  addNote,
  assignTicket,
  attachPhoto,
  bookVisit,
  changeStatus,
  logTime,
  receiveCall,
  receiveMail,
  receiveReply,
  sendReply,
} from '../actions.js';
import { getMinutesAgo, getWholeHour, getWorkdayTime } from '../calendar.js';
import { CUSTOMERS } from '../customers.js';

export const BOOKED_JOBS = [
  {
    customer: CUSTOMERS.dental,
    subject: 'No hot water in the surgery',
    technician: TEST_USERS.sam,
    timeline: [
      [
        getMinutesAgo(170),
        receiveMail(
          'The taps run cold and we have a full book of patients. Can someone come today?\n\nThanks,\nTessa',
        ),
      ],
      [getMinutesAgo(162), assignTicket('urgent')],
      [getMinutesAgo(158), bookVisit(getWholeHour(-1), 2)],
      [
        getMinutesAgo(155),
        sendReply(
          '<p>Hi Tessa,</p><p>You’re my <b>next stop</b>. Could you clear the cupboard in front of the tank?</p>',
        ),
      ],
      [
        getMinutesAgo(140),
        receiveReply('Done. Park behind the building and use the side door.'),
      ],
      [getMinutesAgo(58), changeStatus('in_progress')],
      [getMinutesAgo(25), attachPhoto('hot-water-tank.jpg')],
      [getMinutesAgo(4), addNote('Element has failed. Spare is in the van.')],
    ],
  },
  {
    customer: CUSTOMERS.cafe,
    subject: 'Dishwasher trips the breaker',
    technician: TEST_USERS.sam,
    timeline: [
      [
        getWorkdayTime(-1, '10:42'),
        receiveMail(
          'The dishwasher trips the breaker halfway through every cycle, and takes the grinder with it. We’re washing by hand.\n\nDan',
        ),
      ],
      [getWorkdayTime(-1, '10:55'), assignTicket('high')],
      [getWorkdayTime(-1, '12:10'), bookVisit(getWorkdayTime(0, '15:30'), 1)],
      [
        getWorkdayTime(-1, '12:14'),
        sendReply(
          '<p>Hi Dan,</p><p>I’ve booked you in for <b>3:30 pm</b>, after you close. Until then:</p><ul><li>leave the dishwasher off at the wall</li><li>don’t hold the breaker on</li></ul>',
        ),
      ],
      [
        getMinutesAgo(65),
        receiveReply('Thanks Sam. Knock on the roller door if we’re shut.'),
      ],
    ],
  },
  {
    customer: CUSTOMERS.bakery,
    subject: 'Cool room door seal',
    technician: TEST_USERS.sam,
    timeline: [
      [
        getWorkdayTime(-3, '07:35'),
        receiveCall(
          'The seal is torn along the bottom and ice is building up.',
        ),
      ],
      [getWorkdayTime(-3, '07:40'), assignTicket()],
      [
        getWorkdayTime(-2, '12:15'),
        addNote('New seal is ready at the supplier. Door is 1900 × 850.'),
      ],
      [getWorkdayTime(-2, '12:17'), bookVisit(getWorkdayTime(1, '14:00'), 2)],
      [getWholeHour(-3), logTime(45, 'Collect the new seal')],
    ],
  },
  {
    customer: CUSTOMERS.motel,
    subject: 'Annual smoke alarm check',
    technician: TEST_USERS.sam,
    timeline: [
      [
        getWorkdayTime(-4, '13:20'),
        receiveMail(
          'Our yearly check is due for all 18 rooms. Between checkout at 10 and check-in at 2 suits us best.',
        ),
      ],
      [getWorkdayTime(-4, '14:00'), assignTicket('low')],
      [getWorkdayTime(-3, '12:20'), bookVisit(getWorkdayTime(2, '10:00'), 4)],
    ],
  },
  {
    customer: CUSTOMERS.papas,
    subject: 'Power keeps dropping in the kitchen',
    technician: TEST_USERS.priya,
    timeline: [
      [
        getWorkdayTime(-2, '15:10'),
        receiveCall(
          'The power goes off whenever the oven and kettle are both on.',
        ),
      ],
      [getWorkdayTime(-2, '15:15'), assignTicket('high')],
      [getWorkdayTime(-2, '16:20'), bookVisit(getWholeHour(-1), 3)],
      [getMinutesAgo(55), changeStatus('in_progress')],
      [getMinutesAgo(40), logTime(15, 'Trace the circuits')],
      [getMinutesAgo(38), attachPhoto('switchboard.jpg')],
      [
        getMinutesAgo(35),
        addNote('The oven shares a circuit with the bench. Splitting them.'),
      ],
    ],
  },
  {
    customer: CUSTOMERS.oconnor,
    subject: 'Install a car charger',
    technician: TEST_USERS.marco,
    timeline: [
      [
        getWorkdayTime(-3, '19:05'),
        receiveMail(
          'I’ve bought a 7 kW wall charger and need it put in the garage, about 12 metres from the switchboard.',
        ),
      ],
      [getWorkdayTime(-2, '08:10'), assignTicket()],
      [getWorkdayTime(-2, '09:30'), bookVisit(getWorkdayTime(1, '08:30'), 4)],
    ],
  },
  {
    customer: CUSTOMERS.gym,
    subject: 'Measure up for new change rooms',
    technician: TEST_USERS.alex,
    timeline: [
      [
        getWorkdayTime(-2, '11:25'),
        receiveCall('They are adding four showers and want a price.'),
      ],
      [getWorkdayTime(-2, '11:27'), assignTicket()],
      [getWorkdayTime(-2, '11:30'), bookVisit(getWorkdayTime(0, '16:00'), 1)],
    ],
  },
];
