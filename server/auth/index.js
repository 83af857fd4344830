import { DAY_MS, addDuration } from '@kelpie/rules/dates/duration';
import { authRoutes } from './authRoutes.js';
import { deleteExpiredChallenges } from './challengeQueries.js';
import { sendSignInCode } from './challenges.js';
import { deviceRoutes } from './deviceRoutes.js';
import { deleteFailuresBefore } from './lockoutQueries.js';
import {
  deleteExpiredSessions,
  deleteSupersededTokens,
} from './sessionQueries.js';

const FAILURE_RETENTION_MS = 30 * DAY_MS;

async function deleteExpiredSignIns({ db, clock }) {
  const context = { db, now: clock.now() };
  await deleteExpiredChallenges(context);
  await deleteExpiredSessions(context);
  await deleteSupersededTokens(context);
  await deleteFailuresBefore(
    db,
    addDuration(context.now, -FAILURE_RETENTION_MS),
  );
}

export const authFeature = {
  routes: [...authRoutes, ...deviceRoutes],
  jobs: {
    send_sign_in_code: sendSignInCode,
    delete_expired_sign_ins: deleteExpiredSignIns,
  },
  cronItems: [{ task: 'delete_expired_sign_ins', match: '10 16 * * *' }],
};
