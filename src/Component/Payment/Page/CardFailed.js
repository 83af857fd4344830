import Button from '../../../Control/Button';
import EmptyState from '../../../Control/EmptyState';
import PaymentFrame from '../Control/PaymentFrame';

const MESSAGES_BY_REASON = {
  cancelled: 'It was cancelled.',
  balance_changed: 'The amount due changed, so it was cancelled.',
  expired: 'The link expired before the customer paid.',
  not_opened: 'The card processor didn’t answer.',
};

const CardFailed = ({ frame, reason, onRestart }) => (
  <PaymentFrame
    {...frame}
    footer={<Button title="Start again" onPress={onRestart} />}
  >
    <EmptyState
      icon="credit-card-remove-outline"
      tone="danger"
      title="Card payment failed"
      message={MESSAGES_BY_REASON[reason]}
    />
  </PaymentFrame>
);

export default CardFailed;
