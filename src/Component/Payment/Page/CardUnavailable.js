import Button from '../../../Control/Button';
import EmptyState from '../../../Control/EmptyState';
import PaymentFrame from '../Control/PaymentFrame';

const BUTTON_TITLES = { invoice: 'Create an invoice', cash: 'Take cash' };

const CardUnavailable = ({ frame, title, message, nextTab = 'cash' }) => (
  <PaymentFrame
    {...frame}
    footer={
      <Button
        title={BUTTON_TITLES[nextTab]}
        onPress={() => frame.onTabChange(nextTab)}
      />
    }
  >
    <EmptyState
      icon="credit-card-off-outline"
      title={title}
      message={message}
    />
  </PaymentFrame>
);

export default CardUnavailable;
