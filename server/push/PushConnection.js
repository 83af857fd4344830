const MAX_BUFFERED_BYTES = 128 * 1024;
const MAX_TRACKED_ID_COUNT = 100;

/** The notification id in an `{ type: 'ack', id }` message, or undefined for any other data. */
function parseAcknowledgement(data) {
  try {
    const message = JSON.parse(data);
    return message.type === 'ack' ? message.id : undefined;
  } catch {
    return undefined;
  }
}

/** One installation's open socket. */
export class PushConnection {
  #socket;
  #isAwaitingPong = false;
  // Whether each recently sent notification has been acknowledged, by id.
  #acknowledgements = new Map();

  constructor(socket, { session, pushToken, onAcknowledge }) {
    this.#socket = socket;
    this.sessionId = session.id;
    this.user = session.user;
    this.pushToken = pushToken;

    socket.on('pong', () => {
      this.#isAwaitingPong = false;
    });
    socket.on('message', data => {
      const notificationId = parseAcknowledgement(data);
      if (this.#acknowledgements.get(notificationId) === false) {
        this.#acknowledgements.set(notificationId, true);
        onAcknowledge({ notificationId, pushToken });
      }
    });
  }

  /** A client that stops reading is dropped, and catches up when it reconnects. */
  send(message) {
    if (this.#socket.bufferedAmount > MAX_BUFFERED_BYTES) {
      this.#socket.terminate();
    } else {
      this.#socket.send(JSON.stringify(message));
    }
  }

  /** Sends `notification` once, even if both the replay and live delivery pass it. */
  sendNotification(notification) {
    if (this.#acknowledgements.has(notification.id)) {
      return;
    }
    if (this.#acknowledgements.size === MAX_TRACKED_ID_COUNT) {
      const [oldestId] = this.#acknowledgements.keys();
      this.#acknowledgements.delete(oldestId);
    }
    this.#acknowledgements.set(notification.id, false);
    this.send({ type: 'notification', notification });
  }

  sendHeartbeat() {
    if (this.#isAwaitingPong) {
      this.close();
      return;
    }
    this.#isAwaitingPong = true;
    this.#socket.ping();
    // The WebSocket API hides ping frames, so the client's own timeout needs a message.
    this.send({ type: 'heartbeat' });
  }

  /** Skips the closing handshake, which a phone without signal would stall. */
  close() {
    this.#socket.terminate();
  }
}
