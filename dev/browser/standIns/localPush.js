import { notifier } from './notifier';

/** The dev page's test button dispatches this event on the app's window. */
const TEST_EVENT_NAME = 'kelpie:test-push';

const SAMPLES = [
  { type: 'assignment', title: 'Test: a ticket is assigned to you' },
  { type: 'reply', title: 'Test: the customer replied' },
  { type: 'new_ticket', title: 'Test: a new ticket' },
];

async function fetchFirstTicket({ serverUrl, getAccessToken }) {
  const response = await fetch(`${serverUrl}/tickets`, {
    headers: { Authorization: `Bearer ${await getAccessToken()}` },
  });
  const { items } = await response.json();
  return items[0];
}

/**
 * The local PushService: each press of the test button emits the next kind of
 * notification, which the server never stores. `socketPush`'s events pass through.
 */
export function createLocalPush(socketPush) {
  const messageHandlers = new Set();
  let pressCount = 0;

  async function emitSample(connection) {
    const ticket = await fetchFirstTicket(connection);
    const notification = {
      ...SAMPLES[pressCount % SAMPLES.length],
      id: crypto.randomUUID(),
      ticketId: ticket?.id ?? null,
      body: ticket?.subject ?? 'There are no tickets yet.',
    };
    pressCount += 1;

    await notifier.showNotification(notification);
    messageHandlers.forEach(handler =>
      handler({ type: 'notification', notification }),
    );
  }

  return {
    register(token, connection) {
      const registration = socketPush.register(token, connection);
      const handlePress = () => emitSample(connection);
      window.addEventListener(TEST_EVENT_NAME, handlePress);

      return {
        reconnect: registration.reconnect,
        unregister() {
          window.removeEventListener(TEST_EVENT_NAME, handlePress);
          registration.unregister();
        },
      };
    },

    onMessage(handler) {
      const unsubscribe = socketPush.onMessage(handler);
      messageHandlers.add(handler);
      return () => {
        unsubscribe();
        messageHandlers.delete(handler);
      };
    },

    onOpen: socketPush.onOpen,
  };
}
