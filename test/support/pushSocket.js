import { once } from 'node:events';
import WebSocket from 'ws';

export function getPushUrl(server, query) {
  return `${server.url.replace('http', 'ws')}/push?${new URLSearchParams(query)}`;
}

/** Records the messages of `socket`. A wait rejects if the socket closes first. */
export function recordSocket(socket) {
  const messages = [];
  socket.on('message', data => messages.push(JSON.parse(data)));
  const closed = new Promise(resolve => socket.on('close', resolve));

  async function waitForMessage(predicate) {
    while (!messages.some(predicate)) {
      if (socket.readyState === WebSocket.CLOSED) {
        throw new Error('The socket closed before the expected message');
      }
      await Promise.race([once(socket, 'message'), closed]);
    }
    return messages.find(predicate);
  }

  return {
    socket,
    messages,
    closed,
    waitForMessage,
    waitForType: type => waitForMessage(message => message.type === type),
    waitForNudge: ticket =>
      waitForMessage(message => message.ticketIds?.includes(ticket.id)),
    async waitForNotification(ticket) {
      const message = await waitForMessage(
        ({ notification }) => notification?.ticketId === ticket.id,
      );
      return message.notification;
    },
    listNotifications: () =>
      messages.flatMap(message => message.notification ?? []),
    acknowledge: ({ id }) => socket.send(JSON.stringify({ type: 'ack', id })),
    close() {
      socket.close();
      return closed;
    },
  };
}

/** Connects as `user`, and resolves once the replay has arrived. */
export async function connectPush(server, user, query) {
  const connection = recordSocket(
    new WebSocket(getPushUrl(server, query), {
      headers: { authorization: `Bearer ${user.accessToken}` },
    }),
  );
  await once(connection.socket, 'open');
  await connection.waitForType('connected');
  return connection;
}
