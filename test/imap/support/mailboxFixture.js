import { randomUUID } from 'node:crypto';
import { on } from 'node:events';
import pg from 'pg';
import { getConnectionOptions } from '../../../server/database/createPool.js';
import { migrateDatabase } from '../../../server/database/migrateDatabase.js';
import { createLogger } from '../../../server/logger.js';
import { stopProcess } from '../../support/childProcess.js';
import { buildCustomerMail } from '../../support/mailFixtures.js';
import { startServerProcess } from '../../support/serverProcess.js';
import { startTcpProxy } from '../../support/tcpProxy.js';
import { createTestEnvironment } from '../../support/testServer.js';
import { IMAP_PASSWORD } from './dovecot.js';

const WAIT_TIMEOUT_MS = 90_000;

const ANNOUNCE_MAILBOX_CHANGES = `
  create rule announce_change as on update to mailbox do also notify mailbox_changed;
  listen mailbox_changed;
`;

/** A new mailbox on `dovecot` and a new database, for production server processes. All end with the test `context`. */
export async function createMailboxFixture(context, dovecot) {
  const user = randomUUID();
  const proxy = await startTcpProxy({ host: '127.0.0.1', port: dovecot.port });
  const environment = await createTestEnvironment();
  const databaseUrl = environment.variables.DATABASE_URL;
  const database = new pg.Client(getConnectionOptions(databaseUrl));
  const servers = [];

  context.after(async () => {
    await Promise.all(servers.map(server => stopProcess(server, 'SIGKILL')));
    proxy.close();
    await database.end();
    await environment.remove();
  });
  await migrateDatabase(databaseUrl, createLogger('silent'));
  await database.connect();
  await database.query(ANNOUNCE_MAILBOX_CHANGES);

  const queryRows = async text => (await database.query(text)).rows;

  /** Resolves to the reader's row once it meets the SQL `condition`. */
  async function waitForMailbox(condition) {
    const changes = on(database, 'notification', {
      signal: AbortSignal.timeout(WAIT_TIMEOUT_MS),
    });
    for (;;) {
      const [mailbox] = await queryRows(
        `select * from mailbox where ${condition}`,
      );
      if (mailbox) {
        await changes.return();
        return mailbox;
      }
      await changes.next();
    }
  }

  return {
    user,
    proxy,
    waitForMailbox,

    async startServer({ password = IMAP_PASSWORD, ...variables } = {}) {
      const server = await startServerProcess({
        ...environment.variables,
        IMAP_URL: `imaps://${user}:${password}@127.0.0.1:${proxy.port}`,
        NODE_EXTRA_CA_CERTS: dovecot.certFile,
        ...variables,
      });
      servers.push(server);
      return server;
    },

    /** Adds one mail for each subject, and resolves to the last one's `{ uid, uidValidity }`. */
    appendMails: (subjects, flags) =>
      dovecot.withClient(user, async client => {
        let lastMail;
        for (const subject of subjects) {
          lastMail = await client.append(
            'INBOX',
            buildCustomerMail({ Subject: subject }),
            flags,
          );
        }
        return lastMail;
      }),

    dropServerDatabaseConnections: () =>
      queryRows(`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and usename = current_user and pid <> pg_backend_pid()
      `),

    waitUntilConnected: () => waitForMailbox('last_read_at is not null'),

    waitUntilRead: ({ uid, uidValidity }) =>
      waitForMailbox(`uid_validity = ${uidValidity} and last_uid >= ${uid}`),

    async listTicketSubjects() {
      const tickets = await queryRows(
        'select subject from tickets order by number',
      );
      return tickets.map(ticket => ticket.subject);
    },
  };
}
