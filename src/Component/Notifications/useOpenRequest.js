import { useCallback, useEffect, useState } from 'react';
import { Linking } from 'react-native';
import {
  getLinkRoute,
  getNotificationRoute,
} from '../../Controller/Push/notificationRoutes';
import { useServices } from '../../Hooks/useServices';

/**
 * The `request`, `{ route, notificationId }`, of the last tapped notification or link.
 * Use it above NavigationContainer, which remounts at sign-in.
 */
export const useOpenRequest = () => {
  const { push } = useServices();
  const [request, setRequest] = useState(null);
  const clearRequest = useCallback(() => setRequest(null), []);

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

  return { request, clearRequest };
};
