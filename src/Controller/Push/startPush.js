import { addListener } from '@reduxjs/toolkit';
import { generateId } from '../../Core/generateId';
import { selectServerUrl } from '../../Redux/selectors';
import { reachabilityChanged } from '../../Redux/syncSlice';
import { subscribeToForeground } from '../../Utils/subscribeToForeground';
import { saveDeviceSettings } from '../deviceSettings';
import { startLiveUpdates } from './liveUpdates';
import { refreshUnread } from './unreadNotifications';

/** Returns this installation's id, which is generated on first use. */
const getPushToken = () => (dispatch, getState) => {
  const storedToken = getState().device.pushToken;
  if (storedToken) {
    return storedToken;
  }
  const pushToken = generateId();
  // If storage is full, the next start generates another.
  dispatch(saveDeviceSettings({ pushToken })).catch(() => {});
  return pushToken;
};

/** Registers this installation for push. Returns a function that unregisters it. */
export const startPush =
  () =>
  (dispatch, getState, { services, session }) => {
    // A refused socket reports no status. This request does, so it refreshes an
    // expired token, or ends a revoked sign-in, before the socket is opened.
    async function getAccessToken() {
      await dispatch(refreshUnread());
      return session.client.getAccessToken();
    }

    const stopLiveUpdates = dispatch(startLiveUpdates());
    const { reconnect, unregister } = services.push.register(
      dispatch(getPushToken()),
      { serverUrl: selectServerUrl(getState()), getAccessToken },
    );
    const removeListener = dispatch(
      addListener({
        predicate: action =>
          reachabilityChanged.match(action) && action.payload,
        effect: () => reconnect(),
      }),
    );
    const removeForegroundListener = subscribeToForeground(reconnect);

    return () => {
      removeForegroundListener();
      removeListener();
      unregister();
      stopLiveUpdates();
    };
  };
