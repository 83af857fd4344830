import {
  addDays,
  getWeekStart,
  toInstant,
  toLocalDate,
} from '@kelpie/rules/dates/businessTime';
import { SAMPLE_BUSINESS } from '../../../dev/sampleData/business.js';
import { BOOKED_JOBS } from '../../../dev/sampleData/jobs/bookedJobs.js';
import { INVOICED_JOBS } from '../../../dev/sampleData/jobs/invoicedJobs.js';
import { ROUTINE_JOBS } from '../../../dev/sampleData/jobs/routineJobs.js';
import { UNBOOKED_JOBS } from '../../../dev/sampleData/jobs/unbookedJobs.js';
import { seedSampleData } from '../../../dev/sampleData/seedSampleData.js';
import { TEST_USERS } from '../../../dev/testLogins.js';
import { startSession } from '../../../server/auth/sessions.js';
import { createApiClient } from '../../support/apiClient.js';
import { logTime } from '../../support/timeFixtures.js';

const SPAM_SENDER = { name: 'Tool Deals', address: 'offers@deals.example' };

async function signIn({ url, db, clock }, { email }) {
  const { id } = await db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirstOrThrow();
  const { accessToken } = await startSession(
    { db, now: clock.now() },
    id,
    'Workshop tablet',
  );
  return { id, ...createApiClient(url, accessToken) };
}

function getPreviousWeekMorning({ clock }) {
  const { timeZone } = SAMPLE_BUSINESS;
  const weekStart = getWeekStart(toLocalDate(clock.now(), timeZone));
  return toInstant(addDays(weekStart, -7), '06:00', timeZone);
}

/**
 * Adds the sample data, less most of its routine jobs, and what the tour needs
 * on any day of the week. Resolves to a `technician` and an `admin`.
 */
export async function seedTourData(stack) {
  await seedSampleData(stack, [
    ...ROUTINE_JOBS.slice(0, 2),
    ...INVOICED_JOBS,
    ...BOOKED_JOBS,
    ...UNBOOKED_JOBS,
  ]);
  const technician = await signIn(stack, TEST_USERS.sam);
  const admin = await signIn(stack, TEST_USERS.alex);

  await logTime(technician, null, {
    start: getPreviousWeekMorning(stack),
    minutes: 60,
    description: 'Restock the van',
  });
  await admin.post('/mailbox/blocked-senders', { email: SPAM_SENDER.address });
  await stack.sendCustomerMail({
    from: SPAM_SENDER,
    subject: 'Half-price drills this week',
    text: 'While stocks last.',
  });
  return { technician, admin };
}
