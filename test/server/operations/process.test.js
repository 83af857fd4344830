import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { json } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { writeCertificate } from '../../../dev/certificate.js';
import { startSmtpServer } from '../../../dev/mail/smtpServer.js';
import { migrateDatabase } from '../../../server/database/migrateDatabase.js';
import { findTicket } from '../../../server/tickets/ticketQueries.js';
import { getUploadPath } from '../../support/attachmentFixtures.js';
import { stopProcess, waitForOutput } from '../../support/childProcess.js';
import { postReply } from '../../support/mailFixtures.js';
import { connectPush } from '../../support/pushSocket.js';
import { startServerProcess } from '../../support/serverProcess.js';
import { createTestDatabase } from '../../support/testDatabase.js';
import { startTestServer } from '../../support/testServer.js';
import { createTicket } from '../../support/ticketFixtures.js';

const server = await startTestServer();
const admin = await server.createUser({ role: 'admin' });
const { certificate, certFile, keyFile } = await writeCertificate(
  server.variables.FILES_DIR,
);
const smtp = await startSmtpServer(certificate);
after(() => Promise.all([server.close(), smtp.stop()]));

async function startProcess(context, variables) {
  const child = await startServerProcess({
    ...server.variables,
    SMTP_URL: smtp.url,
    NODE_EXTRA_CA_CERTS: certFile,
    ...variables,
  });
  context.after(() => stopProcess(child, 'SIGKILL'));
  return child;
}

async function startDraining(child) {
  child.kill('SIGTERM');
  await waitForOutput(child, 'Draining');
}

test('with a certificate the server answers over HTTPS', async context => {
  const { url } = await startProcess(context, {
    TRUST_PROXY: '',
    TLS_CERT_FILE: certFile,
    TLS_KEY_FILE: keyFile,
  });

  const [response] = await once(
    https.get(`${url}/health`, { ca: certificate.cert }),
    'response',
  );

  assert.deepEqual(await json(response), { status: 'ok' });
  await assert.rejects(fetch(`${url.replace('https', 'http')}/health`));
});

test('with neither TLS nor a proxy the server does not start', async context => {
  await assert.rejects(
    startProcess(context, { TRUST_PROXY: '' }),
    /exited: Invalid settings:\n.*TRUST_PROXY, must be set.*\n$/,
  );
});

test('SIGTERM lets an upload finish, and exits despite open connections', async context => {
  const child = await startProcess(context);
  const exit = once(child, 'exit');
  await connectPush(child, admin);
  const upload = http.request(
    child.url + getUploadPath(await createTicket(admin)),
    {
      method: 'PUT',
      agent: new http.Agent({ keepAlive: true }),
      headers: {
        authorization: `Bearer ${admin.accessToken}`,
        expect: '100-continue',
      },
    },
  );
  await once(upload, 'continue');

  await startDraining(child);
  const [response] = await once(upload.end('Tested OK'), 'response');

  assert.equal((await json(response)).sizeBytes, 'Tested OK'.length);
  assert.deepEqual(await exit, [0, null]);
});

test('SIGTERM lets a running job finish', async context => {
  const ticket = await createTicket(admin);
  const { providerMessageId } = await postReply(admin, ticket);

  // The job cannot record its delivery while this transaction locks the ticket.
  const { exit } = await server.db.transaction().execute(async transaction => {
    await sql`set local idle_in_transaction_session_timeout = 0`.execute(
      transaction,
    );
    await findTicket(transaction, ticket.id);
    const child = await startProcess(context);
    await smtp.waitForMail(mail => mail.messageId === providerMessageId);
    await startDraining(child);
    return { exit: once(child, 'exit') };
  });

  assert.deepEqual(await exit, [0, null]);
  const { rows: sendJobs } = await sql`
    select id from graphile_worker.jobs where task_identifier = 'send_message'
  `.execute(server.db);
  assert.deepEqual(sendJobs, []);
});

test('concurrent migrations of an empty database all succeed', async context => {
  const database = await createTestDatabase();
  context.after(database.drop);

  await assert.doesNotReject(
    Promise.all(
      Array.from({ length: 4 }, () =>
        migrateDatabase(database.url, server.logger),
      ),
    ),
  );
});
