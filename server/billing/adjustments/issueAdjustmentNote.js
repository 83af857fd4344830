import {
  calculateAdjustment,
  getAdjustmentError,
  getBuyerEmail,
} from '@kelpie/rules/billing/invoice';
import { formatCents } from '@kelpie/rules/billing/money';
import { RuleError } from '@kelpie/rules/RuleError';
import { recordAuditEvent } from '../../audit/auditQueries.js';
import { getBusinessDate } from '../../business/businessDate.js';
import { getRecord } from '../account/accountAccess.js';
import { settleTicket } from '../account/settleTicket.js';
import { canEmailAddress } from '../billingMail.js';
import { takeDocumentNumber } from '../documentNumbers.js';
import { queueAdjustmentMail } from './adjustmentDocuments.js';
import { insertAdjustmentNote } from './adjustmentQueries.js';

/** Changes the price of an issued invoice, and emails the note if the buyer has an address. */
export async function issueAdjustmentNote(context, ticket, invoice, input) {
  const { db, user, now } = context;
  const amounts = calculateAdjustment(ticket, invoice, input.subtotalCents);
  const errorMessage = getAdjustmentError(invoice, amounts);
  if (errorMessage) {
    throw new RuleError('invalid_adjustment', errorMessage);
  }

  const issueDate = await getBusinessDate(context);
  const note = await insertAdjustmentNote(db, {
    ...input,
    ...amounts,
    ticketId: ticket.id,
    invoiceId: invoice.id,
    number: await takeDocumentNumber(db, 'ADJ', issueDate),
    issueDate,
    issuedBy: user.id,
    createdAt: now,
  });
  await recordAuditEvent(
    context,
    'money',
    `Adjusted ${invoice.number} by ${formatCents(note.totalCents)} with ${note.number} on #${ticket.number}: ${note.reason}`,
  );

  const settledTicket = await settleTicket(context, ticket.id);
  if (canEmailAddress(context, getBuyerEmail(ticket, invoice))) {
    const adjustedInvoice = getRecord(
      settledTicket.invoices,
      invoice.id,
      'invoice',
    );
    await queueAdjustmentMail(context, settledTicket, adjustedInvoice, note);
  }
  return note;
}
