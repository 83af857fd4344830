import { getRefundedCents } from '@kelpie/rules/billing/payment';

export function getPaymentChipProps(ticket, payment) {
  if (payment.status === 'pending') {
    return { label: 'Pending', tone: 'warning' };
  }
  if (payment.status === 'failed') {
    return {
      label: payment.syncState ? 'Not recorded' : 'Failed',
      tone: 'danger',
    };
  }
  if (payment.reversedAt) {
    return { label: 'Reversed', tone: 'neutral' };
  }
  const refundedCents = getRefundedCents(ticket, payment);
  if (refundedCents > 0) {
    const isPartial = refundedCents < payment.amountCents;
    return { label: isPartial ? 'Part refunded' : 'Refunded', tone: 'neutral' };
  }
  return {
    label: payment.method === 'card' ? 'Succeeded' : 'Received',
    tone: 'success',
    icon: 'check',
  };
}
