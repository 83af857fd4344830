import moment from 'moment-timezone';
import { GST_PERCENT } from './money.js';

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
