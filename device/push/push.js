import { storage } from '../storage';
import { createPushService } from './createPushService';
import { notifier } from './notifier';

export const push = createPushService({
  notifier,
  storage,
  createSocket: (url, accessToken) =>
    new WebSocket(url, null, {
      headers: { Authorization: `Bearer ${accessToken}` },
    }),
});
