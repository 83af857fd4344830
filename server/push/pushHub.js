import { HEARTBEAT_INTERVAL_MS } from '@kelpie/rules/notifications/notifications';
import { listDeliveries } from '../notifications/notificationQueries.js';
import { startChangePublisher } from './changePublisher.js';
import { ConnectionRegistry } from './ConnectionRegistry.js';
import { createBatcher } from './createBatcher.js';
import { startDatabaseListener } from './databaseListener.js';
import { GENERAL_NUDGE, sendTicketNudges } from './nudges.js';
import { PushConnection } from './PushConnection.js';
import {
  getRolesBySessionId,
  insertReceipts,
  listMissedNotifications,
  savePushToken,
} from './pushQueries.js';

const BATCH_DELAY_MS = 20;

/**
 * Delivers what the database publishes to this process's sockets. Whenever an
 * event may have been missed it closes them all, and each client reconnects,
 * gets its replay and syncs.
 */
export async function startPushHub(services) {
  const { db, logger } = services;
  const registry = new ConnectionRegistry();

  async function deliverNotifications(ids) {
    for (const { userId, notification } of await listDeliveries(db, ids)) {
      registry
        .listByUser(userId)
        .forEach(connection => connection.sendNotification(notification));
    }
  }

  /** Closes those of `connections` whose session has ended or whose user has a new role. */
  async function closeStaleConnections(connections) {
    const sessionIds = connections.map(connection => connection.sessionId);
    const roles = await getRolesBySessionId(db, sessionIds);
    connections
      .filter(({ sessionId, user }) => roles.get(sessionId) !== user.role)
      .forEach(connection => connection.close());
  }

  function sendGeneralNudges() {
    registry.listAll().forEach(connection => connection.send(GENERAL_NUDGE));
  }

  function sendHeartbeats() {
    registry.listAll().forEach(connection => connection.sendHeartbeat());
  }

  function createQueue(processBatch, delayMs) {
    const onError = error => {
      logger.error({ err: error }, 'Push batch failed; closing all sockets');
      registry.closeAll();
    };
    return createBatcher({ processBatch, onError, delayMs });
  }

  const queues = {
    notifications: createQueue(deliverNotifications),
    sessionChecks: createQueue(closeStaleConnections),
    receipts: createQueue(batch => insertReceipts(db, batch), BATCH_DELAY_MS),
    ticketChanges: createQueue(
      changes => sendTicketNudges(registry, changes),
      BATCH_DELAY_MS,
    ),
    generalNudges: createQueue(sendGeneralNudges, BATCH_DELAY_MS),
  };

  const listener = await startDatabaseListener(services, {
    onDisconnect: () => registry.closeAll(),
    handlers: {
      notification_created(payload) {
        const { id, userId } = JSON.parse(payload);
        if (registry.hasUser(userId)) {
          queues.notifications.add(id);
        }
      },
      session_changed: userId =>
        registry.listByUser(userId).forEach(queues.sessionChecks.add),
      ticket_changed: payload => queues.ticketChanges.add(JSON.parse(payload)),
      sync_needed: queues.generalNudges.add,
    },
  });
  const publisher = startChangePublisher(services, {
    isDatabaseReachable: listener.isListening,
  });
  const heartbeatTimer = setInterval(sendHeartbeats, HEARTBEAT_INTERVAL_MS);

  async function acceptSocket(socket, session, pushToken) {
    if (!listener.isListening()) {
      socket.terminate();
      return;
    }
    const connection = new PushConnection(socket, {
      session,
      pushToken,
      onAcknowledge: queues.receipts.add,
    });
    registry.add(connection);
    socket.on('close', () => registry.remove(connection));

    // The session may have changed between its authentication and registry.add.
    await closeStaleConnections([connection]);
    await savePushToken(db, connection);
    await queues.receipts.flush();
    for (const notification of await listMissedNotifications(db, connection)) {
      connection.sendNotification(notification);
    }
    connection.send({ type: 'connected' });
  }

  async function stop() {
    clearInterval(heartbeatTimer);
    await Promise.all([listener.stop(), publisher.stop()]);
    await Promise.all(Object.values(queues).map(queue => queue.flush()));
  }

  return { acceptSocket, stop };
}
