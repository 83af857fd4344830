import { createPushService } from '../../../device/push/createPushService';
import { storage } from '../../../device/storage';
import { notifier } from './notifier';

/** The real PushService. A browser can't set a header, so the token is a subprotocol. */
export const push = createPushService({
  notifier,
  storage,
  createSocket: (url, accessToken) =>
    new WebSocket(url, `bearer.${accessToken}`),
});
