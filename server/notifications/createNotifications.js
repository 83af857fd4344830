import { sql } from 'kysely';
import { isAnyOf } from '../database/expressions.js';
import { queueEmailNotices } from './emailNotice.js';
import { insertNotifications } from './notificationQueries.js';

export const IS_ADMIN = sql`users.role = 'admin'`;

/**
 * Notifies the active users that match `userFilter`, a condition on `users`,
 * apart from the user who acted and those who turned the type off.
 * `content` is `{ type, title, body }` and an optional `ticketId`.
 */
export async function notifyMatchingUsers(context, userFilter, content) {
  const ids = await insertNotifications(context, userFilter, content);
  await queueEmailNotices(context.db, content.type, ids);
}

export function createNotifications(context, userIds, content) {
  return notifyMatchingUsers(context, isAnyOf('users.id', userIds), content);
}

export function notifyAdmins(context, content) {
  return notifyMatchingUsers(context, IS_ADMIN, content);
}
