import { sendTestNotification } from '../../API/NotificationAPI';
import Button from '../../Control/Button';
import Screen from '../../Control/Screen';
import SectionTitle from '../../Control/SectionTitle';
import SyncBanner from '../../Control/SyncBanner';
import { useServerWrite } from '../../Hooks/useServerWrite';
import { showInfoToast } from '../../Utils/toast';
import PermissionBanner from './Control/PermissionBanner';
import Reachability from './Page/Reachability';
import Toggles from './Page/Toggles';
import { useNotificationPermission } from './useNotificationPermission';

const NotificationSettingsScreen = () => {
  const hasPermission = useNotificationPermission();
  const writeTest = useServerWrite(sendTestNotification);

  const sendTest = async () => {
    if (await writeTest()) {
      showInfoToast('Test sent', 'It should arrive in a few seconds');
    }
  };

  return (
    <Screen
      title="Notification settings"
      banner={<SyncBanner />}
      footer={
        <Button
          title="Send a test"
          icon="bell-ring-outline"
          isDisabled={!hasPermission}
          onPress={sendTest}
        />
      }
    >
      <PermissionBanner />
      <Reachability />
      <SectionTitle>Notify me about</SectionTitle>
      <Toggles />
    </Screen>
  );
};

export default NotificationSettingsScreen;
