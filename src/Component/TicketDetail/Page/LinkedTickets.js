import { useNavigation } from '@react-navigation/native';
import Card from '../../../Control/Card';
import ListRow from '../../../Control/ListRow';
import { formatTicketNumber } from '../../../Utils/formatTicketNumber';

/** Links to the ticket's original, or to its duplicates. */
const LinkedTickets = ({ ticket }) => {
  const navigation = useNavigation();

  return ticket.linkedTickets.map(({ id, number }) => (
    <Card key={id} isList>
      <ListRow
        icon="content-duplicate"
        title={
          id === ticket.duplicateOfId
            ? `Closed as a duplicate of ${formatTicketNumber(number)}`
            : `${formatTicketNumber(number)} is a duplicate of this ticket`
        }
        onPress={() => navigation.push('TicketDetail', { ticketId: id })}
      />
    </Card>
  ));
};

export default LinkedTickets;
