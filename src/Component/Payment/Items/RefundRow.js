import { PAYMENT_METHOD_LABELS } from '@kelpie/rules/billing/payment';
import Chip from '../../../Control/Chip';
import RecordSummary from '../../Invoice/Control/RecordSummary';
import TimelineCard from '../../TicketDetail/Control/TimelineCard';

const STATUS_CHIPS = {
  pending: { label: 'Pending', tone: 'warning' },
  succeeded: { label: 'Refunded', tone: 'neutral' },
  failed: { label: 'Failed', tone: 'danger' },
};

const RefundRow = ({ ticket, record }) => {
  const { method } = ticket.payments.find(({ id }) => id === record.paymentId);

  return (
    <TimelineCard
      record={record}
      icon="cash-refund"
      title="Refund"
      userId={record.recordedBy}
    >
      <RecordSummary
        title={`${PAYMENT_METHOD_LABELS[method]} refund`}
        cents={-record.amountCents}
        isCancelled={record.status === 'failed'}
        chip={<Chip {...STATUS_CHIPS[record.status]} />}
        detail={record.reason}
      />
    </TimelineCard>
  );
};

export default RefundRow;
