import NetInfo from '@react-native-community/netinfo';
import { SERVER_HEADER } from './httpResponse';

export const connectivity = {
  subscribe: (healthUrl, listener) => {
    let isSubscribed = true;
    const reportStatus = isOnline => {
      if (isSubscribed) {
        listener(isOnline);
      }
    };

    // This must precede the first listener, or netinfo probes its default URL,
    // which is Google's.
    NetInfo.configure({
      useNativeReachability: false,
      reachabilityUrl: healthUrl,
      reachabilityShouldRun: () => isSubscribed,
      reachabilityTest: async response => {
        const isOnline = response.ok && response.headers.has(SERVER_HEADER);
        reportStatus(isOnline);
        return isOnline;
      },
    });

    // On Android, `isInternetReachable: true` can be the system's own verdict,
    // which says nothing about our server, so only the probe reports true.
    const removeListener = NetInfo.addEventListener(state => {
      if (state.isConnected === false || state.isInternetReachable === false) {
        reportStatus(false);
      }
    });

    return () => {
      isSubscribed = false;
      removeListener();
    };
  },
};
