import { FAILURE_REASON_LABELS } from '@kelpie/rules/billing/cardPayment';
import Button from '../../../Control/Button';
import EmptyState from '../../../Control/EmptyState';
import PaymentFrame from '../Control/PaymentFrame';

const CardFailed = ({ frame, reason, onRestart }) => (
  <PaymentFrame
    {...frame}
    footer={<Button title="Start again" onPress={onRestart} />}
  >
    <EmptyState
      icon="credit-card-remove-outline"
      tone="danger"
      title="Card payment failed"
      message={`${FAILURE_REASON_LABELS[reason]}. Start again for a new QR code.`}
    />
  </PaymentFrame>
);

export default CardFailed;
