import { DAY_MS, addDuration } from '@kelpie/rules/dates/duration';
import { isAnyOf } from '../../database/expressions.js';

const DRAFT_RETENTION_MS = 7 * DAY_MS;
const INVOICED_TABLES = ['timeEntries', 'parts', 'quotes'];

const INVOICE_FIELDS = [
  'id',
  'ticketId',
  'number',
  'status',
  'lines',
  'subtotalCents',
  'gstCents',
  'totalCents',
  'adjustedCents',
  'paidCents',
  'balanceCents',
  'seller',
  'buyer',
  'reference',
  'issueDate',
  'dueDate',
  'sentAt',
  'sentBy',
  'voidedAt',
  'voidedBy',
  'voidReason',
  'createdAt',
];

export const invoiceSection = {
  name: 'invoices',
  table: 'invoices',
  fields: INVOICE_FIELDS,
};

/** Inserts a draft, or replaces the same ticket's draft of that id. Undefined if another invoice has the id. */
export function upsertDraftInvoice(db, { id, lines, ...values }) {
  const row = { ...values, lines: JSON.stringify(lines), status: 'draft' };
  return db
    .insertInto('invoices')
    .values({ id, ...row })
    .onConflict(conflict =>
      conflict
        .column('id')
        .doUpdateSet(row)
        .where('invoices.status', '=', 'draft')
        .where('invoices.ticketId', '=', row.ticketId),
    )
    .returning(INVOICE_FIELDS)
    .executeTakeFirst();
}

export async function isInvoiceOnTicket(db, invoiceId, ticketId) {
  const invoice = await db
    .selectFrom('invoices')
    .select('ticketId')
    .where('id', '=', invoiceId)
    .executeTakeFirst();
  return invoice?.ticketId === ticketId;
}

export function updateInvoice(db, invoiceId, values) {
  return db
    .updateTable('invoices')
    .set(values)
    .where('id', '=', invoiceId)
    .returning(INVOICE_FIELDS)
    .executeTakeFirstOrThrow();
}

/** `recordIds` maps names in INVOICED_TABLES to the ids of the rows to link. */
export async function linkInvoiceRecords(db, invoiceId, recordIds) {
  for (const table of INVOICED_TABLES) {
    if (recordIds[table]?.length > 0) {
      await db
        .updateTable(table)
        .set({ invoiceId })
        .where(isAnyOf('id', recordIds[table]))
        .execute();
    }
  }
}

export async function releaseInvoiceRecords(db, invoice) {
  for (const table of INVOICED_TABLES) {
    await db
      .updateTable(table)
      .set({ invoiceId: null })
      .where('ticketId', '=', invoice.ticketId)
      .where('invoiceId', '=', invoice.id)
      .execute();
  }
}

export async function deleteAbandonedDrafts({ db, clock }) {
  await db
    .deleteFrom('invoices')
    .where('status', '=', 'draft')
    .where('createdAt', '<', addDuration(clock.now(), -DRAFT_RETENTION_MS))
    .execute();
}
