import { MAX_UNREAD_COUNT } from '@kelpie/rules/notifications/notifications';
import { canSeeTicket } from '@kelpie/rules/permissions';
import { sql } from 'kysely';
import { isAnyOf } from '../database/expressions.js';
import { PAGE_SIZE } from '../database/pagination.js';
import { buildVisibilityFilter } from '../tickets/ticketAccess.js';

const NOTIFICATION_FIELDS = [
  'notifications.id',
  'notifications.type',
  'notifications.ticketId',
  'notifications.title',
  'notifications.body',
  'notifications.createdAt',
  'notifications.readAt',
];

/** Resolves to the ids of the new rows. */
export async function insertNotifications(
  { db, user, now },
  userFilter,
  { type, ticketId = null, title, body },
) {
  const { rows } = await sql`
    insert into notifications (user_id, type, ticket_id, title, body, created_at)
    select users.id, ${type}, ${ticketId}, ${title}, ${body}, ${now}
    from users
    where ${userFilter}
      and users.active
      and users.id is distinct from ${user?.id ?? null}
      and users.id not in (select user_id from muted_notification_types where type = ${type})
    returning id
  `.execute(db);
  return rows.map(row => row.id);
}

/** The notifications of `user`, newest first, less those of tickets now hidden from them. */
export function selectVisibleNotifications(db, user) {
  return db
    .selectFrom('notifications')
    .leftJoin('tickets', 'tickets.id', 'notifications.ticketId')
    .select(NOTIFICATION_FIELDS)
    .where('notifications.userId', '=', user.id)
    .where(
      sql`(notifications.ticket_id is null or ${buildVisibilityFilter(user)})`,
    )
    .orderBy('notifications.createdAt', 'desc')
    .orderBy('notifications.id', 'desc');
}

/** `lastKey` is the `[createdAt, id]` of the previous page's last row. */
export function listNotifications(db, user, lastKey) {
  return selectVisibleNotifications(db, user)
    .$if(lastKey !== undefined, query =>
      query.where(
        sql`(notifications.created_at, notifications.id) < (${sql.join(lastKey)})`,
      ),
    )
    .limit(PAGE_SIZE + 1)
    .execute();
}

export function listUnreadNotifications(db, user) {
  return selectVisibleNotifications(db, user)
    .clearSelect()
    .select(['notifications.id', 'notifications.ticketId'])
    .where('notifications.readAt', 'is', null)
    .limit(MAX_UNREAD_COUNT)
    .execute();
}

/** `{ userId, email, notification }` for each of `ids` that its user may see now. */
export async function listDeliveries(db, ids) {
  const rows = await db
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'notifications.userId')
    .leftJoin('tickets', 'tickets.id', 'notifications.ticketId')
    .select(NOTIFICATION_FIELDS)
    .select(['userId', 'email', 'role', 'assigneeId', 'deleted'])
    .where(isAnyOf('notifications.id', ids))
    .where('users.active', '=', true)
    .orderBy('notifications.createdAt')
    .execute();

  return rows.flatMap(row => {
    const { userId, email, role, assigneeId, deleted, ...notification } = row;
    const isVisible =
      notification.ticketId === null ||
      canSeeTicket({ id: userId, role }, { assigneeId, deleted });
    return isVisible ? [{ userId, email, notification }] : [];
  });
}

export async function markNotificationsRead({ db, user, now }, ids) {
  await db
    .updateTable('notifications')
    .set({ readAt: now })
    .where('userId', '=', user.id)
    .where('readAt', 'is', null)
    .$if(ids !== undefined, query => query.where(isAnyOf('id', ids)))
    .execute();
}

export async function hasReceipt(db, notificationId) {
  const receipt = await db
    .selectFrom('notificationReceipts')
    .select('pushToken')
    .where('notificationId', '=', notificationId)
    .limit(1)
    .executeTakeFirst();
  return receipt !== undefined;
}

export async function deleteNotificationsBefore(db, cutoff) {
  await db
    .deleteFrom('notifications')
    .where('createdAt', '<', cutoff)
    .execute();
}
