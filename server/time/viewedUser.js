import { canManageTime } from '@kelpie/rules/timeEntry';
import { errors } from '../errors.js';
import { findUser } from '../users/userQueries.js';

/** The user whose schedule or timesheet is requested: the caller or, for an admin, anyone. */
export async function getViewedUser({ db, user }, userId = user.id) {
  if (!canManageTime(user, userId)) {
    throw errors.forbidden();
  }
  const viewedUser = userId === user.id ? user : await findUser(db, userId);
  if (!viewedUser) {
    throw errors.notFound('user');
  }
  return viewedUser;
}
