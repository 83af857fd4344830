import { Platform } from 'react-native';
import { useSelector } from 'react-redux';
import Card from '../../../Control/Card';
import ListRow from '../../../Control/ListRow';
import { selectIsPushConnected } from '../../../Redux/pushSlice';
import { selectIsOnline } from '../../../Redux/selectors';
import { useNotificationPermission } from '../useNotificationPermission';

const REACHABLE_ROW = {
  icon: 'check-circle-outline',
  iconColor: 'success',
  title: 'This phone is reachable',
  subtitle:
    Platform.OS === 'ios'
      ? 'An iPhone is reachable only while Kelpie is open. At other times, assignments and replies come by email.'
      : 'Kelpie stays on duty in the background until you sign out.',
};

const UNREACHABLE_ROW = {
  icon: 'alert-circle-outline',
  iconColor: 'warning',
  title: 'This phone isn’t reachable',
  subtitle: 'Until it is, assignments and replies come by email.',
};

const Reachability = () => {
  // A socket notices a lost signal only at its next heartbeat.
  const isConnected = useSelector(
    state => selectIsPushConnected(state) && selectIsOnline(state),
  );
  const hasPermission = useNotificationPermission();
  const row = isConnected && hasPermission ? REACHABLE_ROW : UNREACHABLE_ROW;

  return (
    <Card isList>
      <ListRow {...row} titleVariant="bodyStrong" aria-live="polite" />
    </Card>
  );
};

export default Reachability;
