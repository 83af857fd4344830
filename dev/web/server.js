import httpProxy from '@fastify/http-proxy';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import { registerAppPage } from './appPage.js';
import { registerBundle } from './bundle.js';
import { PROJECT_ROOT } from './projectRoot.js';

const IMAGE_PATH_PATTERN = /^\/?(src|node_modules)\/.+\.(png|jpe?g|gif|webp)$/;

/**
 * Serves the app at /app and proxies every unregistered path to `apiUrl`, so
 * that the browser sees one origin and the API needs no CORS.
 *
 * `bundle` is `{ file }` for the output of buildWebBundle, or `{ entry }` for
 * live Metro (the default). `apiCertificate` is the API's certificate as PEM.
 */
export const startWebServer = async ({
  port = 0,
  apiUrl,
  apiCertificate,
  bundle = {},
  registerRoutes,
}) => {
  const app = Fastify({ forceCloseConnections: true });
  const tls = { ca: apiCertificate, rejectUnauthorized: true };

  const scriptUrl = await registerBundle(app, bundle);
  registerAppPage(app, scriptUrl);
  // Metro addresses an image by its path from the project root.
  await app.register(fastifyStatic, {
    root: PROJECT_ROOT,
    prefix: '/assets/',
    decorateReply: false,
    allowedPath: pathName => IMAGE_PATH_PATTERN.test(pathName),
  });
  await app.register(async scope => {
    await registerRoutes?.(scope);
  });
  await app.register(httpProxy, {
    upstream: apiUrl,
    routes: ['/*'],
    destroyAgent: true,
    undici: { connect: tls },
    // The proxy must not hide a failure from the app by retrying.
    retryMethods: [],
    websocket: true,
    wsClientOptions: {
      ...tls,
      rewriteRequestHeaders: (headers, { headers: { authorization } }) =>
        authorization ? { ...headers, authorization } : headers,
    },
  });

  const url = await app.listen({ host: '127.0.0.1', port });
  return {
    url,
    /** Requests the bundle once, so that the first page load need not wait for Metro. */
    warmUpBundle: () =>
      fetch(url + scriptUrl).then(response => response.blob()),
    close: () => app.close(),
  };
};
