import { TYPES_BY_TOGGLE } from '@kelpie/rules/notifications/notifications';
import { getToggles } from '../../../API/NotificationAPI';
import QueryState from '../../../Control/QueryState';
import RowSection from '../../../Control/RowSection';
import { useServerData } from '../../../Hooks/useServerData';
import ToggleRow from '../Items/ToggleRow';
import { getNotificationIcon } from '../notificationIcons';

const TOGGLES = [
  {
    name: 'assignment',
    label: 'Assignments',
    hint: 'A ticket is assigned to you',
  },
  {
    name: 'booking',
    label: 'Bookings',
    hint: 'Your visit is booked, moved or cancelled',
  },
  {
    name: 'reply',
    label: 'Customer replies',
    hint: 'A customer emails about your ticket',
  },
  {
    name: 'newTicket',
    label: 'New tickets',
    hint: 'A ticket arrives with nobody assigned',
  },
];

const Toggles = () => {
  const query = useServerData(getToggles);

  return (
    <QueryState query={query} errorTitle="Couldn’t load your settings">
      {values => (
        <RowSection
          items={TOGGLES}
          renderRow={toggle => (
            <ToggleRow
              {...toggle}
              icon={getNotificationIcon(TYPES_BY_TOGGLE[toggle.name])}
              savedValue={values[toggle.name]}
            />
          )}
        />
      )}
    </QueryState>
  );
};

export default Toggles;
