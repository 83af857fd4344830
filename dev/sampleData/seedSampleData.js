import { sql } from 'kysely';
import { hashPassword } from '../../server/auth/passwords.js';
import { startSession } from '../../server/auth/sessions.js';
import { findAccount } from '../../server/users/userQueries.js';
import { createApiClient } from '../../test/support/apiClient.js';
import { TEST_PASSWORD, TEST_USERS } from '../testLogins.js';
import { SAMPLE_BUSINESS, SAVED_REPLIES } from './business.js';
import { SEED_TIME } from './calendar.js';
import { BOOKED_JOBS } from './jobs/bookedJobs.js';
import { INVOICED_JOBS } from './jobs/invoicedJobs.js';
import { QUOTED_JOBS } from './jobs/quotedJobs.js';
import { ROUTINE_JOBS } from './jobs/routineJobs.js';
import { UNBOOKED_JOBS } from './jobs/unbookedJobs.js';
import { PRICE_ITEMS } from './priceList.js';

// A job is `{ customer, subject, technician, timeline: [[instant, action]] }`.
const JOBS = [
  ...ROUTINE_JOBS,
  ...INVOICED_JOBS,
  ...QUOTED_JOBS,
  ...BOOKED_JOBS,
  ...UNBOOKED_JOBS,
];
const OFFICE_USER = TEST_USERS.alex;

/** Every job's past steps, oldest first, so that ticket and invoice numbers follow their dates. */
function listSteps(jobs) {
  return jobs
    .flatMap(({ timeline, ...job }) =>
      timeline.map(([now, runAction]) => ({ job, now, runAction })),
    )
    .filter(({ now }) => now <= SEED_TIME)
    .sort((first, second) => first.now.localeCompare(second.now));
}

async function insertUsers({ db, clock }) {
  const passwordHash = await hashPassword(TEST_PASSWORD);
  const users = Object.values(TEST_USERS).map(({ phone, ...user }) => ({
    ...user,
    passwordHash,
    signatureHtml: `Kind regards,<br><b>${user.name}</b> · ${phone}`,
    createdAt: clock.now(),
  }));
  await db.insertInto('users').values(users).execute();
}

/** Resolves to an API client, with the user's `id`, that is valid at the clock's time. */
async function signIn({ url, services: { db, clock } }, { email }) {
  const { id } = await findAccount(db, email);
  const { accessToken } = await startSession({ db, now: clock.now() }, id);
  return { id, ...createApiClient(url, accessToken) };
}

async function setUpBusiness(stack) {
  await sql`alter table tickets alter number restart with 1001`.execute(
    stack.services.db,
  );
  await insertUsers(stack.services);
  const office = await signIn(stack, OFFICE_USER);
  await office.patch('/business', SAMPLE_BUSINESS);
  for (const savedReply of SAVED_REPLIES) {
    await office.post('/saved-replies', savedReply);
  }
  for (const priceItem of PRICE_ITEMS) {
    await office.post('/price-items', priceItem);
  }
}

// An unread notification would be emailed, and pushed at the first sign-in.
async function markNotificationsRead(db, readAt) {
  await db
    .updateTable('notifications')
    .set({ readAt })
    .where('readAt', 'is', null)
    .execute();
}

/** Replays a month of work through the API, moving the server's `clock` to each step's time. */
export async function seedSampleData(stack, jobs = JOBS) {
  const { db, clock } = stack.services;
  const steps = listSteps(jobs);

  clock.setTime(steps[0].now);
  await setUpBusiness(stack);

  for (const { job, now, runAction } of steps) {
    clock.setTime(now);
    await runAction({
      stack,
      job,
      now,
      office: await signIn(stack, OFFICE_USER),
      technician: job.technician && (await signIn(stack, job.technician)),
    });
    await markNotificationsRead(db, now);
  }
  clock.reset();

  // Otherwise each user's list of devices would show the seed's sessions.
  await db.deleteFrom('sessions').execute();
}
