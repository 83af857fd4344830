import { sql } from 'kysely';
import { PAGE_SIZE } from '../../database/pagination.js';

const LATE_WORK_DAYS = 90;
const IS_ACTIVE = sql`status not in ('resolved', 'closed')`;
const IS_UNCLOSED = sql`not deleted and status <> 'closed'`;
const WORK_ITEMS = sql`(
  select ticket_id, created_at, start as worked_at, minutes, null::json as part, null::integer as quoted_cents
  from time_entries where billable and invoice_id is null
  union all
  select ticket_id, created_at, fitted_at, null, json_build_object('qty', qty, 'unitCents', unit_cents), null
  from parts where invoice_id is null
  union all
  select ticket_id, created_at, null, null, null, subtotal_cents
  from quotes where status = 'accepted' and invoice_id is null
)`;

// The limit keeps this a lookup for each late item, and not a scan of every closed ticket.
const CLOSED_TICKET = sql`(
  select number, status, ticket_events.created_at as closed_at,
    actor_id is not null and duplicate_of_id is null as is_written_off
  from tickets join ticket_events on ticket_events.ticket_id = tickets.id
  where tickets.id = items.ticket_id and not deleted and status = 'closed'
    and field = 'status' and to_value = 'closed'
  order by closed_at desc limit 1
)`;

// Choosing Closed writes off a ticket's remaining work, as for a free job. Other
// work on a closed ticket is listed for LATE_WORK_DAYS: what arrives afterwards,
// and what is left when a payment closes it or it closes as a duplicate.
function selectInvoiceableItems({ db, now }) {
  const items = db
    .selectFrom(WORK_ITEMS.as('items'))
    .selectAll('items')
    .select(['number', 'status']);

  const lateItems = items
    // Avoids a lookup for each item on an unclosed ticket, which most are.
    .where(
      sql`not exists (select from tickets where id = items.ticket_id and ${IS_UNCLOSED})`,
    )
    .innerJoinLateral(CLOSED_TICKET.as('ticket'), join =>
      join.on(sql`(items.created_at > closed_at or not is_written_off)`),
    )
    .where(
      'items.createdAt',
      '>',
      sql`${now}::timestamptz - make_interval(days => ${LATE_WORK_DAYS})`,
    );

  return items
    .innerJoin('tickets', 'tickets.id', 'items.ticketId')
    .where(IS_UNCLOSED)
    .unionAll(lateItems);
}

// An accepted quote counts once its ticket has time or parts, or is resolved.
function selectWorkByTicket(context) {
  return context.db
    .selectFrom(selectInvoiceableItems(context).as('items'))
    .select([
      sql`json_agg(minutes) filter (where minutes is not null)`.as(
        'entryMinutes',
      ),
      sql`json_agg(part) filter (where part is not null)`.as('parts'),
      sql`sum(quoted_cents)`.as('quotedCents'),
    ])
    .groupBy(['number', 'status'])
    .having(sql`count(worked_at) > 0 or status = 'resolved'`);
}

/** One row for each ticket, with only what priceWork needs. */
export function listUninvoicedWork(context) {
  return selectWorkByTicket(context).execute();
}

/**
 * Finished tickets first, then oldest first, with one row more than a page
 * holds. `after` is `[isActive, number]`.
 */
export function listUninvoicedTickets(context, after) {
  const page = selectWorkByTicket(context)
    .select([
      'number',
      'status',
      IS_ACTIVE.as('isActive'),
      sql`max(worked_at)`.as('lastWorkedAt'),
    ])
    .$if(Boolean(after), query =>
      query.where(sql`(${IS_ACTIVE}, number) > (${sql.join(after)})`),
    )
    .orderBy('isActive')
    .orderBy('number')
    .limit(PAGE_SIZE + 1);

  return context.db
    .selectFrom(page.as('page'))
    .innerJoin('tickets', 'tickets.number', 'page.number')
    .innerJoin('customers', 'customers.id', 'tickets.customerId')
    .selectAll('page')
    .select(['tickets.id', 'subject', 'customers.name as customerName'])
    .orderBy('isActive')
    .orderBy('page.number')
    .execute();
}
