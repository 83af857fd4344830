import { precompileQuery } from '../database/precompileQuery.js';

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

function buildTicketQuery(db, { id }) {
  return db.selectFrom('tickets').select(TICKET_FIELDS).where('id', '=', id);
}

const selectTicket = precompileQuery(buildTicketQuery);

const selectLockedTicket = precompileQuery((db, values) =>
  buildTicketQuery(db, values).forNoKeyUpdate(),
);

const insertRow = precompileQuery((db, values) =>
  db.insertInto('tickets').values(values).returning(TICKET_FIELDS),
);

const updateRow = precompileQuery((db, { id, ...values }) =>
  db
    .updateTable('tickets')
    .set(values)
    .where('id', '=', id)
    .returning(TICKET_FIELDS),
);

/**
 * In a transaction this also locks the row. Every write to a ticket or to a
 * record on it starts here, so writes to one ticket never interleave.
 */
export async function findTicket(db, id) {
  const selectRows = db.isTransaction ? selectLockedTicket : selectTicket;
  const [ticket] = await selectRows(db, { id });
  return ticket;
}

export async function insertTicket(db, values) {
  const [ticket] = await insertRow(db, values);
  return ticket;
}

export async function updateTicketRow(db, id, values) {
  const [ticket] = await updateRow(db, { ...values, id });
  return ticket;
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
