import { isActiveStatus } from '@kelpie/rules/tickets/ticketStatus';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import Button from '../../../Control/Button';
import Card from '../../../Control/Card';
import ListRow from '../../../Control/ListRow';
import { assignTicket } from '../../../Controller/Tickets/ticketEdits';
import { useAction } from '../../../Hooks/useAction';
import { selectCurrentUser, selectTimeZone } from '../../../Redux/selectors';
import { selectTicketSyncState } from '../../../Redux/ticketListSelectors';
import { formatVisit } from '../../../Utils/formatVisit';
import ContactCard from '../../Customers/Control/ContactCard';
import SyncMark from '../Control/SyncMark';
import EnquiryCard from './EnquiryCard';
import LinkedTickets from './LinkedTickets';
import TicketPickers from './TicketPickers';

/** Everything above the timeline. */
const TicketSummary = ({ ticket, onSchedule, onEditVisit }) => {
  const navigation = useNavigation();
  const runAction = useAction();
  const user = useSelector(selectCurrentUser);
  const timeZone = useSelector(selectTimeZone);
  const editSyncState = useSelector(state =>
    selectTicketSyncState(state, ticket.id, 'editTicket'),
  );
  const customerId = ticket.customer.id;

  const openCustomer = () => navigation.navigate('Customer', { customerId });

  return (
    <>
      <LinkedTickets ticket={ticket} />
      <ContactCard
        customer={ticket.customer}
        site={ticket}
        onAddSite={() =>
          navigation.navigate('EditTicket', { ticketId: ticket.id })
        }
        onNamePress={customerId ? openCustomer : undefined}
      />
      <TicketPickers ticket={ticket} onSchedule={onSchedule} />
      <SyncMark syncState={editSyncState} />
      {!ticket.assigneeId && isActiveStatus(ticket.status) && (
        <Button
          title="Take this ticket"
          icon="account-check-outline"
          onPress={() => runAction(assignTicket(ticket, user.id))}
        />
      )}
      {ticket.scheduledStart && (
        <Card isList>
          <ListRow
            aria-label={`Visit, ${formatVisit(ticket, timeZone)}`}
            icon="calendar-clock-outline"
            title={formatVisit(ticket, timeZone)}
            titleVariant="bodyMedium"
            onPress={onEditVisit}
          />
        </Card>
      )}
      <EnquiryCard ticket={ticket} />
    </>
  );
};

export default TicketSummary;
