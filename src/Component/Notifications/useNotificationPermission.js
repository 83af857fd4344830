import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../Hooks/useServices';

/** Whether notifications are allowed, read again on return from the system settings. */
export const useNotificationPermission = () => {
  const { notifier } = useServices();
  const [hasPermission, setHasPermission] = useState(true);

  useEffect(() => {
    const readPermission = () =>
      notifier.hasPermission().then(setHasPermission);

    readPermission();
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, [notifier]);

  return hasPermission;
};
