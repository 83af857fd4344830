import Chip from '../../../Control/Chip';
import { useQuoteState } from '../useQuoteState';

const CHIPS_BY_STATE = {
  sent: { label: 'No answer yet', tone: 'warning' },
  accepted: { label: 'Accepted', tone: 'success', icon: 'check' },
  invoiced: { label: 'Invoiced', tone: 'success', icon: 'lock-outline' },
  declined: { label: 'Declined', tone: 'danger' },
  expired: { label: 'Expired', tone: 'neutral' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral' },
};

const QuoteChip = ({ quote }) => (
  <Chip {...CHIPS_BY_STATE[useQuoteState(quote)]} />
);

export default QuoteChip;
