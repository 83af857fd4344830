export const TICKET_FIELDS = [
  'id',
  'number',
  'customerId',
  'subject',
  'enquiry',
  'status',
  'priority',
  'assigneeId',
  'siteAddress',
  'suburb',
  'scheduledStart',
  'scheduledEnd',
  'duplicateOfId',
  'deleted',
  'createdAt',
  'updatedAt',
  'lastActivityAt',
  'revision',
];

/**
 * In a transaction this also locks the row. Every write to a ticket or to a
 * record on it starts here, so writes to one ticket never interleave.
 */
export function findTicket(db, ticketId) {
  return db
    .selectFrom('tickets')
    .select(TICKET_FIELDS)
    .where('id', '=', ticketId)
    .$if(db.isTransaction, query => query.forNoKeyUpdate())
    .executeTakeFirst();
}

export function insertTicket(db, values) {
  return db
    .insertInto('tickets')
    .values(values)
    .returning(TICKET_FIELDS)
    .executeTakeFirstOrThrow();
}

export function updateTicketRow(db, ticketId, values) {
  return db
    .updateTable('tickets')
    .set(values)
    .where('id', '=', ticketId)
    .returning(TICKET_FIELDS)
    .executeTakeFirstOrThrow();
}

export function listInvoiceStatuses(db, ticketId) {
  return db
    .selectFrom('invoices')
    .select('status')
    .where('ticketId', '=', ticketId)
    .execute();
}

export async function moveDuplicates(db, fromTicketId, toTicketId) {
  await db
    .updateTable('tickets')
    .set({ duplicateOfId: toTicketId })
    .where('duplicateOfId', '=', fromTicketId)
    .execute();
}
