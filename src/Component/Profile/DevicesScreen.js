import { useSelector } from 'react-redux';
import { listSessions } from '../../API/UserAPI';
import EmptyState from '../../Control/EmptyState';
import QueryState from '../../Control/QueryState';
import Screen from '../../Control/Screen';
import SyncBanner from '../../Control/SyncBanner';
import { useServerData } from '../../Hooks/useServerData';
import { selectCurrentUser, selectUserName } from '../../Redux/selectors';
import DeviceCard from './Items/DeviceCard';

/** Lists the devices of the route's `userId`, or else the current user's. */
const DevicesScreen = ({ route }) => {
  const currentUserId = useSelector(selectCurrentUser).id;
  const userId = route.params?.userId ?? currentUserId;
  const userName = useSelector(state => selectUserName(state, userId));
  const query = useServerData(listSessions, { userId });

  return (
    <Screen
      title="Signed-in devices"
      subtitle={userId === currentUserId ? undefined : userName}
      banner={<SyncBanner />}
      onRefresh={query.refetch}
    >
      <QueryState query={query} errorTitle="Couldn’t load the devices">
        {({ items: sessions }) =>
          sessions.length > 0 ? (
            sessions.map(session => (
              <DeviceCard key={session.id} userId={userId} session={session} />
            ))
          ) : (
            <EmptyState
              icon="cellphone-off"
              title="Not signed in anywhere"
              message="A phone is listed here once they sign in on it."
            />
          )
        }
      </QueryState>
    </Screen>
  );
};

export default DevicesScreen;
