import { formatLongDate } from '@kelpie/rules/billing/documentText';
import { formatCents } from '@kelpie/rules/billing/money';
import { useNavigation } from '@react-navigation/native';
import AppText from '../../../Control/AppText';
import RecordSummary from '../../Invoice/Control/RecordSummary';
import TimelineCard from '../../TicketDetail/Control/TimelineCard';
import QuoteChip from '../Control/QuoteChip';

const QuoteRow = ({ record: quote }) => {
  const navigation = useNavigation();

  return (
    <TimelineCard
      record={quote}
      icon="file-sign"
      title="Quote"
      userId={quote.sentBy}
      onPress={() =>
        navigation.navigate('Quote', {
          ticketId: quote.ticketId,
          quoteId: quote.id,
        })
      }
    >
      <RecordSummary
        title={quote.number}
        cents={quote.totalCents}
        isCancelled={quote.status === 'withdrawn'}
        chip={<QuoteChip quote={quote} />}
        detail={
          quote.status === 'sent'
            ? `Valid until ${formatLongDate(quote.expiryDate)}`
            : `Includes ${formatCents(quote.gstCents)} GST`
        }
      />
      {Boolean(quote.answerComment) && (
        <AppText numberOfLines={3}>“{quote.answerComment}”</AppText>
      )}
    </TimelineCard>
  );
};

export default QuoteRow;
