import { isAdmin } from '../permissions.js';
import { RuleError } from '../RuleError.js';
import { getBuyerEmail, isLiveInvoice } from './invoice.js';
import { formatCents, sumCents } from './money.js';

export const PAYMENT_METHOD_LABELS = {
  cash: 'Cash',
  card: 'Card',
  bank_transfer: 'Bank transfer',
  eftpos: 'EFTPOS',
};

export function isReceivedPayment(payment) {
  return payment.status === 'succeeded' && !payment.reversedAt;
}

/** Where a receipt for `payment` goes. May be empty. */
export function getPayerEmail(ticket, payment) {
  const invoice = ticket.invoices
    .filter(isLiveInvoice)
    .find(({ id }) => id === payment.invoiceId);
  return invoice ? getBuyerEmail(ticket, invoice) : ticket.customer.email;
}

export function listPaymentAllocations({ allocations }, payment) {
  return allocations.filter(({ paymentId }) => paymentId === payment.id);
}

/** A pending refund counts, so the same money can't be refunded twice. */
export function getRefundedCents({ refunds }, payment) {
  return sumCents(
    refunds.filter(
      refund => refund.paymentId === payment.id && refund.status !== 'failed',
    ),
  );
}

/** What the business still holds of `payment`. */
export function getNetCents(account, payment) {
  return isReceivedPayment(payment)
    ? payment.amountCents - getRefundedCents(account, payment)
    : 0;
}

/** The part of `payment` that is held and pays no invoice. */
export function getUnallocatedCents(account, payment) {
  return (
    getNetCents(account, payment) -
    sumCents(listPaymentAllocations(account, payment))
  );
}

/** Limited to the account's credit, so a refund never makes a paid invoice owing again. */
export function getRefundableCents(account, payment) {
  return Math.min(getNetCents(account, payment), account.creditCents);
}

/** Why `amountCents` of `payment` can't be refunded, or null if it can. */
export function getRefundError(account, payment, amountCents) {
  const refundableCents = getRefundableCents(account, payment);
  if (amountCents <= refundableCents) {
    return null;
  }
  return amountCents <= getNetCents(account, payment)
    ? `The customer is ${formatCents(account.creditCents)} in credit. To refund more, first reduce the invoice with an adjustment note`
    : `No more than ${formatCents(refundableCents)} of this payment can be refunded`;
}

/** The RuleError that stops `user` from reversing `payment`, or null. */
export function getReversalError(user, account, payment) {
  if (payment.method === 'card') {
    return new RuleError(
      'payment_not_reversible',
      'A card payment is refunded, not reversed',
    );
  }
  if (!isAdmin(user) && payment.recordedBy !== user.id) {
    return new RuleError(
      'forbidden',
      'Only the person who recorded this payment, or an admin, can reverse it',
      403,
    );
  }
  if (getNetCents(account, payment) !== payment.amountCents) {
    return new RuleError(
      'payment_not_reversible',
      'This payment has already been reversed or refunded',
      409,
    );
  }
  return null;
}
