import AppText from '../../../Control/AppText';
import QuoteRow from '../Items/QuoteRow';

/** What the Invoice tab shows in place of the time and parts that `quote` covers. */
const AcceptedQuote = ({ quote }) => (
  <>
    <QuoteRow record={quote} />
    <AppText variant="caption" color="muted">
      This price covers the ticket’s time and parts. Open the quote to mark any
      as extra. Line items added here go on a separate invoice.
    </AppText>
  </>
);

export default AcceptedQuote;
