import { TYPES_BY_TOGGLE } from '@kelpie/rules/notifications';
import { Fragment } from 'react';
import { notificationToggles } from '../../../API/NotificationAPI';
import Card from '../../../Control/Card';
import Divider from '../../../Control/Divider';
import QueryState from '../../../Control/QueryState';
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
  const query = useServerData(notificationToggles);

  return (
    <QueryState query={query} errorTitle="Couldn’t load your settings">
      {values => (
        <Card isList>
          {TOGGLES.map((toggle, index) => (
            <Fragment key={toggle.name}>
              {index > 0 && <Divider />}
              <ToggleRow
                {...toggle}
                icon={getNotificationIcon(TYPES_BY_TOGGLE[toggle.name])}
                savedValue={values[toggle.name]}
              />
            </Fragment>
          ))}
        </Card>
      )}
    </QueryState>
  );
};

export default Toggles;
