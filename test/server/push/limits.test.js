import assert from 'node:assert/strict';
import { EventEmitter } from 'node:events';
import { mock, test } from 'node:test';
import { ConnectionRegistry } from '../../../server/push/ConnectionRegistry.js';
import { PushConnection } from '../../../server/push/PushConnection.js';
import { sendTicketNudges } from '../../../server/push/nudges.js';

const UNASSIGNED = { assigneeId: null, deleted: false };

function createConnection() {
  const messages = [];
  const socket = Object.assign(new EventEmitter(), {
    bufferedAmount: 0,
    send: text => messages.push(JSON.parse(text)),
    ping: mock.fn(),
    terminate: mock.fn(),
  });
  const session = { id: 'session', user: { id: 'user', role: 'tech' } };
  return {
    socket,
    messages,
    connection: new PushConnection(socket, { session }),
    isTerminated: () => socket.terminate.mock.callCount() > 0,
  };
}

function listNudges(ticketIds) {
  const { connection, messages } = createConnection();
  const registry = new ConnectionRegistry();
  registry.add(connection);
  sendTicketNudges(
    registry,
    ticketIds.map(id => ({ id, before: UNASSIGNED, after: UNASSIGNED })),
  );
  return messages;
}

test('a client that answers pings keeps getting heartbeats', () => {
  const { socket, connection, messages } = createConnection();

  connection.sendHeartbeat();
  socket.emit('pong');
  connection.sendHeartbeat();

  assert.deepEqual(messages, [{ type: 'heartbeat' }, { type: 'heartbeat' }]);
});

test('a client that misses a ping is dropped', () => {
  const { connection, isTerminated } = createConnection();

  connection.sendHeartbeat();
  connection.sendHeartbeat();

  assert.equal(isTerminated(), true);
});

test('a client with a full send buffer is dropped', () => {
  const { socket, connection, isTerminated } = createConnection();
  socket.bufferedAmount = 128 * 1024 + 1;

  connection.send({ type: 'nudge' });

  assert.equal(isTerminated(), true);
});

test('a notification passed twice is sent once', () => {
  const { connection, messages } = createConnection();

  connection.sendNotification({ id: 'a' });
  connection.sendNotification({ id: 'a' });

  assert.equal(messages.length, 1);
});

test('a user’s 101st connection closes their oldest', () => {
  const registry = new ConnectionRegistry();
  const clients = Array.from({ length: 101 }, createConnection);

  clients.forEach(({ connection }) => registry.add(connection));

  assert.deepEqual(
    clients.filter(({ isTerminated }) => isTerminated()),
    [clients[0]],
  );
});

test('a batch of changes is one nudge that names each ticket once', () => {
  assert.deepEqual(listNudges(['a', 'b', 'a']), [
    { type: 'nudge', ticketIds: ['a', 'b'] },
  ]);
});

test('a nudge for more than 20 tickets names none', () => {
  const ticketIds = Array.from({ length: 21 }, (_, index) => String(index));

  assert.deepEqual(listNudges(ticketIds), [{ type: 'nudge' }]);
});
