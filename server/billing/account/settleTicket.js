import { isDeepStrictEqual } from 'node:util';
import { settleAccount } from '@kelpie/rules/billing/account';
import { getStatusAfterSettlement } from '@kelpie/rules/tickets/ticketStatus';
import { failOutdatedCardPayments } from '../../card/failCardPayment.js';
import { findTicketDocument } from '../../tickets/ticketDocument.js';
import { updateTicket } from '../../tickets/updateTicket.js';
import { updateInvoice } from '../invoices/invoiceQueries.js';
import { replaceAllocations } from './accountQueries.js';

/**
 * Brings a locked ticket's allocations, invoice balances and status up to date.
 * Every change to a ticket's money ends with this call. Resolves to the settled
 * ticket, in the shape of `getVisibleAccount`.
 */
export async function settleTicket(context, ticketId) {
  const ticket = await findTicketDocument(context.db, ticketId);
  const account = settleAccount(ticket);

  if (!isDeepStrictEqual(account.allocations, ticket.allocations)) {
    await replaceAllocations(context, ticketId, account.allocations);
  }

  const changedInvoices = account.invoices.filter(
    (invoice, index) => !isDeepStrictEqual(invoice, ticket.invoices[index]),
  );
  for (const { id, status, adjustedCents, paidCents } of changedInvoices) {
    await updateInvoice(context.db, id, { status, adjustedCents, paidCents });
  }
  await failOutdatedCardPayments(context.db, account);

  const status = getStatusAfterSettlement(ticket.status, account.invoices);
  await updateTicket({ ...context, user: undefined }, ticket, { status });

  return { ...ticket, ...account, status };
}
