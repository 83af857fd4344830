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

  return (
    <Screen title="Money" banner={<SyncBanner />} onRefresh={query.refetch}>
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
              onPress={() => navigation.navigate('Export')}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
};

export default MoneyScreen;
