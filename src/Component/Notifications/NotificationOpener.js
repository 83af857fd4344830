import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  getLinkRoute,
  getNotificationRoute,
} from '../../Controller/Push/notificationRoutes';
import { markReadSilently } from '../../Controller/Push/unreadNotifications';
import { useServices } from '../../Hooks/useServices';
import { selectIsSessionReady } from '../../Redux/selectors';

/** Opens the screen of a tapped notification or link, after sign-in if need be. */
const NotificationOpener = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { push } = useServices();
  const isSessionReady = useSelector(selectIsSessionReady);
  const [request, setRequest] = useState(null);

  useEffect(
    () =>
      push.onOpen(notification =>
        setRequest({
          route: getNotificationRoute(notification),
          notificationId: notification.id,
        }),
      ),
    [push],
  );

  useEffect(() => {
    const handleLink = ({ url }) => {
      const route = url && getLinkRoute(url);
      if (route) {
        setRequest({ route });
      }
    };
    Linking.getInitialURL().then(url => handleLink({ url }));
    const subscription = Linking.addEventListener('url', handleLink);
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!request || !isSessionReady) {
      return;
    }
    setRequest(null);
    if (request.route) {
      navigation.navigate(request.route.name, request.route.params);
    }
    if (request.notificationId) {
      dispatch(markReadSilently([request.notificationId]));
    }
  }, [request, isSessionReady, navigation, dispatch]);

  return null;
};

export default NotificationOpener;
