import { listTotalRows } from '@kelpie/rules/billing/documentText';
import { getLinesError } from '@kelpie/rules/billing/lineItems';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import ButtonRow from '../../../Control/ButtonRow';
import ErrorText from '../../../Control/ErrorText';
import SendButton from '../../../Control/SendButton';
import { selectIsOnline } from '../../../Redux/selectors';
import TotalRows from '../../Invoice/Control/TotalRows';

const InvoiceTabFooter = ({ ticket, draft, isDisabled }) => {
  const navigation = useNavigation();
  const isOnline = useSelector(selectIsOnline);
  const linesError = getLinesError(draft.pricedLines);
  const canSend = !isDisabled && !linesError;

  const sendInvoice = async () => {
    const invoice = await draft.sendInvoice();
    if (invoice && !invoice.buyer.email) {
      navigation.navigate('Invoice', {
        ticketId: ticket.id,
        invoiceId: invoice.id,
      });
    }
  };

  const sendButtonProps = {
    title: ticket.customer.email ? 'Email invoice' : 'Issue invoice',
    isDisabled: !canSend,
    onPress: sendInvoice,
  };

  return (
    <>
      <TotalRows rows={listTotalRows(draft.totals)} />
      <ErrorText message={!isDisabled && linesError} />
      {isOnline ? (
        <ButtonRow
          secondary={{
            title: 'Preview',
            isDisabled: !canSend,
            onPress: draft.previewInvoice,
          }}
          primary={sendButtonProps}
        />
      ) : (
        <SendButton {...sendButtonProps} />
      )}
    </>
  );
};

export default InvoiceTabFooter;
