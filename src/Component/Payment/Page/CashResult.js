import { isLiveInvoice } from '@kelpie/rules/invoice';
import { formatCents } from '@kelpie/rules/money';
import { useNavigation } from '@react-navigation/native';
import AppText from '../../../Control/AppText';
import Banner from '../../../Control/Banner';
import Button from '../../../Control/Button';
import AmountCard from '../../Invoice/Control/AmountCard';
import InvoiceList from '../Control/InvoiceList';
import MarkResolvedButton from '../Control/MarkResolvedButton';
import PaymentFrame from '../Control/PaymentFrame';

const CashResult = ({ ticket, cash, frame }) => {
  const navigation = useNavigation();
  const syncState = ticket.payments.find(({ id }) => id === cash.id)?.syncState;
  const amount = formatCents(cash.amountCents);

  const footer = (
    <>
      <MarkResolvedButton ticket={ticket} />
      <Button
        title="Done"
        variant="secondary"

        onPress={navigation.goBack}
      />
    </>
  );

  return (
    <PaymentFrame {...frame} footer={footer}>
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
      {!ticket.isUnavailable && (
        <InvoiceList
          ticket={ticket}
          invoices={ticket.invoices.filter(isLiveInvoice)}
        />
      )}
    </PaymentFrame>
  );
};

export default CashResult;
