import { useSelector } from 'react-redux';
import Banner from '../../../Control/Banner';
import {
  selectIsOnline,
  selectSyncErrorMessage,
} from '../../../Redux/selectors';

/** A banner for each reason that work is not being sent or stored. */
const SyncProblems = () => {
  const isOnline = useSelector(selectIsOnline);
  const errorMessage = useSelector(selectSyncErrorMessage);
  const isStorageFull = useSelector(state => state.sync.isStorageFull);

  return (
    <>
      {!isOnline && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          title="Offline"
          message="Syncs when you reconnect"
        />
      )}
      {isOnline && Boolean(errorMessage) && (
        <Banner
          tone="warning"
          icon="cloud-alert-outline"
          title="The last sync didn’t finish"
          message={errorMessage}
        />
      )}
      {isStorageFull && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title="This phone’s storage is full"
          message="Free up some space to keep working offline"
        />
      )}
    </>
  );
};

export default SyncProblems;
