import { useSelector } from 'react-redux';
import Card from '../../../Control/Card';
import ListRow from '../../../Control/ListRow';
import { selectTimeZone } from '../../../Redux/selectors';
import { formatDayAndTime } from '../../../Utils/formatDate';

const CATEGORY_ICONS = {
  sign_in: 'key-outline',
  account: 'account-edit-outline',
  deletion: 'trash-can-outline',
  money: 'cash-edit',
};

const AuditEventCard = ({ event }) => {
  const timeZone = useSelector(selectTimeZone);
  const time = formatDayAndTime(event.createdAt, timeZone);

  return (
    <Card isList>
      <ListRow
        accessible
        icon={CATEGORY_ICONS[event.category]}
        iconColor="muted"
        title={event.summary}
        subtitle={`${event.actorName ?? 'Kelpie'} · ${time}`}
      />
    </Card>
  );
};

export default AuditEventCard;
