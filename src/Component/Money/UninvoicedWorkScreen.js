import { listUninvoicedWork } from '../../API/ReportAPI';
import ServerListScreen from '../../Control/ServerListScreen';
import { useServerList } from '../../Hooks/useServerList';
import UninvoicedTicketCard from './Items/UninvoicedTicketCard';

const renderTicket = ({ item }) => <UninvoicedTicketCard ticket={item} />;

const UninvoicedWorkScreen = () => {
  const query = useServerList(listUninvoicedWork);

  return (
    <ServerListScreen
      title="Not invoiced"
      subtitle="Amounts are before GST"
      query={query}
      errorTitle="Couldn’t load the jobs"
      renderItem={renderTicket}
      empty={{
        icon: 'check-circle-outline',
        title: 'Nothing to invoice',
        message:
          'A job with billable time or parts stays here until it is invoiced or closed.',
      }}
    />
  );
};

export default UninvoicedWorkScreen;
