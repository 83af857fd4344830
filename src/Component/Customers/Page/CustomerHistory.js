import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Banner from '../../../Control/Banner';
import DataList from '../../../Control/DataList';
import SectionTitle from '../../../Control/SectionTitle';
import { formatCount } from '@kelpie/rules/formatCount';
import ContactCard from '../Control/ContactCard';
import HistoryCard from '../Items/HistoryCard';

/** A customer's details over their tickets. `query` is from useCustomer. */
const CustomerHistory = ({ query }) => {
  const navigation = useNavigation();
  const { data: customer, error, isPartial, isLoading, refetch } = query;

  const header = (
    <>
      <ContactCard customer={customer} site={customer} />
      {isPartial && Boolean(error) && (
        <Banner
          isInline
          tone="neutral"
          message="Only the tickets on this phone are shown."
          action={{ title: 'Try again', onPress: refetch }}
        />
      )}
      <SectionTitle style={styles.title}>
        {formatCount(customer.tickets.length, 'ticket')}
      </SectionTitle>
    </>
  );

  return (
    <DataList
      data={customer.tickets}
      header={header}
      keyExtractor={ticket => ticket.id ?? String(ticket.number)}
      renderItem={({ item }) => (
        <HistoryCard
          ticket={item}
          onPress={() =>
            navigation.navigate('TicketDetail', { ticketId: item.id })
          }
        />
      )}
      isLoadingMore={isLoading}
      onRefresh={refetch}
    />
  );
};

const styles = StyleSheet.create({ title: { marginBottom: 0 } });

export default CustomerHistory;
