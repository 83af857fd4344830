import { PAGE_SIZE } from '../database/pagination.js';

/**
 * Adds an entry to the admins' log, where `summary` is shown as written, such as
 * "Deleted #1042". Without `context.user`, the entry is shown as automatic.
 */
export async function recordAuditEvent({ db, user, now }, category, summary) {
  await db
    .insertInto('auditEvents')
    .values({ actorId: user?.id, category, summary, createdAt: now })
    .execute();
}

/** Newest first, with one row more than a page holds. */
export function listAuditEvents(db, { category, beforeId }) {
  return db
    .selectFrom('auditEvents')
    .leftJoin('users', 'users.id', 'auditEvents.actorId')
    .select([
      'auditEvents.id',
      'actorId',
      'users.name as actorName',
      'category',
      'summary',
      'auditEvents.createdAt',
    ])
    .$if(Boolean(category), query => query.where('category', '=', category))
    .$if(Boolean(beforeId), query =>
      query.where('auditEvents.id', '<', beforeId),
    )
    .orderBy('auditEvents.id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
}
