import { sql } from 'kysely';
import { isAnyOf } from '../database/expressions.js';
import { selectVisibleNotifications } from '../notifications/notificationQueries.js';

// Android keeps at most 50 notifications for an app. Older ones stay in the list.
const MAX_REPLAY_COUNT = 40;
const MAX_PUBLISHED_CHANGE_COUNT = 2000;

export async function savePushToken(db, { sessionId, pushToken }) {
  await db
    .insertInto('pushTokens')
    .values({ sessionId, token: pushToken })
    .onConflict(conflict =>
      conflict.column('sessionId').doUpdateSet({ token: pushToken }),
    )
    .execute();
}

/** Maps each of `sessionIds` that is still signed in to its user's role. */
export async function getRolesBySessionId(db, sessionIds) {
  const sessions = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.id', 'users.role'])
    .where(isAnyOf('sessions.id', sessionIds))
    .where('sessions.endedAt', 'is', null)
    .where('users.active', '=', true)
    .execute();
  return new Map(sessions.map(({ id, role }) => [id, role]));
}

/** The unread notifications since sign-in that the installation has no receipt for, oldest first. */
export function listMissedNotifications(db, { user, sessionId, pushToken }) {
  const signedInAt = db
    .selectFrom('sessions')
    .select('sessions.createdAt')
    .where('sessions.id', '=', sessionId);
  const newest = selectVisibleNotifications(db, user)
    .where('notifications.createdAt', '>=', signedInAt)
    .limit(MAX_REPLAY_COUNT);

  return db
    .selectFrom(newest.as('newest'))
    .leftJoin('notificationReceipts', join =>
      join
        .onRef('notificationId', '=', 'newest.id')
        .on('pushToken', '=', pushToken),
    )
    .selectAll('newest')
    .where('notificationId', 'is', null)
    .where('readAt', 'is', null)
    .orderBy('createdAt')
    .execute();
}

/** Takes `[{ notificationId, pushToken }]`, and skips a notification that was deleted. */
export async function insertReceipts(db, receipts) {
  const notificationIds = receipts.map(receipt => receipt.notificationId);
  const pushTokens = receipts.map(receipt => receipt.pushToken);

  await sql`
    insert into notification_receipts (notification_id, push_token)
    select id, push_token
    from unnest(${notificationIds}::uuid[], ${pushTokens}::uuid[]) as receipts (id, push_token)
    join notifications using (id)
    on conflict do nothing
  `.execute(db);
}

/** Empties `ticket_changes` into NOTIFY. Past the limit, every phone is asked to sync. */
export async function publishTicketChanges(db) {
  await sql`
    with
      deleted as (delete from ticket_changes returning payload),
      changes as (select distinct payload from deleted limit ${MAX_PUBLISHED_CHANGE_COUNT})
    select pg_notify('ticket_changed', payload) from changes
    union all
    select pg_notify('sync_needed', '') from changes having count(*) = ${MAX_PUBLISHED_CHANGE_COUNT}
  `.execute(db);
}
