import { AUDIT_CATEGORY_LABELS } from '@kelpie/rules/auditCategories';
import { useState } from 'react';
import { listAuditEvents } from '../../API/AuditAPI';
import DataList from '../../Control/DataList';
import EmptyState from '../../Control/EmptyState';
import QueryState from '../../Control/QueryState';
import Screen from '../../Control/Screen';
import SelectField from '../../Control/SelectField';
import SyncBanner from '../../Control/SyncBanner';
import { useServerList } from '../../Hooks/useServerList';
import AuditEventCard from './Items/AuditEventCard';

const CATEGORY_OPTIONS = [
  { value: null, label: 'Everything' },
  ...Object.entries(AUDIT_CATEGORY_LABELS).map(([value, label]) => ({
    value,
    label,
  })),
];

const renderEvent = ({ item }) => <AuditEventCard event={item} />;

const AuditLogScreen = () => {
  const [category, setCategory] = useState(null);
  const query = useServerList(listAuditEvents, { category });

  return (
    <Screen
      title="Activity log"
      isScrollable={false}
      banner={<SyncBanner />}
      toolbar={
        <SelectField
          label="Show"
          options={CATEGORY_OPTIONS}
          value={category}
          onChange={setCategory}
        />
      }
    >
      <QueryState query={query} errorTitle="Couldn’t load the log">
        {events => (
          <DataList
            data={events}
            renderItem={renderEvent}
            onRefresh={query.refetch}
            onLoadMore={query.loadMore}
            isLoadingMore={query.isLoadingMore}
            empty={
              <EmptyState
                icon="history"
                title="Nothing recorded yet"
                message="Entries appear here as they happen."
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
};

export default AuditLogScreen;
