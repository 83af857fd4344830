import { formatCents } from '@kelpie/rules/billing/money';
import AppText from '../../../Control/AppText';
import Banner from '../../../Control/Banner';
import AmountCard from '../../Invoice/Control/AmountCard';
import ResultFrame from '../Control/ResultFrame';

const CashResult = ({ ticket, cash, frame }) => {
  const syncState = ticket.payments.find(({ id }) => id === cash.id)?.syncState;
  const amount = formatCents(cash.amountCents);

  return (
    <ResultFrame frame={frame}>
      {syncState === 'failed' ? (
        <Banner
          isInline
          tone="danger"
          icon="alert-circle-outline"
          title={`${amount} cash wasn’t recorded`}
          message="The server refused it. It’s kept on this phone, under Needs attention."
        />
      ) : (
        <Banner
          isInline
          tone="success"
          icon="check-circle-outline"
          title={`${amount} cash recorded`}
          message={syncState && 'Saved on this phone'}
        />
      )}
      <AmountCard
        label="Change due"
        cents={cash.receivedCents - cash.amountCents}
        color="success"
      >
        <AppText color="muted">
          from {formatCents(cash.receivedCents)} received
        </AppText>
      </AmountCard>
    </ResultFrame>
  );
};

export default CashResult;
