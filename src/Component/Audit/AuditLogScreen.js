import { AUDIT_CATEGORY_LABELS } from '@kelpie/rules/users/auditCategories';
import { useState } from 'react';
import { listAuditEvents } from '../../API/AuditAPI';
import SelectField from '../../Control/SelectField';
import ServerListScreen from '../../Control/ServerListScreen';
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
    <ServerListScreen
      title="Activity log"

      toolbar={
        <SelectField
          label="Show"
          options={CATEGORY_OPTIONS}
          value={category}
          onChange={setCategory}
        />
      }
      query={query}
      errorTitle="Couldn’t load the log"
      renderItem={renderEvent}
      empty={{
        icon: 'history',
        title: 'Nothing recorded yet',
        message: 'Entries appear here as they happen.',
      }}
    />
  );
};

export default AuditLogScreen;
