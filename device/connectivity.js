import { API_HEADER } from '@kelpie/rules/protocol';
import NetInfo from '@react-native-community/netinfo';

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
        const isOnline = response.ok && response.headers.has(API_HEADER);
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
