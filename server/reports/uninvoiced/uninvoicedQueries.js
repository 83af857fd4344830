import { sql } from 'kysely';
import { PAGE_SIZE } from '../../database/pagination.js';

const UNINVOICED_WORK = sql`(
  select ticket_id, start as worked_at, minutes, null::json as part, null::integer as quoted_cents
  from time_entries where billable and invoice_id is null
  union all
  select ticket_id, fitted_at, null, json_build_object('qty', qty, 'unitCents', unit_cents), null
  from parts where invoice_id is null
  union all
  select ticket_id, null, null, null, subtotal_cents
  from quotes where status = 'accepted' and invoice_id is null
)`;
const IS_ACTIVE = sql`tickets.status <> 'resolved'`;

// Closing a ticket writes off its remaining work, as for a free job. An accepted
// quote counts once its ticket has time or parts, or is resolved.
function selectWorkByTicket(db) {
  return db
    .selectFrom(UNINVOICED_WORK.as('work'))
    .innerJoin('tickets', 'tickets.id', 'work.ticketId')
    .select([
      sql`json_agg(minutes) filter (where minutes is not null)`.as(
        'entryMinutes',
      ),
      sql`json_agg(part) filter (where part is not null)`.as('parts'),
      sql`sum(quoted_cents)`.as('quotedCents'),
    ])
    .where(sql`not deleted and status <> 'closed'`)
    .groupBy('tickets.id')
    .having(sql`count(worked_at) > 0 or status = 'resolved'`);
}

/** One row for each ticket, with only what priceWork needs. */
export function listUninvoicedWork(db) {
  return selectWorkByTicket(db).execute();
}

/**
 * Resolved tickets first, then oldest first, with one row more than a page
 * holds. `after` is `[isActive, number]`.
 */
export function listUninvoicedTickets(db, after) {
  const page = selectWorkByTicket(db)
    .select([
      'tickets.id',
      'number',
      'subject',
      'status',
      'customerId',
      IS_ACTIVE.as('isActive'),
      sql`max(worked_at)`.as('lastWorkedAt'),
    ])
    .$if(Boolean(after), query =>
      query.where(sql`(${IS_ACTIVE}, number) > (${sql.join(after)})`),
    )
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
