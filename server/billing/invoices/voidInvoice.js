import { canVoidInvoice } from '@kelpie/rules/billing/invoice';
import { formatCents } from '@kelpie/rules/billing/money';
import { RuleError } from '@kelpie/rules/RuleError';
import { recordAuditEvent } from '../../audit/auditQueries.js';
import { withdrawDocumentMail } from '../../messages/messageQueries.js';
import { settleTicket } from '../account/settleTicket.js';
import { releaseInvoiceRecords, updateInvoice } from './invoiceQueries.js';

export async function voidInvoice(context, ticket, invoice, reason) {
  const { db, user, now } = context;
  if (!canVoidInvoice(ticket, invoice)) {
    throw new RuleError(
      'invoice_not_voidable',
      'Only an unpaid invoice can be voided. An admin corrects a paid or adjusted one with an adjustment note',
      409,
    );
  }

  const voidedInvoice = await updateInvoice(db, invoice.id, {
    status: 'void',
    paidCents: 0,
    voidedAt: now,
    voidedBy: user.id,
    voidReason: reason,
  });
  await releaseInvoiceRecords(db, invoice);
  await withdrawDocumentMail(db, invoice, 'The invoice was voided.');
  await settleTicket(context, ticket.id);
  await recordAuditEvent(
    context,
    'money',
    `Voided ${invoice.number} for ${formatCents(invoice.totalCents)} on #${ticket.number}: ${reason}`,
  );
  return voidedInvoice;
}
