import { isLiveInvoice } from '@kelpie/rules/billing/invoice';
import { useNavigation } from '@react-navigation/native';
import Button from '../../../Control/Button';
import InvoiceList from './InvoiceList';
import MarkResolvedButton from './MarkResolvedButton';
import PaymentFrame from './PaymentFrame';

/** A tab after a payment: its result, then the ticket's invoices and what to do next. */
const ResultFrame = ({ frame, children }) => {
  const navigation = useNavigation();
  const { ticket } = frame;

  const footer = (
    <>
      <MarkResolvedButton ticket={ticket} />
      <Button title="Done" variant="secondary" onPress={navigation.goBack} />
    </>
  );

  return (
    <PaymentFrame {...frame} footer={footer}>
      {children}
      {!ticket.isUnavailable && (
        <InvoiceList
          ticket={ticket}
          invoices={ticket.invoices.filter(isLiveInvoice)}
        />
      )}
    </PaymentFrame>
  );
};

export default ResultFrame;
