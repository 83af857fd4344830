import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import escape from 'lodash/escape';
import { Linking, Platform } from 'react-native';
import { createTapQueue } from './createTapQueue';

const TICKET_CHANNEL = {
  id: 'tickets',
  name: 'Tickets',
  description: 'Assignments, bookings, customer replies and new tickets',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};
const ON_DUTY_CHANNEL = {
  id: 'on-duty',
  name: 'On duty',
  description: 'Shown while Kelpie stays connected in the background',
  importance: AndroidImportance.LOW,
  badge: false,
};
const ANDROID_OPTIONS = {
  smallIcon: 'ic_notification',
  color: '#0B5563',
  // Without a press action, a tap doesn't open the app.
  pressAction: { id: 'default' },
};

const tapQueue = createTapQueue();

function reportTap({ id, data }) {
  if (data?.type) {
    tapQueue.add({ id, type: data.type, ticketId: data.ticketId ?? null });
  }
}

async function handleEvent({ type, detail }) {
  if (type === EventType.PRESS) {
    reportTap(detail.notification);
  }
}

// Notifee reads an Android notification's title and body as HTML.
function toNotificationText(text) {
  return Platform.OS === 'android' ? escape(text) : text;
}

function startOnDutyService() {
  return notifee.displayNotification({
    id: ON_DUTY_CHANNEL.id,
    title: 'On duty',
    body: 'Kelpie is listening for new jobs and replies.',
    android: {
      ...ANDROID_OPTIONS,
      channelId: ON_DUTY_CHANNEL.id,
      asForegroundService: true,
      autoCancel: false,
      ongoing: true,
    },
  });
}

/**
 * Must run when the bundle loads, because Android can load it with no activity:
 * for a tap, or to restart the On duty service, which calls `onDutyStart`.
 *
 * Android pauses JS timers while no activity is resumed, unless a headless task
 * is running. The service's task never ends, so the socket's timeouts and
 * reconnection go on after the activity is destroyed. iOS has no such service:
 * it suspends the app, the server drops the socket, and the user gets an email.
 */
export function registerNotifierTasks({ onDutyStart }) {
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  notifee.registerForegroundService(() => {
    onDutyStart();
    return new Promise(() => {});
  });
}

export const notifier = {
  async hasPermission() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    return (
      authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
      !(await notifee.isChannelBlocked(TICKET_CHANNEL.id))
    );
  },

  openSettings: () =>
    Platform.OS === 'android'
      ? notifee.openNotificationSettings()
      : Linking.openSettings(),

  /** Runs at sign-in, and at each start while signed in. */
  async start() {
    await notifee.createChannels([TICKET_CHANNEL, ON_DUTY_CHANNEL]);
    await notifee.requestPermission();
    if (Platform.OS === 'android') {
      await startOnDutyService();
    }
  },

  /** Runs at sign-out, and leaves nothing for the phone's next user to read. */
  async stop() {
    await notifee.stopForegroundService();
    await notifee.cancelAllNotifications();
  },

  showNotification: ({ id, type, ticketId, title, body }) =>
    notifee.displayNotification({
      id,
      title: toNotificationText(title),
      body: toNotificationText(body),
      data: { type, ...(ticketId && { ticketId }) },
      android: { ...ANDROID_OPTIONS, channelId: TICKET_CHANNEL.id },
      ios: { sound: 'default' },
    }),

  onOpen(handler) {
    notifee.getInitialNotification().then(initial => {
      if (initial) {
        reportTap(initial.notification);
      }
    });
    return tapQueue.subscribe(handler);
  },
};
