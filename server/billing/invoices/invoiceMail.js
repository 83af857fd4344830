import {
  formatLongDate,
  listInvoiceTotalRows,
  formatTotalRows,
} from '@kelpie/rules/billing/documentText';
import {
  getBuyerEmail,
  isAdjustedToZero,
  isLiveInvoice,
} from '@kelpie/rules/billing/invoice';
import { formatCents } from '@kelpie/rules/billing/money';
import { RuleError } from '@kelpie/rules/RuleError';
import { addPayUrl } from '../../card/payLinks.js';
import { queueBillingMail } from '../billingMail.js';
import { renderInvoicePdf } from './invoicePdf.js';
import { buildPaymentInstructions } from './paymentInstructions.js';

export function buildInvoiceMailContent(invoice) {
  const heading = `Tax invoice ${invoice.number}`;
  const introduction = `Your tax invoice for job ${invoice.reference} is attached.`;
  const details = formatTotalRows(listInvoiceTotalRows(invoice));

  if (invoice.status === 'paid') {
    const outcome = isAdjustedToZero(invoice)
      ? 'There is nothing to pay.'
      : 'It is paid in full. Thank you.';
    return { heading, paragraphs: [introduction, outcome], details };
  }
  const instructions = buildPaymentInstructions(invoice);
  return {
    heading,
    paragraphs: [
      introduction,
      `${formatCents(invoice.balanceCents)} is due by ${formatLongDate(invoice.dueDate)}. ${instructions.text}`,
    ],
    details: [...details, ...instructions.details],
    button: instructions.url && { label: 'Pay now', url: instructions.url },
  };
}

/** Queues the invoice's email with its PDF, and resolves to the Message. */
export async function queueInvoiceMail(context, ticket, invoice) {
  if (!isLiveInvoice(invoice)) {
    throw new RuleError(
      'invoice_not_issued',
      'A draft or void invoice can’t be emailed',
      409,
    );
  }
  const linkedInvoice = await addPayUrl(context, invoice);
  return queueBillingMail(context, ticket, {
    kind: 'invoice',
    documentId: invoice.id,
    address: getBuyerEmail(ticket, invoice),
    subject: `Tax invoice ${invoice.number} from ${invoice.seller.name}`,
    content: buildInvoiceMailContent(linkedInvoice),
    files: [await renderInvoicePdf(linkedInvoice)],
  });
}
