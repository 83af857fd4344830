import { useNavigation } from '@react-navigation/native';
import Button from '../../../Control/Button';
import InvoiceQuoteButton from '../Control/InvoiceQuoteButton';
import { useQuoteState } from '../useQuoteState';

/** The next step for a quote in its current state. */
const QuoteFooter = ({ ticket, quote, onAnswer, onCopy }) => {
  const navigation = useNavigation();

  const openInvoice = () =>
    navigation.navigate('Invoice', {
      ticketId: ticket.id,
      invoiceId: quote.invoiceId,
    });

  switch (useQuoteState(quote)) {
    case 'sent':
      return <Button title="Record the answer" onPress={onAnswer} />;
    case 'accepted':
      return <InvoiceQuoteButton ticket={ticket} quote={quote} />;
    case 'invoiced':
      return <Button title="Open invoice" onPress={openInvoice} />;
    default:
      return <Button title="Quote again" onPress={onCopy} />;
  }
};

export default QuoteFooter;
