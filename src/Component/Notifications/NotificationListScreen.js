import { useDispatch } from 'react-redux';
import { listNotifications } from '../../API/NotificationAPI';
import Button from '../../Control/Button';
import ServerListScreen from '../../Control/ServerListScreen';
import { getNotificationRoute } from '../../Controller/Push/notificationRoutes';
import {
  markRead,
  markReadSilently,
} from '../../Controller/Push/unreadNotifications';
import { useServerList } from '../../Hooks/useServerList';
import NotificationCard from './Items/NotificationCard';

const NotificationListScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const list = useServerList(listNotifications);
  const hasUnread = list.data?.some(({ readAt }) => readAt === null);

  const openNotification = notification => {
    const route = getNotificationRoute(notification);
    if (route) {
      navigation.navigate(route.name, route.params);
    }
    if (notification.readAt === null) {
      dispatch(markReadSilently([notification.id]));
    }
  };

  return (
    <ServerListScreen
      title="Notifications"
      actions={[
        {
          icon: 'cog-outline',
          label: 'Notification settings',
          onPress: () => navigation.navigate('NotificationSettings'),
        },
      ]}

      footer={
        hasUnread && (
          <Button
            title="Mark all as read"
            icon="check-all"
            variant="secondary"
            onPress={() => dispatch(markRead())}
          />
        )
      }
      query={list}
      errorTitle="Couldn’t load your notifications"
      renderItem={({ item }) => (
        <NotificationCard notification={item} onPress={openNotification} />
      )}
      empty={{
        icon: 'bell-outline',
        title: 'No notifications',
        message:
          'Assignments, customer replies and new tickets show here for 30 days.',
      }}
    />
  );
};

export default NotificationListScreen;
