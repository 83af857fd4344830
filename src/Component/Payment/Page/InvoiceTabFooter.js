import { listTotalRows } from '@kelpie/rules/documentText';
import { getLinesError } from '@kelpie/rules/lineItems';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import Button from '../../../Control/Button';
import ButtonRow from '../../../Control/ButtonRow';
import ErrorText from '../../../Control/ErrorText';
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
          primary={{
            title: ticket.customer.email ? 'Email invoice' : 'Issue invoice',
            isDisabled: !canSend,
            onPress: sendInvoice,
          }}
        />
      ) : (
        <Button title="Connect to send" icon="cloud-off-outline" isDisabled />
      )}
    </>
  );
};

export default InvoiceTabFooter;
