import { useSelector } from 'react-redux';
import DataList from '../../Control/DataList';
import Screen from '../../Control/Screen';
import SyncBanner from '../../Control/SyncBanner';
import { selectTickets } from '../../Redux/ticketSelectors';
import TicketCard from './Items/TicketCard';

const TicketListScreen = ({ navigation }) => {
  const tickets = useSelector(selectTickets);

  const openTicket = ({ id }) =>
    navigation.navigate('TicketDetail', { ticketId: id });

  return (
    <Screen title="Tickets" banner={<SyncBanner />} isScrollable={false}>
      <DataList
        data={tickets}
        renderItem={({ item }) => (
          <TicketCard ticket={item} onPress={openTicket} />
        )}
      />
    </Screen>
  );
};

export default TicketListScreen;
