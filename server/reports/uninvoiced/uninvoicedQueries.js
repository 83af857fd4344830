import { sql } from 'kysely';
import { PAGE_SIZE } from '../../database/pagination.js';

const ENTRY_MINUTES = sql`coalesce(array_agg(minutes), '{}')`.as(
  'entryMinutes',
);
const IS_ACTIVE = sql`tickets.status <> 'resolved'`;

// Closing a ticket writes off its remaining time, as for a free job. The
// conditions are literals, so that a prepared statement can use partial indexes.
function selectUninvoicedTime(db) {
  return db
    .selectFrom('timeEntries')
    .innerJoin('tickets', 'tickets.id', 'timeEntries.ticketId')
    .where(sql`billable and invoice_id is null`)
    .where(sql`not tickets.deleted and tickets.status <> 'closed'`);
}

export function getUninvoicedTotal(db) {
  return selectUninvoicedTime(db)
    .select([sql`count(distinct ticket_id)`.as('ticketCount'), ENTRY_MINUTES])
    .executeTakeFirstOrThrow();
}

/**
 * Resolved tickets first, then oldest first, with one row more than a page
 * holds. `after` is `[isActive, number]`.
 */
export function listUninvoicedTickets(db, after) {
  const page = selectUninvoicedTime(db)
    .select([
      'tickets.id',
      'number',
      'subject',
      'status',
      'customerId',
      IS_ACTIVE.as('isActive'),
      sql`max(start)`.as('lastWorkedAt'),
      ENTRY_MINUTES,
    ])
    .$if(Boolean(after), query =>
      query.where(sql`(${IS_ACTIVE}, number) > (${sql.join(after)})`),
    )
    .groupBy('tickets.id')
    .orderBy('isActive')
    .orderBy('number')
    .limit(PAGE_SIZE + 1);

  return db
    .selectFrom(page.as('page'))
    .innerJoin('customers', 'customers.id', 'page.customerId')
    .selectAll('page')
    .select('customers.name as customerName')
    .orderBy('isActive')
    .orderBy('number')
    .execute();
}
