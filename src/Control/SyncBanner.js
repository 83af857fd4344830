import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import {
  selectFailedItems,
  selectWaitingItems,
} from '../Redux/outboxSelectors';
import { selectIsOnline, selectSyncErrorMessage } from '../Redux/selectors';
import { MIN_TARGET_SIZE } from '../Themes';
import { formatCount } from '@kelpie/rules/formatCount';
import Banner from './Banner';
import Touchable from './Touchable';

const describeFailedItems = count =>
  `${formatCount(count, 'change needs', 'changes need')} attention`;

const describeWaitingItems = count =>
  count > 0 ? `${formatCount(count, 'change')} saved on this phone` : '';

/** Shows that the phone is offline or that a change was refused or delayed, and opens the sync screen. */
const SyncBanner = () => {
  const navigation = useNavigation();
  const isOnline = useSelector(selectIsOnline);
  const waitingCount = useSelector(state => selectWaitingItems(state).length);
  const failedCount = useSelector(state => selectFailedItems(state).length);
  const errorMessage = useSelector(selectSyncErrorMessage);
  const hasFailedItems = failedCount > 0;
  const hasDelayedItems = waitingCount > 0 && Boolean(errorMessage);

  if (isOnline && !hasFailedItems && !hasDelayedItems) {
    return null;
  }

  const title = isOnline ? 'Not synced' : 'Offline';
  const message = hasFailedItems
    ? describeFailedItems(failedCount)
    : describeWaitingItems(waitingCount);

  return (
    <Touchable
      aria-label={`${title}. ${message}`}
      onPress={() => navigation.navigate('Sync')}
    >
      <Banner
        tone={hasFailedItems ? 'danger' : 'warning'}
        icon={isOnline ? 'alert-circle-outline' : 'cloud-off-outline'}
        title={title}
        message={message}
        style={styles.banner}
      />
    </Touchable>
  );
};

const styles = StyleSheet.create({ banner: { minHeight: MIN_TARGET_SIZE } });

export default SyncBanner;
