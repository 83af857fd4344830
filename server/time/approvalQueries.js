import { sql } from 'kysely';

export async function isEntryApproved(db, entryId) {
  const approval = await db
    .selectFrom('timesheetApprovals')
    .select('weekStart')
    .where('entryIds', '@>', sql`array[${entryId}::uuid]`)
    .executeTakeFirst();
  return approval !== undefined;
}
