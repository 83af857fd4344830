import { FAILURE_REASON_LABELS } from '@kelpie/rules/billing/cardPayment';
import { formatLongDate } from '@kelpie/rules/billing/documentText';
import { formatCents } from '@kelpie/rules/billing/money';
import {
  getUnallocatedCents,
  PAYMENT_METHOD_LABELS,
} from '@kelpie/rules/billing/payment';
import Chip from '../../../Control/Chip';
import RecordSummary from '../../Invoice/Control/RecordSummary';
import { getPaymentChipProps } from '../getPaymentChipProps';

function getDetail(ticket, payment) {
  const creditCents = getUnallocatedCents(ticket, payment);
  if (creditCents > 0) {
    return `${formatCents(creditCents)} held as credit`;
  }
  return (
    FAILURE_REASON_LABELS[payment.failureReason] ??
    payment.reversalReason ??
    (payment.paidOn && formatLongDate(payment.paidOn))
  );
}

const PaymentSummary = ({ ticket, payment }) => (
  <RecordSummary
    title={PAYMENT_METHOD_LABELS[payment.method]}
    cents={payment.amountCents}
    isCancelled={payment.status === 'failed' || Boolean(payment.reversedAt)}
    chip={<Chip {...getPaymentChipProps(ticket, payment)} />}
    detail={getDetail(ticket, payment)}
  />
);

export default PaymentSummary;
