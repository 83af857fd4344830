import { formatCents } from '@kelpie/rules/billing/money';
import { useDispatch, useSelector } from 'react-redux';
import { invoiceQuote } from '../../../API/QuoteAPI';
import SendButton from '../../../Control/SendButton';
import { sendQueuedWork } from '../../../Controller/Billing/invoiceDraft';
import { saveQuoteExtraIds } from '../../../Controller/Billing/quoteDraft';
import { useServerWrite } from '../../../Hooks/useServerWrite';
import { selectQuoteExtraIds } from '../../../Redux/quoteSelectors';

/** Issues the invoice of an accepted quote. */
const InvoiceQuoteButton = ({ ticket, quote }) => {
  const dispatch = useDispatch();
  const writeInvoice = useServerWrite(invoiceQuote);
  const extraIds = useSelector(state => selectQuoteExtraIds(state, quote.id));
  const verb = ticket.customer.email ? 'Email' : 'Issue';

  const issueInvoice = async () => {
    await dispatch(sendQueuedWork(ticket.id, extraIds));
    if (
      await writeInvoice({ ticketId: ticket.id, quoteId: quote.id, extraIds })
    ) {
      await dispatch(saveQuoteExtraIds(quote.id, []));
    }
  };

  return (
    <SendButton
      title={`${verb} invoice for ${formatCents(quote.totalCents)}`}
      onPress={issueInvoice}
    />
  );
};

export default InvoiceQuoteButton;
