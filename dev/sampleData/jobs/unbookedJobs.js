import { TEST_USERS } from '../../testLogins.js';
import {
  addNote,
  assignTicket,
  receiveMail,
  receiveReply,
  sendReply,
} from '../actions.js';
import { getMinutesAgo, getWorkdayTime } from '../calendar.js';
import { CUSTOMERS } from '../customers.js';

export const UNBOOKED_JOBS = [
  {
    customer: CUSTOMERS.strata,
    subject: 'Intercom silent at unit 3/17',
    technician: TEST_USERS.sam,
    timeline: [
      [
        getWorkdayTime(-2, '09:48'),
        receiveMail(
          'The tenant in unit 3 can’t hear the front door intercom. The other units are fine. Please quote work order 8841.',
        ),
      ],
      [getWorkdayTime(-2, '10:20'), assignTicket()],
      [
        getWorkdayTime(-1, '16:40'),
        sendReply(
          '<p>Hello,</p><p>It’s most likely the handset. Could you send me the <b>tenant’s phone number</b>, so I can arrange access?</p>',
          { awaitCustomer: true },
        ),
      ],
    ],
  },
  {
    customer: CUSTOMERS.kindy,
    subject: 'Leaking tap in the yard',
    technician: TEST_USERS.sam,
    timeline: [
      [
        getWorkdayTime(-3, '08:15'),
        receiveMail(
          'The tap beside the sandpit drips all day, and the children have found the mud.',
        ),
      ],
      [getWorkdayTime(-3, '08:50'), assignTicket()],
      [
        getWorkdayTime(-3, '12:10'),
        sendReply(
          '<p>Hello,</p><p>I’ll need the water off for about half an hour. When suits you?</p>',
          { awaitCustomer: true },
        ),
      ],
      [
        getWorkdayTime(-1, '16:25'),
        receiveReply('Any day after 3:30, once the children have gone home.'),
      ],
    ],
  },
  {
    customer: CUSTOMERS.motel,
    subject: 'Price for a maintenance contract',
    technician: TEST_USERS.alex,
    timeline: [
      [
        getWorkdayTime(-1, '09:05'),
        receiveMail(
          'Could you price a quarterly plumbing and electrical check for us?',
        ),
      ],
      [getWorkdayTime(-1, '09:30'), assignTicket('low')],
      [
        getWorkdayTime(-1, '09:34'),
        addNote('Sam will count the fittings during the smoke alarm check.'),
      ],
    ],
  },
  {
    customer: CUSTOMERS.chen,
    subject: 'Kitchen sink drains slowly',
    timeline: [
      [
        getMinutesAgo(95),
        receiveMail(
          'Hi,\n\nThe kitchen sink takes ten minutes to empty and gurgles when the dishwasher runs. I’m home most mornings.\n\nMei',
        ),
      ],
    ],
  },
  {
    customer: CUSTOMERS.haddad,
    subject: 'Bathroom light flickers',
    timeline: [
      [
        getMinutesAgo(18),
        receiveMail(
          'The bathroom light flickers, even with a new globe, and the switch feels warm. Is it safe to keep using?\n\nNadia',
        ),
      ],
    ],
  },
];
