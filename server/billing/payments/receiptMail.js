import { RuleError } from '@kelpie/rules/RuleError';
import { formatLongDate } from '@kelpie/rules/documentText';
import { formatCents } from '@kelpie/rules/money';
import {
  PAYMENT_METHOD_LABELS,
  getPayerEmail,
  getRefundedCents,
  isReceivedPayment,
} from '@kelpie/rules/payment';
import { getRecord } from '../account/accountAccess.js';
import { queueBillingMail, toMailDetails } from '../billingMail.js';

function listAllocationRows(ticket, payment) {
  return ticket.allocations
    .filter(({ paymentId }) => paymentId === payment.id)
    .map(({ invoiceId, amountCents }) => ({
      label: `Applied to ${getRecord(ticket.invoices, invoiceId, 'invoice').number}`,
      cents: amountCents,
    }));
}

function listReceiptDetails(ticket, payment) {
  const optionalRows = [
    { label: 'Cash received', cents: payment.receivedCents },
    { label: 'Change given', cents: payment.changeCents },
    ...listAllocationRows(ticket, payment),
    { label: 'Refunded', cents: getRefundedCents(ticket, payment) },
    { label: 'Credit on this job', cents: ticket.creditCents },
  ];
  return [
    ['Date', formatLongDate(payment.paidOn)],
    ['Paid by', PAYMENT_METHOD_LABELS[payment.method]],
    ...(payment.reference ? [['Reference', payment.reference]] : []),
    ...toMailDetails([
      { label: 'Amount', cents: payment.amountCents },
      ...optionalRows.filter(row => row.cents > 0),
      { label: 'Balance due', cents: ticket.balanceCents },
    ]),
  ];
}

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
      details: listReceiptDetails(ticket, payment),
    },
  });
}
