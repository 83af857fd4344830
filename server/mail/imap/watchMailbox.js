import { addAbortListener, on } from 'node:events';
import { promisify } from 'node:util';
import { MINUTE_MS, SECOND_MS } from '@kelpie/rules/dates/duration';
import { ImapFlow } from 'imapflow';
import XOAuth2 from 'nodemailer/lib/xoauth2';
import { parseMailServerUrl } from '../mailServerUrl.js';
import { readNewMail, restorePosition } from './readNewMail.js';

const POLL_INTERVAL_MS = MINUTE_MS;
const CONNECTION_TIMEOUT_MS = 20 * SECOND_MS;
const SOCKET_TIMEOUT_MS = 2 * MINUTE_MS;
const IDLE_DELAY_MS = 100;

async function getAuth({ user, pass }, oauth) {
  if (pass || !oauth) {
    return { user, pass };
  }
  const tokenSource = new XOAuth2({ ...oauth, user });
  const getToken = promisify(tokenSource.getToken.bind(tokenSource));
  return { user, accessToken: await getToken(true) };
}

async function createClient(server, oauth) {
  return new ImapFlow({
    host: server.host,
    port: server.port ?? (server.secure ? 993 : 143),
    secure: server.secure,
    doSTARTTLS: server.secure ? undefined : true,
    auth: await getAuth(server, oauth),
    autoIdleDelay: IDLE_DELAY_MS,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
    logger: false,
  });
}

/**
 * Reads mail over one connection as IDLE announces it, and by a slow poll in
 * case it does not. Rejects when the connection ends or `signal` aborts.
 */
export async function watchMailbox(services, signal, onCaughtUp) {
  const { settings, logger } = services;
  const server = parseMailServerUrl(settings.imapUrl);
  const mailboxPath = server.path || 'INBOX';
  const client = await createClient(server, settings.mailOAuth);

  const disconnection = new AbortController();
  client.on('close', () => disconnection.abort());
  client.on('error', error => logger.debug({ err: error }, 'IMAP error'));
  const abortListener = addAbortListener(signal, () => client.close());
  const changes = on(client, 'exists', { signal: disconnection.signal });
  const requestRead = () => client.emit('exists');
  const pollTimer = setInterval(requestRead, POLL_INTERVAL_MS);

  try {
    signal.throwIfAborted();
    await client.connect();
    await client.mailboxOpen(mailboxPath, { readOnly: true });
    await restorePosition(
      services,
      client,
      `${server.user}@${server.host}/${mailboxPath}`,
    );

    requestRead();
    while (!(await changes.next()).done) {
      await readNewMail(services, client);
      onCaughtUp();
    }
  } finally {
    clearInterval(pollTimer);
    abortListener[Symbol.dispose]();
    client.close();
  }
}
