import { formatCents } from './money.js';

const MIN_CARD_CENTS = 50;

export const NO_PROCESSOR_MESSAGE =
  'An admin must add a card processor to the server’s settings';

export const FAILURE_REASON_LABELS = {
  cancelled: 'Cancelled',
  balance_changed: 'The amount due changed',
  expired: 'The link expired',
  not_opened: 'The card processor didn’t answer',
};

/** Why the balance of `invoice` can't be paid by card, or null if it can. */
export function getCardPaymentError(invoice) {
  if (invoice?.status !== 'sent') {
    return 'A card payment needs an unpaid invoice';
  }
  return invoice.balanceCents < MIN_CARD_CENTS
    ? `A card payment must be at least ${formatCents(MIN_CARD_CENTS)}`
    : null;
}

/** Whether `payment` is for exactly what its invoice still owes. */
export function matchesInvoiceBalance({ invoices }, payment) {
  return invoices.some(
    ({ id, balanceCents }) =>
      id === payment.invoiceId && balanceCents === payment.amountCents,
  );
}

/** Only a card payment is ever pending. */
export function listPendingPayments({ payments }) {
  return payments.filter(payment => payment.status === 'pending');
}
