import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 20_000;

/**
 * The mailer interface is nodemailer's: `sendMail(message)`. TLS with a
 * verified certificate is mandatory, so the URL's query is not read.
 * `trustedCertificate` replaces the system's certificate authorities.
 */
export function createSmtpMailer(smtpUrl, { trustedCertificate } = {}) {
  const url = new URL(smtpUrl);

  return nodemailer.createTransport({
    host: url.hostname,
    port: Number(url.port) || undefined,
    secure: url.protocol === 'smtps:',
    requireTLS: true,
    tls: { ca: trustedCertificate },
    auth: url.username
      ? {
          user: decodeURIComponent(url.username),
          pass: decodeURIComponent(url.password),
        }
      : undefined,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    disableFileAccess: true,
    disableUrlAccess: true,
  });
}
