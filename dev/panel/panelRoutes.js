import path from 'node:path';
import fastifyStatic from '@fastify/static';
import { listTestLogins } from '../testLogins.js';
import { registerCustomerRoutes } from './customerRoutes.js';
import { registerMailboxRoutes } from './mailboxRoutes.js';

/**
 * Returns the `registerRoutes` option of startWebServer that serves the dev page.
 * `getStack()` is called for each request, as routes precede the started stack.
 */
export function createPanelRoutes(mailbox, getStack) {
  return async app => {
    await app.register(fastifyStatic, {
      root: path.join(import.meta.dirname, 'page'),
      prefix: '/dev/page/',
    });
    app.get('/', (_request, reply) => reply.sendFile('index.html'));
    app.get('/dev/logins', listTestLogins);
    registerMailboxRoutes(app, mailbox);
    registerCustomerRoutes(app, mailbox, getStack);
  };
}
