import { getDayPeriod } from '@kelpie/rules/dates/period';
import { sql } from 'kysely';
import { isInDateRange } from '../reports/reportExpressions.js';

/**
 * The documents that changed sales in `range`, as the table `sales`.
 *
 * An invoice that was both issued and voided in the range is omitted. One that
 * was voided later stays, and its void is a negative document on the later date.
 * So a period that has ended never changes, and adjacent ranges add up.
 */
function selectSales(db, range) {
  const { start } = getDayPeriod(range.from, range.timeZone);
  const { end } = getDayPeriod(range.to, range.timeZone);

  const invoices = db
    .selectFrom('invoices')
    .select([
      sql.lit('invoice').as('kind'),
      'id as invoiceId',
      'number',
      'issueDate as date',
      sql.lit('').as('reason'),
      'subtotalCents',
      'gstCents',
    ])
    .where(isInDateRange('issueDate', range))
    .where(sql`(voided_at is null or voided_at >= ${end})`);

  const adjustments = db
    .selectFrom('adjustmentNotes')
    .select([
      sql.lit('adjustment').as('kind'),
      'invoiceId',
      'number',
      'issueDate as date',
      'reason',
      'subtotalCents',
      'gstCents',
    ])
    .where(isInDateRange('issueDate', range));

  const voids = db
    .selectFrom('invoices')
    .select([
      sql.lit('void').as('kind'),
      'id as invoiceId',
      sql`number || '-VOID'`.as('number'),
      sql`(voided_at at time zone ${range.timeZone})::date`.as('date'),
      'voidReason as reason',
      sql`-subtotal_cents`.as('subtotalCents'),
      sql`-gst_cents`.as('gstCents'),
    ])
    .where('voidedAt', '>=', start)
    .where('voidedAt', '<', end)
    .where('issueDate', '<', range.from);

  return db.selectFrom(
    invoices.unionAll(adjustments).unionAll(voids).as('sales'),
  );
}

/** One row for each kind of document in `range`, which is `{ from, to, timeZone }`. */
export function listSalesTotals(db, range) {
  return selectSales(db, range)
    .select([
      'kind',
      sql`count(*)`.as('count'),
      sql`sum(gst_cents)`.as('gstCents'),
      sql`sum(subtotal_cents + gst_cents)`.as('totalCents'),
    ])
    .groupBy('kind')
    .execute();
}

export function listSalesDocuments(db, range) {
  return selectSales(db, range)
    .innerJoin('invoices', 'invoices.id', 'sales.invoiceId')
    .innerJoin('tickets', 'tickets.id', 'invoices.ticketId')
    .selectAll('sales')
    .select([
      'invoices.number as invoiceNumber',
      'buyer',
      // The reference is the ticket's number and subject.
      sql`case when deleted then '' else reference end`.as('reference'),
      'dueDate',
      'lines',
    ])
    .orderBy('date')
    .orderBy('sales.number')
    .execute();
}
