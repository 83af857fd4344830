import { isAdmin } from '@kelpie/rules/permissions';
import { errors } from '../errors.js';
import { findUser } from './userQueries.js';

/** Loads the account `userId`, by default the caller's. Admins manage every account, and others only their own. */
export async function getManagedUser({ db, user }, userId = user.id) {
  if (!isAdmin(user) && userId !== user.id) {
    throw errors.forbidden();
  }
  const managedUser = await findUser(db, userId);
  if (!managedUser) {
    throw errors.notFound('user');
  }
  return managedUser;
}
