import { sql } from 'kysely';
import { isInDateRange } from './reportExpressions.js';

/**
 * The money that moved in `range`, as the table `takings`: payments, and refunds
 * with negative amounts. A reversed payment was never received, and is omitted.
 */
export function selectTakings(db, range) {
  const payments = db
    .selectFrom('payments')
    .select([
      sql.lit('payment').as('kind'),
      'id as paymentId',
      'ticketId',
      'paidOn as date',
      'method',
      'amountCents',
      sql`coalesce(processor_ref, reference)`.as('reference'),
      'recordedBy',
      'createdAt',
    ])
    .where(isInDateRange('paidOn', range))
    .where('status', '=', 'succeeded')
    .where('reversedAt', 'is', null);

  const refunds = db
    .selectFrom('refunds')
    .innerJoin('payments', 'payments.id', 'refunds.paymentId')
    .select([
      sql.lit('refund').as('kind'),
      'paymentId',
      'refunds.ticketId',
      'refundedOn as date',
      'method',
      sql`-refunds.amount_cents`.as('amountCents'),
      'reason as reference',
      'refunds.recordedBy',
      'refunds.createdAt',
    ])
    .where(isInDateRange('refundedOn', range))
    .where('refunds.status', '=', 'succeeded');

  return db.selectFrom(payments.unionAll(refunds).as('takings'));
}

/** One row for each date in `range` on which money moved. */
export function listDailyTakings(db, range) {
  const sumWhere = condition =>
    sql`coalesce(sum(amount_cents) filter (where ${condition}), 0)`;

  return selectTakings(db, range)
    .select([
      'date',
      sumWhere(sql`method = 'cash'`).as('cashCents'),
      sumWhere(sql`method <> 'cash'`).as('electronicCents'),
    ])
    .groupBy('date')
    .execute();
}
