import { isInvoiceableTime } from '@kelpie/rules/billing/invoice';
import { isInvoiceablePart } from '@kelpie/rules/billing/parts';
import { isInvoiceableQuote } from '@kelpie/rules/billing/quote';
import { RuleError } from '@kelpie/rules/RuleError';
import { getRecord } from '../billing/account/accountAccess.js';
import { linkInvoiceRecords } from '../billing/invoices/invoiceQueries.js';
import { saveDraftInvoice } from '../billing/invoices/saveDraftInvoice.js';
import { sendInvoice } from '../billing/invoices/sendInvoice.js';

/**
 * Issues the invoice of an accepted quote, or returns the one it already has.
 * The ticket's time and parts, apart from `extraIds`, are linked to the invoice
 * without lines of their own, because the quoted price covers them.
 */
export async function invoiceQuote(context, ticket, quote, extraIds = []) {
  if (quote.invoiceId) {
    return getRecord(ticket.invoices, quote.invoiceId, 'invoice');
  }
  if (!isInvoiceableQuote(quote)) {
    throw new RuleError(
      'quote_not_accepted',
      'Only an accepted quote can be invoiced',
      409,
    );
  }

  const listCoveredIds = records =>
    records.map(({ id }) => id).filter(id => !extraIds.includes(id));
  const draft = await saveDraftInvoice(context, ticket, {
    timeEntryIds: [],
    partIds: [],
    lines: quote.lines.map(line => ({ ...line, quoteId: quote.id })),
  });
  await linkInvoiceRecords(context.db, draft.id, {
    quotes: [quote.id],
    timeEntries: listCoveredIds(ticket.timeEntries.filter(isInvoiceableTime)),
    parts: listCoveredIds(ticket.parts.filter(isInvoiceablePart)),
  });
  return sendInvoice(context, ticket, draft);
}
