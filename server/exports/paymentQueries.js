import { sql } from 'kysely';
import { selectTakings } from '../reports/takingsQueries.js';

/** One row for payments and one for refunds, if `range` has any. */
export function listTakingsTotals(db, range) {
  return selectTakings(db, range)
    .select([
      'kind',
      sql`count(*)`.as('count'),
      sql`sum(amount_cents)`.as('totalCents'),
    ])
    .groupBy('kind')
    .execute();
}

function selectPaidInvoices({ selectFrom }) {
  return selectFrom('allocations')
    .innerJoin('invoices', 'invoices.id', 'allocations.invoiceId')
    .select([
      sql`string_agg(number, ' ' order by number)`.as('invoiceNumbers'),
      sql`string_agg(distinct buyer ->> 'name', ', ')`.as('buyerNames'),
    ])
    .whereRef('allocations.paymentId', '=', 'takings.paymentId')
    .as('paidInvoices');
}

export function listTakings(db, range) {
  return selectTakings(db, range)
    .innerJoin('tickets', 'tickets.id', 'takings.ticketId')
    .innerJoin('customers', 'customers.id', 'tickets.customerId')
    .leftJoin('users', 'users.id', 'takings.recordedBy')
    .leftJoinLateral(selectPaidInvoices, join => join.onTrue())
    .select([
      'kind',
      'date',
      'method',
      'amountCents',
      'reference',
      'invoiceNumbers',
      sql`coalesce(buyer_names, customers.name)`.as('customerName'),
      sql`case when not deleted then tickets.number end`.as('ticketNumber'),
      'users.name as recordedByName',
    ])
    .orderBy('date')
    .orderBy('takings.createdAt')
    .execute();
}
