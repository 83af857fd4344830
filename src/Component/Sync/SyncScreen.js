import { useDispatch, useSelector } from 'react-redux';
import Button from '../../Control/Button';
import DataList from '../../Control/DataList';
import EmptyState from '../../Control/EmptyState';
import Screen from '../../Control/Screen';
import SectionTitle from '../../Control/SectionTitle';
import { retryItems } from '../../Controller/Outbox/failedItems';
import { synchronizeAndUpload } from '../../Controller/Sync/synchronize';
import {
  selectFailedItems,
  selectWaitingItems,
} from '../../Redux/outboxSelectors';
import SyncProblems from './Control/SyncProblems';
import FailedItemCard from './Items/FailedItemCard';
import WaitingItemCard from './Items/WaitingItemCard';

const buildSection = (title, items) =>
  items.length > 0
    ? [{ id: title, heading: `${title} (${items.length})` }, ...items]
    : [];

const getRowType = row => (row.heading ? 'heading' : row.state);

const renderRow = ({ item: row }) => {
  if (row.heading) {
    return <SectionTitle>{row.heading}</SectionTitle>;
  }
  return row.state === 'failed' ? (
    <FailedItemCard item={row} />
  ) : (
    <WaitingItemCard item={row} />
  );
};

const SyncScreen = () => {
  const dispatch = useDispatch();
  const failedItems = useSelector(selectFailedItems);
  const waitingItems = useSelector(selectWaitingItems);

  const handleSync = () => dispatch(synchronizeAndUpload());

  return (
    <Screen
      title="Sync"
      banner={<SyncProblems />}
      isScrollable={false}
      footer={
        <>
          {failedItems.length > 1 && (
            <Button
              variant="secondary"
              title="Retry all"
              onPress={() => dispatch(retryItems(failedItems))}
            />
          )}
          <Button icon="sync" title="Sync now" onPress={handleSync} />
        </>
      }
    >
      <DataList
        data={[
          ...buildSection('Needs attention', failedItems),
          ...buildSection('Waiting to send', waitingItems),
        ]}
        renderItem={renderRow}
        getItemType={getRowType}
        onRefresh={handleSync}
        empty={
          <EmptyState
            icon="cloud-check-outline"
            tone="success"
            title="All your work has been sent"
            message="Anything that you save without a connection waits here, and is sent when you’re back in range."
          />
        }
      />
    </Screen>
  );
};

export default SyncScreen;
