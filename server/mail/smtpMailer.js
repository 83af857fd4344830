import nodemailer from 'nodemailer';
import { parseMailServerUrl } from './mailServerUrl.js';

// Shorter than the app's request timeout, so a test email can report why it failed.
const CONNECTION_TIMEOUT_MS = 15_000;
const SOCKET_TIMEOUT_MS = 120_000;

function getAuth({ user, pass }, oauth) {
  if (!user) {
    return undefined;
  }
  return pass || !oauth ? { user, pass } : { ...oauth, type: 'OAuth2', user };
}

/**
 * The mailer interface is nodemailer's: `sendMail(message)`. TLS with a
 * verified certificate is mandatory. `oauth` is used when the URL has no
 * password. `trustedCertificate` replaces the system's certificate authorities.
 */
export function createSmtpMailer(smtpUrl, { oauth, trustedCertificate } = {}) {
  const server = parseMailServerUrl(smtpUrl);

  return nodemailer.createTransport({
    host: server.host,
    port: server.port,
    secure: server.secure,
    requireTLS: true,
    tls: { ca: trustedCertificate },
    auth: getAuth(server, oauth),
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
    disableFileAccess: true,
    disableUrlAccess: true,
  });
}
