import { MAX_SEARCH_LENGTH } from '@kelpie/rules/tickets/search';
import SearchField from '../../../Control/SearchField';

const TicketSearchField = props => (
  <SearchField
    label="Search tickets"
    placeholder="Customer, subject or number"
    maxLength={MAX_SEARCH_LENGTH}
    {...props}
  />
);

export default TicketSearchField;
