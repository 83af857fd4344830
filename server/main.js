import { createHttpCardProcessor } from './card/httpCardProcessor.js';
import { createBufferedOutput, createLogger } from './logger.js';
import { createSmtpMailer } from './mail/smtpMailer.js';
import { runCommand } from './runCommand.js';
import { readSettings } from './settings.js';
import { startServer } from './startServer.js';
import { systemClock } from './systemClock.js';

const DRAIN_TIMEOUT_MS = 30_000;

await runCommand(async () => {
  const settings = readSettings(process.env);
  const logger = createLogger(settings.logLevel, createBufferedOutput());

  const server = await startServer({
    settings,
    logger,
    clock: systemClock,
    mailer: createSmtpMailer(settings.smtpUrl, { oauth: settings.mailOAuth }),
    cardProcessor:
      settings.cardProcessor && createHttpCardProcessor(settings.cardProcessor),
  });
  await server.startJobWorker();

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, async () => {
      logger.info({ signal }, 'Draining requests and jobs');
      setTimeout(() => {
        logger.error('Drain timed out');
        process.exit(1);
      }, DRAIN_TIMEOUT_MS).unref();
      await server.close();
    });
  }
  logger.info({ address: server.url }, 'Server ready');
});
