import { listCashEntries } from '../../API/ReportAPI';
import ServerListScreen from '../../Control/ServerListScreen';
import { useServerList } from '../../Hooks/useServerList';
import AmountCard from '../Invoice/Control/AmountCard';
import HandInButton from './Control/HandInButton';
import CashEntryCard from './Items/CashEntryCard';

const renderEntry = ({ item }) => <CashEntryCard entry={item} />;

/** The cash that a user took and handed in. Takes the params `userId` and `name`. */
const CashEntriesScreen = ({ route }) => {
  const { userId, name } = route.params;
  const query = useServerList(listCashEntries, { userId });
  const { id: lastEntryId, balanceCents = 0 } = query.data?.[0] ?? {};
  const holder = { id: userId, name, balanceCents, lastEntryId };

  return (
    <ServerListScreen
      title="Cash held"
      subtitle={name}
      query={query}
      errorTitle="Couldn’t load the cash entries"
      renderItem={renderEntry}
      header={
        <AmountCard
          label={
            balanceCents < 0 ? 'Handed in more than recorded' : 'To hand in'
          }
          cents={Math.abs(balanceCents)}
          color={balanceCents < 0 ? 'warning' : 'text'}
        />
      }
      empty={{
        icon: 'cash',
        title: 'No cash taken',
        message: 'Cash payments that they record show here.',
      }}
      footer={lastEntryId && <HandInButton holder={holder} />}
    />
  );
};

export default CashEntriesScreen;
