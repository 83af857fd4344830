import { getCardPaymentError } from '@kelpie/rules/billing/cardPayment';
import { z } from 'zod';
import { findLinkedInvoice } from './cardQueries.js';

export const tokenParamsSchema = z.object({
  token: z.string().regex(/^[\w-]{16,32}$/),
});

export function buildPaymentUrl({ publicUrl }, payment) {
  return `${publicUrl}/pay/${payment.payToken}`;
}

export function buildResultUrl(settings, payment) {
  return `${buildPaymentUrl(settings, payment)}/result`;
}

export function buildInvoiceUrl({ publicUrl }, invoice) {
  return `${publicUrl}/pay/invoice/${invoice.payToken}`;
}

export function canPayByCard({ cardProcessor }, invoice) {
  return Boolean(cardProcessor) && !getCardPaymentError(invoice);
}

/** `invoice` for its email or PDF, with a `payUrl` if it can be paid by card. */
export async function addPayUrl(context, invoice) {
  if (!canPayByCard(context, invoice)) {
    return invoice;
  }
  const row = await findLinkedInvoice(context.db, { id: invoice.id });
  return { ...invoice, payUrl: buildInvoiceUrl(context.settings, row) };
}
