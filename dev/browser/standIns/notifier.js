import { drawNotification, removeNotifications } from './notificationTray';

// Set this key in localStorage to play a user who refused the permission.
const DENIED_KEY = 'notificationsDenied';

const openHandlers = new Set();

/** Stands in for device/push/notifier.js. */
export const notifier = {
  hasPermission: async () => window.localStorage.getItem(DENIED_KEY) === null,

  /** Plays a user who allows notifications in the system settings and comes back. */
  async openSettings() {
    window.localStorage.removeItem(DENIED_KEY);
    document.dispatchEvent(new Event('visibilitychange'));
  },

  async start() {},

  stop: async () => removeNotifications(),

  showNotification: async ({ id, type, ticketId, title, body }) =>
    drawNotification({
      title,
      body,
      onPress: () =>
        openHandlers.forEach(handler => handler({ id, type, ticketId })),
    }),

  onOpen(handler) {
    openHandlers.add(handler);
    return () => openHandlers.delete(handler);
  },
};
