import { HEARTBEAT_INTERVAL_MS } from '@kelpie/rules/notifications/notifications';

const CONNECT_TIMEOUT_MS = 20_000;
const IDLE_TIMEOUT_MS = HEARTBEAT_INTERVAL_MS + 15_000;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

function discardSocket(socket) {
  socket.onmessage = null;
  socket.onclose = null;
  // Android ignores close() on a socket that is still connecting.
  socket.onopen = () => socket.close();
  socket.close();
}

/**
 * Keeps a socket to the server open until `close()`, reconnecting with backoff.
 * `openSocket(accessToken)` returns a new WebSocket. `onMessage` receives each
 * parsed message, and `{ type: 'disconnected' }` when an attempt or a connection ends.
 */
export const connectPushSocket = ({
  getAccessToken,
  openSocket,
  onMessage,
}) => {
  // Null between attempts. Its `socket` is null until the access token arrives.
  let attempt = null;
  let timer;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;

  function setTimer(callback, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function close() {
    const socket = attempt?.socket;
    attempt = null;
    clearTimeout(timer);
    if (socket) {
      discardSocket(socket);
    }
    onMessage({ type: 'disconnected' });
  }

  function scheduleRetry() {
    close();
    // The jitter spreads the reconnections that follow a server restart.
    setTimer(connect, retryDelayMs * (0.5 + Math.random() / 2));
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  function handleMessage({ data }) {
    const message = JSON.parse(data);
    setTimer(scheduleRetry, IDLE_TIMEOUT_MS);
    if (message.type === 'connected') {
      retryDelayMs = FIRST_RETRY_DELAY_MS;
    }
    onMessage(message);
  }

  async function connect() {
    const ownAttempt = { socket: null };
    attempt = ownAttempt;
    clearTimeout(timer);

    const accessToken = await getAccessToken().catch(() => null);
    if (attempt !== ownAttempt) {
      return;
    }
    if (!accessToken) {
      scheduleRetry();
      return;
    }
    attempt.socket = openSocket(accessToken);
    attempt.socket.onmessage = handleMessage;
    attempt.socket.onclose = scheduleRetry;
    setTimer(scheduleRetry, CONNECT_TIMEOUT_MS);
  }

  connect();

  return {
    close,

    /** Replaces even an open socket: after a suspension or a change of network it may be half-open. */
    reconnect() {
      const isFetchingToken = attempt?.socket === null;
      if (!isFetchingToken) {
        close();
        connect();
      }
    },

    /** Drops `message` unless the socket is open. */
    send(message) {
      const socket = attempt?.socket;
      if (socket && socket.readyState === socket.OPEN) {
        socket.send(JSON.stringify(message));
      }
    },
  };
};
