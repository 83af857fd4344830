import Banner from '../../../Control/Banner';
import { useServices } from '../../../Hooks/useServices';
import { useNotificationPermission } from '../useNotificationPermission';

/** Shown only while the system blocks the app's notifications. */
const PermissionBanner = () => {
  const { notifier } = useServices();
  const hasPermission = useNotificationPermission();

  if (hasPermission) {
    return null;
  }
  return (
    <Banner
      isInline
      tone="warning"
      icon="bell-off-outline"
      title="Notifications are off"
      message="Turn them on to hear about jobs and replies."
      action={{ title: 'Open settings', onPress: notifier.openSettings }}
    />
  );
};

export default PermissionBanner;
