import { settleAccount } from '@kelpie/rules/billing/account';
import { errors } from '../../errors.js';
import { getVisibleTicket } from '../../tickets/ticketAccess.js';
import { findTicketDocument } from '../../tickets/ticketDocument.js';

/**
 * A ticket document with the fields of `settleAccount`, which billing functions
 * take as `ticket`. In a transaction the ticket is locked.
 */
export async function getVisibleAccount(context, ticketId) {
  await getVisibleTicket(context, ticketId);
  const ticket = await findTicketDocument(context.db, ticketId);
  return { ...ticket, ...settleAccount(ticket) };
}

/** Looks only in one ticket's `records`, so an id from another ticket is a 404. */
export function getRecord(records, recordId, recordName) {
  const record = records.find(({ id }) => id === recordId);
  if (!record) {
    throw errors.notFound(recordName);
  }
  return record;
}

/** For a route under `/tickets/:id/invoices/:invoiceId`. */
export async function getVisibleInvoice(context) {
  const { id, invoiceId } = context.params;
  const ticket = await getVisibleAccount(context, id);
  return { ticket, invoice: getRecord(ticket.invoices, invoiceId, 'invoice') };
}

/** For a route under `/tickets/:id/payments/:paymentId`. */
export async function getVisiblePayment(context) {
  const { id, paymentId } = context.params;
  const ticket = await getVisibleAccount(context, id);
  return { ticket, payment: getRecord(ticket.payments, paymentId, 'payment') };
}
