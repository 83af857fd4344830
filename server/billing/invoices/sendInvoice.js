import { assertBusinessSetUp } from '@kelpie/rules/billing/invoice';
import { assertPartNotInvoiced } from '@kelpie/rules/billing/parts';
import { addDays, toLocalDate } from '@kelpie/rules/dates/businessTime';
import { RuleError } from '@kelpie/rules/RuleError';
import { getBusiness } from '../../business/businessQueries.js';
import { getRecord } from '../account/accountAccess.js';
import { settleTicket } from '../account/settleTicket.js';
import { canEmailAddress } from '../billingMail.js';
import { takeDocumentNumber } from '../documentNumbers.js';
import { buildParties } from '../parties.js';
import { queueInvoiceMail } from './invoiceMail.js';
import { linkInvoiceRecords, updateInvoice } from './invoiceQueries.js';
import { getInvoiceableEntry } from './saveDraftInvoice.js';

/** The fields that an invoice would be given if it were issued at `now`. */
export function buildIssueFields(business, ticket, now) {
  const issueDate = toLocalDate(now, business.timeZone);
  return {
    ...buildParties(business, ticket),
    issueDate,
    dueDate: addDays(issueDate, business.paymentTermsDays),
  };
}

function assertTimeUnchanged(ticket, draft) {
  for (const { timeEntryId, minutes } of draft.lines) {
    if (
      timeEntryId &&
      getInvoiceableEntry(ticket, timeEntryId).minutes !== minutes
    ) {
      throw new RuleError(
        'time_changed',
        'The logged time has changed. Check the invoice and send it again',
        409,
      );
    }
  }
}

/** Issues a draft, and emails it if the customer has an address. An issued invoice is returned unchanged. */
export async function sendInvoice(context, ticket, invoice) {
  if (invoice.status !== 'draft') {
    return invoice;
  }
  const { db, user, now } = context;
  const business = await getBusiness(db);
  assertBusinessSetUp(business, invoice.lines);
  assertTimeUnchanged(ticket, invoice);
  const partIds = invoice.lines.flatMap(line => line.partId ?? []);
  for (const partId of partIds) {
    assertPartNotInvoiced(getRecord(ticket.parts, partId, 'part'));
  }

  const issueFields = buildIssueFields(business, ticket, now);
  await linkInvoiceRecords(db, invoice.id, {
    timeEntries: invoice.lines.flatMap(line => line.timeEntryId ?? []),
    parts: partIds,
  });
  await updateInvoice(db, invoice.id, {
    ...issueFields,
    number: await takeDocumentNumber(db, 'INV', issueFields.issueDate),
    status: 'sent',
    sentAt: now,
    sentBy: user.id,
  });

  const settledTicket = await settleTicket(context, ticket.id);
  const sentInvoice = getRecord(settledTicket.invoices, invoice.id, 'invoice');
  if (canEmailAddress(context, sentInvoice.buyer.email)) {
    await queueInvoiceMail(context, settledTicket, sentInvoice);
  }
  return sentInvoice;
}
