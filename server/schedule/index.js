import { getDayPeriod } from '@kelpie/rules/dates/period';
import { scheduleQuerySchema } from '@kelpie/rules/tickets/schedule';
import { getBusiness } from '../business/businessQueries.js';
import { buildList } from '../database/pagination.js';
import { errors } from '../errors.js';
import { getManagedUser } from '../users/userAccess.js';
import { listAppointments } from './scheduleQueries.js';

const MAX_APPOINTMENT_COUNT = 2000;

const isInstant = bound => bound.includes('T');

// A date stands for that whole day in the business's time zone.
async function getRequestedPeriod(db, { from, to }) {
  const { timeZone } = await getBusiness(db);
  const start = isInstant(from) ? from : getDayPeriod(from, timeZone).start;
  const end = isInstant(to) ? to : getDayPeriod(to, timeZone).end;
  if (end <= start) {
    throw errors.invalidInput('from must be earlier than to');
  }
  return { start, end };
}

export const scheduleFeature = {
  routes: [
    {
      method: 'GET',
      url: '/schedule',
      summary: 'List a user’s booked visits between two dates or times',
      access: 'user',
      schema: { querystring: scheduleQuerySchema },
      async handler(context) {
        const { db, query } = context;
        const assignee = await getManagedUser(context, query.userId);

        const appointments = await listAppointments(db, {
          assigneeId: assignee.id,
          period: await getRequestedPeriod(db, query),
          limit: MAX_APPOINTMENT_COUNT + 1,
        });
        if (appointments.length > MAX_APPOINTMENT_COUNT) {
          throw errors.invalidInput(
            `There are more than ${MAX_APPOINTMENT_COUNT} visits. Choose a shorter period`,
          );
        }
        return buildList(appointments);
      },
    },
  ],
};
