import { Mutex } from 'async-mutex';
import { connectPushSocket } from './connectPushSocket.js';

const SHOWN_IDS_KEY = 'push/shownIds';
// Exceeds the number of notifications that the server replays.
const MAX_SHOWN_ID_COUNT = 100;

const logFailure = error => console.warn('Notifier call failed', error);

/**
 * The PushService of src/Context/serviceInterfaces.js, over the server's socket.
 * `notifier` is shaped like ./notifier.js, and `createSocket(url, accessToken)`
 * returns a WebSocket.
 */
export const createPushService = ({ notifier, storage, createSocket }) => {
  const messageHandlers = new Set();
  const displayLock = new Mutex();

  /** Resolves to whether it was shown, now or before an acknowledgement that was lost. */
  async function showNotificationOnce(notification) {
    const stored = await storage.getMany([SHOWN_IDS_KEY]);
    const shownIds = JSON.parse(stored[SHOWN_IDS_KEY]) ?? [];
    if (shownIds.includes(notification.id)) {
      return true;
    }
    if (!(await notifier.hasPermission())) {
      return false;
    }

    await notifier.showNotification(notification);
    const ids = [...shownIds, notification.id].slice(-MAX_SHOWN_ID_COUNT);
    await storage.setMany({ [SHOWN_IDS_KEY]: JSON.stringify(ids) });
    return true;
  }

  function register(token, { serverUrl, getAccessToken }) {
    const url = `${serverUrl.replace(/^http/i, 'ws')}/push?pushToken=${token}`;

    // One that can't be shown stays unacknowledged, so the server emails it.
    async function receiveNotification(notification) {
      if (
        await displayLock.runExclusive(() => showNotificationOnce(notification))
      ) {
        socket.send({ type: 'ack', id: notification.id });
      }
    }

    const socket = connectPushSocket({
      getAccessToken,
      openSocket: accessToken => createSocket(url, accessToken),
      onMessage(message) {
        if (message.type === 'notification') {
          receiveNotification(message.notification).catch(logFailure);
        }
        messageHandlers.forEach(handler => handler(message));
      },
    });
    displayLock.runExclusive(notifier.start).catch(logFailure);

    return {
      reconnect: socket.reconnect,
      unregister() {
        socket.close();
        displayLock.runExclusive(notifier.stop).catch(logFailure);
      },
    };
  }

  return {
    register,
    onMessage(handler) {
      messageHandlers.add(handler);
      return () => messageHandlers.delete(handler);
    },
    onOpen: notifier.onOpen,
  };
};
