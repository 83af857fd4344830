import { listPaymentDetails } from '@kelpie/rules/billing/documentText';
import { formatCents } from '@kelpie/rules/billing/money';
import {
  getPayerEmail,
  isReceivedPayment,
} from '@kelpie/rules/billing/payment';
import { RuleError } from '@kelpie/rules/RuleError';
import { canEmailAddress, queueBillingMail } from '../billingMail.js';

/** Queues a receipt for a payment on a settled `ticket`, and resolves to the Message. */
export function queueReceiptMail(context, ticket, payment) {
  if (!isReceivedPayment(payment)) {
    throw new RuleError(
      'payment_not_received',
      'This payment wasn’t received, so it has no receipt',
      409,
    );
  }
  const amount = formatCents(payment.amountCents);

  return queueBillingMail(context, ticket, {
    kind: 'receipt',
    documentId: payment.id,
    address: getPayerEmail(ticket, payment),
    subject: `Receipt for your payment of ${amount}`,
    content: {
      heading: 'Receipt',
      paragraphs: [
        `Thank you. We have received ${amount} for job #${ticket.number} ${ticket.subject}.`,
      ],
      details: [
        ['Amount', amount],
        ...listPaymentDetails(ticket, payment),
        ['Balance due', formatCents(ticket.balanceCents)],
      ],
    },
  });
}

/** Queues a receipt if the payer can be emailed, and never refuses the payment. */
export async function queueAutomaticReceipt(context, ticket, payment) {
  if (
    !ticket.deleted &&
    canEmailAddress(context, getPayerEmail(ticket, payment))
  ) {
    await queueReceiptMail(context, ticket, payment);
  }
}
