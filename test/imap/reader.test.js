import assert from 'node:assert/strict';
import { once } from 'node:events';
import https from 'node:https';
import { text } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { stopProcess } from '../support/childProcess.js';
import { IMAP_PASSWORD, startDovecot } from './support/dovecot.js';
import { createMailboxFixture } from './support/mailboxFixture.js';

const BACKLOG = Array.from({ length: 200 }, (_, index) => `Job ${index + 1}`);
const INTERRUPTION_UID = 40;

const dovecot = await startDovecot();
after(() => dovecot.stop());

async function startReading(context, variables) {
  const mailbox = await createMailboxFixture(context, dovecot);
  const server = await mailbox.startServer(variables);
  await mailbox.waitUntilConnected();
  return { mailbox, server };
}

/** Runs `interrupt` part of the way through BACKLOG, and resolves to the backlog's last mail. */
async function interruptBacklog(mailbox, interrupt) {
  mailbox.proxy.cut();
  const lastMail = await mailbox.appendMails(BACKLOG);
  mailbox.proxy.restore();
  await mailbox.waitUntilRead({ ...lastMail, uid: INTERRUPTION_UID });
  await interrupt();
  assert.ok((await mailbox.listTicketSubjects()).length < BACKLOG.length);
  return lastMail;
}

async function getConnectionError(context, variables) {
  const mailbox = await createMailboxFixture(context, dovecot);
  await mailbox.startServer(variables);
  return (await mailbox.waitForMailbox('last_error is not null')).last_error;
}

test('mail that someone has already seen is read, and no flag changes', async context => {
  const { mailbox } = await startReading(context);
  await mailbox.appendMails(['Seen'], ['\\Seen']);
  await mailbox.waitUntilRead(await mailbox.appendMails(['Unseen']));

  assert.deepEqual(await mailbox.listTicketSubjects(), ['Seen', 'Unseen']);
  const { messages, unseen } = await dovecot.withClient(mailbox.user, client =>
    client.status('INBOX', { messages: true, unseen: true }),
  );
  assert.deepEqual({ messages, unseen }, { messages: 2, unseen: 1 });
});

test('mail from before the first connection is never read, even under a new UIDVALIDITY', async context => {
  const mailbox = await createMailboxFixture(context, dovecot);
  await mailbox.appendMails(['Old']);
  await mailbox.startServer();
  await mailbox.waitUntilConnected();

  mailbox.proxy.cut();
  const { uid_validity: oldValidity } = await mailbox.waitForMailbox(
    'last_error is not null',
  );
  await dovecot.removeIndexes(mailbox.user);
  mailbox.proxy.restore();
  await mailbox.waitForMailbox(`uid_validity <> ${oldValidity}`);
  await mailbox.waitUntilRead(await mailbox.appendMails(['New']));

  assert.deepEqual(await mailbox.listTicketSubjects(), ['New']);
});

test('a second server takes over from one killed in the middle of 200 mails', async context => {
  const { mailbox, server } = await startReading(context);
  await mailbox.startServer();
  const lastMail = await interruptBacklog(mailbox, () =>
    stopProcess(server, 'SIGKILL'),
  );
  await mailbox.waitUntilRead(lastMail);

  assert.deepEqual(await mailbox.listTicketSubjects(), BACKLOG);
});

test('a connection dropped in the middle of 200 mails loses and doubles none', async context => {
  const { mailbox } = await startReading(context);
  const lastMail = await interruptBacklog(mailbox, mailbox.proxy.cut);
  mailbox.proxy.restore();
  await mailbox.waitUntilRead(lastMail);

  assert.deepEqual(await mailbox.listTicketSubjects(), BACKLOG);
});

test('losing the database in the middle of 200 mails loses and doubles none', async context => {
  const { mailbox } = await startReading(context);
  const lastMail = await interruptBacklog(
    mailbox,
    mailbox.dropServerDatabaseConnections,
  );
  await mailbox.waitUntilRead(lastMail);

  assert.deepEqual(await mailbox.listTicketSubjects(), BACKLOG);
});

test('a new UIDVALIDITY in the middle of 200 mails loses and doubles none', async context => {
  const { mailbox } = await startReading(context);
  const { uidValidity } = await interruptBacklog(mailbox, mailbox.proxy.cut);
  // With the first mails gone, unread ones get UIDs below the stored position.
  await dovecot.withClient(mailbox.user, async client => {
    await client.mailboxOpen('INBOX');
    await client.messageDelete(`1:${INTERRUPTION_UID / 2}`);
  });
  await dovecot.removeIndexes(mailbox.user);
  const lastMail = await mailbox.appendMails(['Later']);
  mailbox.proxy.restore();
  await mailbox.waitUntilRead(lastMail);

  assert.notEqual(lastMail.uidValidity, uidValidity);
  assert.deepEqual(
    (await mailbox.listTicketSubjects()).sort(),
    [...BACKLOG, 'Later'].sort(),
  );
});

test('a restart by SIGTERM in the middle of 200 mails loses and doubles none', async context => {
  const { mailbox, server } = await startReading(context);
  const lastMail = await interruptBacklog(mailbox, () =>
    stopProcess(server, 'SIGTERM'),
  );
  await mailbox.startServer();
  await mailbox.waitUntilRead(lastMail);

  assert.equal(server.exitCode, 0);
  assert.deepEqual(await mailbox.listTicketSubjects(), BACKLOG);
});

test('without a password, the reader signs in with an OAuth 2 refresh token', async context => {
  const tokenServer = https.createServer(
    dovecot.certificate,
    async (request, response) => {
      const form = new URLSearchParams(await text(request));
      const isValid =
        form.get('refresh_token') === 'refresh' &&
        form.get('client_id') === 'kelpie';
      response.end(
        JSON.stringify(
          isValid
            ? { access_token: IMAP_PASSWORD }
            : { error: 'invalid_grant' },
        ),
      );
    },
  );
  await once(tokenServer.listen(0, '127.0.0.1'), 'listening');
  context.after(() => tokenServer.close());

  const { mailbox } = await startReading(context, {
    password: '',
    MAIL_OAUTH_TOKEN_URL: `https://127.0.0.1:${tokenServer.address().port}/token`,
    MAIL_OAUTH_CLIENT_ID: 'kelpie',
    MAIL_OAUTH_REFRESH_TOKEN: 'refresh',
  });
  await mailbox.waitUntilRead(await mailbox.appendMails(['Job']));
  assert.deepEqual(await mailbox.listTicketSubjects(), ['Job']);
});

test('a wrong password is reported in plain words', async context => {
  assert.match(
    await getConnectionError(context, { password: 'wrong' }),
    /refused Kelpie’s sign-in/,
  );
});

test('an untrusted certificate is refused', async context => {
  assert.match(
    await getConnectionError(context, { NODE_EXTRA_CA_CERTS: '' }),
    /secure connection/,
  );
});
