import { createSmtpMailer } from '../server/mail/smtpMailer.js';
import { readSettings } from '../server/settings.js';
import { startServer } from '../server/startServer.js';
import { registerHostedPage } from './cardProcessor/hostedPage.js';
import { openPaymentFile } from './cardProcessor/paymentFile.js';
import { startCardProcessor } from './cardProcessor/startCardProcessor.js';
import { writeCertificate } from './certificate.js';
import { buildCustomerMail, postInboundMail } from './mail/customerMail.js';
import { startSmtpServer } from './mail/smtpServer.js';
import { startWebServer } from './web/server.js';

/**
 * Starts, on loopback, the real server over HTTPS with its job worker, the
 * stand-ins that it talks to, and the web server in front of it.
 *
 * `variables` are the server's environment variables, less those for addresses
 * and TLS. The certificate is written to `directory`. `web` is passed to
 * startWebServer.
 */
export async function startStack({ variables, directory, logger, clock, web }) {
  const { certificate, certFile, keyFile } = await writeCertificate(directory);
  const smtp = await startSmtpServer(certificate);
  const paymentFile = await openPaymentFile(directory);
  const processor = await startCardProcessor({
    certificate,
    clock,
    payments: paymentFile.payments,
  });

  const settings = readSettings({
    ...variables,
    PUBLIC_URL: 'https://localhost',
    HOST: '127.0.0.1',
    PORT: '0',
    TLS_CERT_FILE: certFile,
    TLS_KEY_FILE: keyFile,
    SMTP_URL: smtp.url,
  });
  const server = await startServer({
    settings,
    logger,
    clock,
    mailer: createSmtpMailer(settings.smtpUrl, {
      trustedCertificate: certificate.cert,
    }),
    cardProcessor: processor.adapter,
  });

  const webServer = await startWebServer({
    ...web,
    apiUrl: server.url,
    apiCertificate: certificate.cert,
    async registerRoutes(app) {
      // A browser would warn about the stand-in processor's own certificate.
      await app.register(registerHostedPage, { processor });
      await web.registerRoutes?.(app);
    },
  });
  const { url } = webServer;
  // Links must lead to the web server, whose port is known only once it listens.
  settings.publicUrl = url;
  processor.pageOrigin = url;
  processor.webhookUrl = `${url}/webhooks/card`;
  await server.startJobWorker();

  const sendRawMail = rawMail =>
    postInboundMail(
      { url, inboundMailToken: settings.inboundMailToken },
      rawMail,
    );

  return {
    url,
    services: server.services,
    smtp,
    processor,
    warmUpBundle: webServer.warmUpBundle,
    sendRawMail,
    sendCustomerMail: async fields =>
      sendRawMail(await buildCustomerMail(settings.mailFrom, fields)),
    async close() {
      await webServer.close();
      await server.close();
      await smtp.stop();
      await processor.stop();
      await paymentFile.save();
    },
  };
}
