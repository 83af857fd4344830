import { listTotalRows } from '@kelpie/rules/billing/documentText';
import { isInvoiceableQuote } from '@kelpie/rules/billing/quote';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import Card from '../../Control/Card';
import RowSection from '../../Control/RowSection';
import Screen from '../../Control/Screen';
import SyncBanner from '../../Control/SyncBanner';
import { copyQuoteToDraft } from '../../Controller/Billing/quoteDraft';
import { useTicket } from '../../Hooks/useTicket';
import { formatTicketLabel } from '../../Utils/formatTicketNumber';
import AmountCard from '../Invoice/Control/AmountCard';
import MailStatusCard from '../Invoice/Control/MailStatusCard';
import TotalRows from '../Invoice/Control/TotalRows';
import LineRow from '../Invoice/Items/LineRow';
import MissingTicketScreen from '../TicketDetail/MissingTicketScreen';
import QuoteChip from './Control/QuoteChip';
import AnswerSheet from './Page/AnswerSheet';
import CoveredWork from './Page/CoveredWork';
import QuoteDetails from './Page/QuoteDetails';
import QuoteFooter from './Page/QuoteFooter';
import QuoteMenu from './Page/QuoteMenu';

const QuoteScreen = ({ navigation, route }) => {
  const { ticketId, quoteId } = route.params;
  const dispatch = useDispatch();
  const ticket = useTicket(ticketId);
  const quote = ticket?.quotes.find(({ id }) => id === quoteId);
  const [openSheet, setOpenSheet] = useState(null);

  if (!quote) {
    return <MissingTicketScreen ticketId={ticketId} />;
  }

  const openAnswerSheet = () => setOpenSheet('answer');
  const closeSheet = () => setOpenSheet(null);

  const startReplacement = async () => {
    await dispatch(copyQuoteToDraft(quote));
    navigation.replace('NewQuote', { ticketId });
  };

  return (
    <Screen
      title={quote.number}
      actions={[
        {
          icon: 'dots-vertical',
          label: 'Quote actions',
          onPress: () => setOpenSheet('menu'),
        },
      ]}
      subtitle={formatTicketLabel(ticket)}
      banner={<SyncBanner />}
      footer={
        <QuoteFooter
          ticket={ticket}
          quote={quote}
          onAnswer={openAnswerSheet}
          onCopy={startReplacement}
        />
      }
    >
      <AmountCard
        label={`Quoted to ${quote.buyer.name}`}
        cents={quote.totalCents}
        color={quote.status === 'withdrawn' ? 'muted' : 'text'}
      >
        <QuoteChip quote={quote} />
      </AmountCard>
      {isInvoiceableQuote(quote) && (
        <CoveredWork ticket={ticket} quote={quote} />
      )}
      <QuoteDetails quote={quote} />
      <MailStatusCard ticket={ticket} documentId={quote.id} />
      <RowSection
        title="Lines"
        items={quote.lines}
        renderRow={line => <LineRow line={line} />}
      />
      <Card>
        <TotalRows rows={listTotalRows(quote)} />
      </Card>
      <QuoteMenu
        ticket={ticket}
        quote={quote}
        onAnswer={openAnswerSheet}
        isVisible={openSheet === 'menu'}
        onClose={closeSheet}
      />
      <AnswerSheet
        quote={quote}
        isVisible={openSheet === 'answer'}
        onClose={closeSheet}
      />
    </Screen>
  );
};

export default QuoteScreen;
