import { STATUS_LABELS } from '@kelpie/rules/tickets/ticketStatus';
import { useSelector } from 'react-redux';
import EmptyState from '../../../Control/EmptyState';
import { selectIsOnline } from '../../../Redux/selectors';

const EMPTY_TABS = {
  mine: {
    icon: 'clipboard-check-outline',
    title: 'No tickets assigned to you',
    message: 'Take one from Unassigned, or tap + to add a phoned-in job.',
  },
  unassigned: {
    icon: 'tray',
    title: 'No unassigned tickets',
    message: 'New enquiries from customers arrive here.',
  },
  all: {
    icon: 'clipboard-text-outline',
    title: 'No open tickets',
    message: 'Emails from customers arrive here. Tap + to add a phoned-in job.',
  },
};

/** Says why a list is empty: its status filter, its search or its tab. */
const NoTickets = ({ tab, status, q, onClearFilter }) => {
  const isOnline = useSelector(selectIsOnline);

  if (status) {
    return (
      <EmptyState
        icon="filter-variant"
        title="No matching tickets"
        message={`The filter shows only tickets that are ${STATUS_LABELS[status].toLowerCase()}.`}
        action={{ title: 'Show any status', onPress: onClearFilter }}
      />
    );
  }
  if (q) {
    return (
      <EmptyState
        icon="magnify"
        title="No matching tickets"
        message={
          isOnline
            ? 'Try a customer, subject, suburb, phone number, or ticket or invoice number.'
            : 'Only the tickets on this phone were searched. Connect to search them all.'
        }
      />
    );
  }
  return <EmptyState {...EMPTY_TABS[tab]} />;
};

export default NoTickets;
