const PAYMENT_FIELDS = [
  'id',
  'ticketId',
  'invoiceId',
  'method',
  'amountCents',
  'receivedCents',
  'changeCents',
  'processorRef',
  'status',
  'payUrl',
  'declined',
  'failureReason',
  'reference',
  'paidOn',
  'recordedBy',
  'reversedAt',
  'reversedBy',
  'reversalReason',
  'createdAt',
];

const REFUND_FIELDS = [
  'id',
  'ticketId',
  'paymentId',
  'amountCents',
  'reason',
  'status',
  'processorRef',
  'refundedOn',
  'recordedBy',
  'createdAt',
];

export const paymentSection = {
  name: 'payments',
  table: 'payments',
  fields: PAYMENT_FIELDS,
};

export const refundSection = {
  name: 'refunds',
  table: 'refunds',
  fields: REFUND_FIELDS,
};

export function findPayment(db, paymentId) {
  return db
    .selectFrom('payments')
    .select(PAYMENT_FIELDS)
    .where('id', '=', paymentId)
    .executeTakeFirst();
}

export function insertPayment(db, values) {
  return db
    .insertInto('payments')
    .values(values)
    .returning(PAYMENT_FIELDS)
    .executeTakeFirstOrThrow();
}

export function updatePayment(db, paymentId, values) {
  return db
    .updateTable('payments')
    .set(values)
    .where('id', '=', paymentId)
    .returning(PAYMENT_FIELDS)
    .executeTakeFirstOrThrow();
}

export function insertRefund(db, values) {
  return db
    .insertInto('refunds')
    .values(values)
    .returning(REFUND_FIELDS)
    .executeTakeFirstOrThrow();
}
