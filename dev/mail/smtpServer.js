import { EventEmitter, once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const HOST = '127.0.0.1';
const MAIL_TIMEOUT_MS = 60_000;
const MAILBOX_UNAVAILABLE = 550;

async function readMail(stream, { envelope }) {
  const recipients = envelope.rcptTo.map(({ address }) => address);
  const raw = await buffer(stream);
  return { ...(await simpleParser(raw)), raw, recipients };
}

/**
 * Starts an SMTP server over TLS that delivers nothing. Each message is kept in
 * `sentMails` as mailparser's result, plus `raw` and the envelope's `recipients`.
 */
export async function startSmtpServer(certificate) {
  const sentMails = [];
  const events = new EventEmitter();
  const refusalCodesByAddress = new Map();
  let server;
  let port = 0;

  function onRcptTo({ address }, _session, callback) {
    const responseCode = refusalCodesByAddress.get(address.toLowerCase());
    callback(
      responseCode &&
        Object.assign(new Error('Mailbox unavailable'), { responseCode }),
    );
  }

  function onData(stream, session, callback) {
    readMail(stream, session).then(mail => {
      sentMails.push(mail);
      events.emit('mail', mail);
      callback();
    }, callback);
  }

  async function start() {
    server = new SMTPServer({
      ...certificate,
      secure: true,
      authOptional: true,
      disableReverseLookup: true,
      closeTimeout: 1,
      onRcptTo,
      onData,
    });
    await once(server.listen(port, HOST), 'listening');
    // smtp-server emits a client's dropped connection as an error of its own.
    server.on('error', () => {});
    port = server.server.address().port;
  }

  async function waitForMail(predicate) {
    const signal = AbortSignal.timeout(MAIL_TIMEOUT_MS);
    while (!sentMails.some(predicate)) {
      await once(events, 'mail', { signal }).catch(() => {
        throw new Error(`No mail matched ${predicate} before the timeout`);
      });
    }
    return sentMails.find(predicate);
  }

  function waitForNextMail(recipient) {
    const firstIndex = sentMails.length;
    return waitForMail(
      (mail, index) =>
        index >= firstIndex && mail.recipients.includes(recipient),
    );
  }

  await start();
  return {
    url: `smtps://${HOST}:${port}`,
    sentMails,
    /** Resolves to the first mail, past or future, for which `predicate(mail, index)` is true. */
    waitForMail,
    /** Resolves to the first mail to the address `recipient` that arrives after this call. */
    waitForNextMail,
    onMail: listener => events.on('mail', listener),
    /** A 5xx `responseCode` is a permanent failure, and a 4xx a temporary one. */
    refuseRecipient(address, responseCode = MAILBOX_UNAVAILABLE) {
      refusalCodesByAddress.set(address.toLowerCase(), responseCode);
    },
    acceptRecipient(address) {
      refusalCodesByAddress.delete(address.toLowerCase());
    },
    /** Listens again on the same port, after `stop()`. */
    start,
    stop: () => new Promise(resolve => server.close(resolve)),
  };
}
