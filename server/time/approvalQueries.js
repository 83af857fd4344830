import { sql } from 'kysely';

/**
 * Whether an approval locks the row of `time_entries`. The bounds on `week_start`
 * narrow the index scan, with a margin of one day for any time zone.
 */
export const IS_APPROVED = sql`exists (
  select from timesheet_approvals
  where user_id = time_entries.user_id
    and week_start between time_entries.start::date - 8 and time_entries."end"::date + 1
    and time_entries.id = any(entry_ids)
)`;

export async function isEntryApproved(db, entryId) {
  const { isApproved } = await db
    .selectFrom('timeEntries')
    .select(IS_APPROVED.as('isApproved'))
    .where('id', '=', entryId)
    .executeTakeFirstOrThrow();
  return isApproved;
}

export function listApprovals(db, weekStart) {
  return db
    .selectFrom('timesheetApprovals')
    .select(['userId', 'approvedBy', 'approvedAt'])
    .where('weekStart', '=', weekStart)
    .execute();
}

export async function saveApprovals(db, approvals) {
  await db
    .insertInto('timesheetApprovals')
    .values(approvals)
    .onConflict(conflict =>
      conflict.columns(['weekStart', 'userId']).doUpdateSet(({ ref }) => ({
        entryIds: ref('excluded.entryIds'),
        approvedBy: ref('excluded.approvedBy'),
        approvedAt: ref('excluded.approvedAt'),
      })),
    )
    .execute();
}

/** Resolves to whether there was an approval to delete. */
export async function deleteApproval(db, userId, weekStart) {
  const { numDeletedRows } = await db
    .deleteFrom('timesheetApprovals')
    .where('userId', '=', userId)
    .where('weekStart', '=', weekStart)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
