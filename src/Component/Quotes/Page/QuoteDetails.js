import { formatLongDate } from '@kelpie/rules/billing/documentText';
import { toLocalDate } from '@kelpie/rules/dates/businessTime';
import { useSelector } from 'react-redux';
import AmountRow from '../../../Control/AmountRow';
import AppText from '../../../Control/AppText';
import Card from '../../../Control/Card';
import { selectTimeZone, selectUserName } from '../../../Redux/selectors';

/** A quote's dates and the customer's answer. */
const QuoteDetails = ({ quote }) => {
  const timeZone = useSelector(selectTimeZone);
  const recorderName = useSelector(state =>
    quote.answeredBy
      ? selectUserName(state, quote.answeredBy)
      : 'The customer, online',
  );

  return (
    <Card>
      <AmountRow label="Issued" value={formatLongDate(quote.issueDate)} />
      <AmountRow label="Valid until" value={formatLongDate(quote.expiryDate)} />
      {quote.answeredAt && (
        <>
          <AmountRow
            label="Answered"
            value={formatLongDate(toLocalDate(quote.answeredAt, timeZone))}
          />
          <AmountRow label="Recorded by" value={recorderName} />
        </>
      )}
      {Boolean(quote.answerComment) && (
        <AppText selectable>“{quote.answerComment}”</AppText>
      )}
    </Card>
  );
};

export default QuoteDetails;
