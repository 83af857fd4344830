import { once } from 'node:events';
import { createLogger } from '../../../server/logger.js';
import { startServer } from '../../../server/startServer.js';
import { systemClock } from '../../../server/systemClock.js';
import { createMemoryMailer } from '../../support/memoryMailer.js';

// A forked server, which receives its settings and sends back its URL.
const [settings] = await once(process, 'message');
const server = await startServer({
  settings,
  logger: createLogger('silent'),
  clock: systemClock,
  mailer: createMemoryMailer(),
});

process.once('disconnect', () => server.close());
process.send(server.url);
