import moment from 'moment-timezone';
import { FAILURE_REASON_LABELS } from './cardPayment.js';
import { GST_PERCENT, formatCents } from './money.js';
import {
  PAYMENT_METHOD_LABELS,
  getRefundedCents,
  getUnallocatedCents,
  listPaymentAllocations,
} from './payment.js';

/** A 'YYYY-MM-DD' date as "9 January 2027". */
export function formatLongDate(date) {
  return moment.utc(date).format('D MMMM YYYY');
}

/** The `{ label, cents }` rows under a document's lines. The last is the one to emphasise. */
export function listTotalRows({ subtotalCents, gstCents, totalCents }) {
  return [
    { label: 'Subtotal', cents: subtotalCents },
    { label: `GST ${GST_PERCENT}%`, cents: gstCents },
    { label: 'Total', cents: totalCents },
  ];
}

/** The screen, the email and the PDF all show these rows, so they can't disagree. */
export function listInvoiceTotalRows(invoice) {
  return [
    ...listTotalRows(invoice),
    ...(invoice.adjustedCents === 0
      ? []
      : [{ label: 'Adjustments', cents: invoice.adjustedCents }]),
    { label: 'Amount paid', cents: invoice.paidCents },
    { label: 'Balance due', cents: invoice.balanceCents },
  ];
}

export function listAdjustmentRows({ subtotalCents, gstCents, totalCents }) {
  return [
    { label: 'Change in price', cents: subtotalCents },
    { label: 'Change in GST', cents: gstCents },
    { label: 'Total change', cents: totalCents },
  ];
}

/** `totalRows` as `[label, value]` pairs, for an email or a web page. */
export function formatTotalRows(totalRows) {
  return totalRows.map(({ label, cents }) => [label, formatCents(cents)]);
}

/** The `[label, value]` pairs of a payment's receipt and screen. */
export function listPaymentDetails(account, payment) {
  const getInvoiceNumber = invoiceId =>
    account.invoices.find(({ id }) => id === invoiceId).number;
  const amounts = [
    ['Cash received', payment.receivedCents],
    ['Change given', payment.changeCents],
    ...listPaymentAllocations(account, payment).map(allocation => [
      `Applied to ${getInvoiceNumber(allocation.invoiceId)}`,
      allocation.amountCents,
    ]),
    ['Held as credit', getUnallocatedCents(account, payment)],
    ['Refunded', getRefundedCents(account, payment)],
  ];

  return [
    ['Date', payment.paidOn && formatLongDate(payment.paidOn)],
    ['Paid by', PAYMENT_METHOD_LABELS[payment.method]],
    ['Reference', payment.reference || payment.processorRef],
    ...amounts.map(([label, cents]) => [label, cents && formatCents(cents)]),
    ['Reason for failure', FAILURE_REASON_LABELS[payment.failureReason]],
    ['Reason for reversal', payment.reversalReason],
  ].filter(([, value]) => value);
}
