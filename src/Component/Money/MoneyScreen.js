import { getMoneySummary } from '../../API/ReportAPI';
import Button from '../../Control/Button';
import QueryState from '../../Control/QueryState';
import Screen from '../../Control/Screen';
import SyncBanner from '../../Control/SyncBanner';
import { useServerData } from '../../Hooks/useServerData';
import CashHolders from './Page/CashHolders';
import OwedCard from './Page/OwedCard';
import TakingsChart from './Page/TakingsChart';
import UninvoicedCard from './Page/UninvoicedCard';

const MoneyScreen = ({ navigation }) => {
  const query = useServerData(getMoneySummary);

  const openExport = () => navigation.navigate('Export');

  return (
    <Screen
      title="Money"
      actions={[
        { icon: 'file-export-outline', label: 'Export', onPress: openExport },
      ]}
      banner={<SyncBanner />}
      onRefresh={query.refetch}
    >
      <QueryState query={query} errorTitle="Couldn’t load the figures">
        {summary => (
          <>
            <OwedCard ageTotals={summary.unpaid} />
            <UninvoicedCard {...summary.uninvoiced} />
            <CashHolders holders={summary.cashHolders} />
            <TakingsChart weeks={summary.takings} />
            <Button
              title="Export for the accountant"
              icon="file-export-outline"
              variant="secondary"
              onPress={openExport}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
};

export default MoneyScreen;
