import { listTotalRows } from '@kelpie/rules/billing/documentText';
import {
  calculateTotals,
  getLinesError,
  priceLine,
} from '@kelpie/rules/billing/lineItems';
import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { sendQuote } from '../../../API/QuoteAPI';
import ErrorText from '../../../Control/ErrorText';
import SendButton from '../../../Control/SendButton';
import { sendQueuedWork } from '../../../Controller/Billing/invoiceDraft';
import { removeQuoteDraft } from '../../../Controller/Billing/quoteDraft';
import { useServerWrite } from '../../../Hooks/useServerWrite';
import TotalRows from '../../Invoice/Control/TotalRows';

const NewQuoteFooter = ({ ticket, draft, isDisabled }) => {
  const ticketId = ticket.id;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const writeQuote = useServerWrite(sendQuote);
  const pricedLines = draft.lines.map(priceLine);
  const linesError = getLinesError(pricedLines);

  const sendDraft = async () => {
    await dispatch(sendQueuedWork(ticketId, []));
    const quote = await writeQuote({ ticketId, ...draft });
    if (!quote) {
      return;
    }
    if (navigation.isFocused()) {
      navigation.replace('Quote', { ticketId, quoteId: quote.id });
    }
    await dispatch(removeQuoteDraft(ticketId));
  };

  return (
    <>
      <TotalRows rows={listTotalRows(calculateTotals(pricedLines))} />
      <ErrorText message={linesError} />
      <SendButton
        title={ticket.customer.email ? 'Email quote' : 'Issue quote'}
        isDisabled={isDisabled || Boolean(linesError)}
        onPress={sendDraft}
      />
    </>
  );
};

export default NewQuoteFooter;
