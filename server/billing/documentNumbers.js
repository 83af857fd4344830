import { sql } from 'kysely';

/**
 * The next `PREFIX-yyyy-nnnn` for the year of `issueDate`. The counter stays
 * locked until the transaction `db` ends, so validate before calling this.
 */
export async function takeDocumentNumber(db, prefix, issueDate) {
  const year = Number(issueDate.slice(0, 4));
  const { lastNumber } = await db
    .insertInto('documentCounters')
    .values({ prefix, year, lastNumber: 1 })
    .onConflict(conflict =>
      conflict
        .columns(['prefix', 'year'])
        .doUpdateSet({ lastNumber: sql`document_counters.last_number + 1` }),
    )
    .returning('lastNumber')
    .executeTakeFirstOrThrow();

  return `${prefix}-${year}-${String(lastNumber).padStart(4, '0')}`;
}
