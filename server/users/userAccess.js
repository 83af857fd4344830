import { isAdmin } from '@kelpie/rules/permissions';
import { errors } from '../errors.js';
import { findUser } from './userQueries.js';

/** Loads the account `userId`. Admins manage every account, and others only their own. */
export async function getManagedUser({ db, user }, userId) {
  if (!isAdmin(user) && userId !== user.id) {
    throw errors.forbidden();
  }
  const managedUser = await findUser(db, userId);
  if (!managedUser) {
    throw errors.notFound('user');
  }
  return managedUser;
}
