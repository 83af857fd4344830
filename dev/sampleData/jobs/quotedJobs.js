import { TEST_USERS } from '../../testLogins.js';
import {
  acceptQuote,
  addPart,
  assignTicket,
  receiveCall,
  sendQuote,
} from '../actions.js';
import { getWorkdayTime } from '../calendar.js';
import { CUSTOMERS } from '../customers.js';

export const QUOTED_JOBS = [
  {
    customer: CUSTOMERS.wilson,
    subject: 'Replace the old hot water tank',
    technician: TEST_USERS.sam,
    timeline: [
      [
        getWorkdayTime(-2, '11:05'),
        receiveCall(
          'The tank is rusting at the base. Would like a price first.',
        ),
      ],
      [getWorkdayTime(-2, '11:10'), assignTicket()],
      [
        getWorkdayTime(-1, '15:20'),
        sendQuote([
          {
            description: 'Supply and install a 250 L tank',
            qty: 1,
            unitCents: 1450_00,
          },
          { description: 'Remove the old tank', qty: 1, unitCents: 80_00 },
        ]),
      ],
    ],
  },
  {
    customer: CUSTOMERS.gym,
    subject: 'Power points for the new treadmills',
    technician: TEST_USERS.sam,
    timeline: [
      [
        getWorkdayTime(-4, '10:15'),
        receiveCall('Four treadmills are going along the back wall.'),
      ],
      [getWorkdayTime(-4, '10:25'), assignTicket()],
      [
        getWorkdayTime(-4, '16:45'),
        sendQuote([
          {
            description: 'Supply and fit a double power point',
            qty: 4,
            unitCents: 145_00,
          },
        ]),
      ],
      [
        getWorkdayTime(-3, '07:40'),
        acceptQuote('Early afternoon is our quietest time.'),
      ],
      [
        getWorkdayTime(-1, '14:50'),
        addPart({
          description: 'Double power point',
          qty: 4,
          unitCents: 18_40,
        }),
      ],
    ],
  },
];
