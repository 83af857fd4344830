import { sql } from 'kysely';

/** The whole row, with the fields that the API omits. `filter` maps a unique field to its value. */
export function findCardPayment(db, filter) {
  return db
    .selectFrom('payments')
    .selectAll()
    .where(builder => builder.and(filter))
    .executeTakeFirst();
}

export function listUnsettledPayments(db) {
  return db
    .selectFrom('payments')
    .selectAll()
    .where(sql`status = 'pending' or is_page_open`)
    .execute();
}

/** `filter` maps a unique field to its value. */
export function findLinkedInvoice(db, filter) {
  return db
    .selectFrom('invoices')
    .selectAll()
    .where(builder => builder.and(filter))
    .where('status', '!=', 'draft')
    .executeTakeFirst();
}

function selectPendingRefunds(db) {
  return db
    .selectFrom('refunds')
    .selectAll()
    .where(sql`status = 'pending'`);
}

export function listPendingRefunds(db) {
  return selectPendingRefunds(db).execute();
}

export function findPendingRefund(db, refundId) {
  return selectPendingRefunds(db).where('id', '=', refundId).executeTakeFirst();
}

export async function updateRefund(db, refundId, values) {
  await db
    .updateTable('refunds')
    .set(values)
    .where('id', '=', refundId)
    .execute();
}
