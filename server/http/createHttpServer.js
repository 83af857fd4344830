import { randomUUID } from 'node:crypto';
import compress from '@fastify/compress';
import formBody from '@fastify/formbody';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { API_HEADER, API_VERSION } from '@kelpie/rules/protocol';
import Fastify, { LogController } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { createAuthenticator } from '../auth/authenticateRequest.js';
import { errors } from '../errors.js';
import { sendError } from './errorHandler.js';
import { getOpenApiOptions } from './openApi.js';
import { registerRoute } from './registerRoute.js';
import { createHttpsHook } from './requireHttps.js';
import { getHelmetOptions } from './securityHeaders.js';

const MAX_JSON_BYTES = 1024 * 1024;
const MAX_SOCKET_MESSAGE_BYTES = 4096;
// A phone that loses signal never closes its socket.
const IDLE_TIMEOUT_MS = 120_000;
// Node's default list also has CBC suites, and suites without forward secrecy.
const TLS_CIPHERS = [
  'TLS_AES_256_GCM_SHA384',
  'TLS_CHACHA20_POLY1305_SHA256',
  'TLS_AES_128_GCM_SHA256',
  'ECDHE+AESGCM',
  'ECDHE+CHACHA20',
].join(':');

// The route pattern is logged, not the URL, which can hold a token or a search.
function logResponse(request, reply, done) {
  request.log.info(
    {
      method: request.method,
      route: request.routeOptions.url,
      statusCode: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
      userId: request.session?.user.id,
      ip: request.ip,
    },
    'Request completed',
  );
  done();
}

function setCommonHeaders(request, reply, done) {
  reply.headers({
    [API_HEADER]: API_VERSION,
    'cache-control': 'no-store',
    'x-request-id': request.id,
  });
  done();
}

// A keep-alive connection that is busy when the server closes would delay the exit.
function announceCloseWhenDraining(request, reply, _payload, done) {
  if (!request.server.server.listening) {
    reply.header('connection', 'close');
  }
  done();
}

// A download that began before the server closed has already promised keep-alive.
function endConnectionWhenDraining(request, _reply, done) {
  if (!request.server.server.listening) {
    request.socket?.end();
  }
  done();
}

// Many clients send a JSON content type with every request, even one that has no body.
function acceptEmptyJsonBody(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) =>
      body === '' ? done(null) : parseJson(request, body, done),
  );
}

export async function createHttpServer(services, routes) {
  const { settings, logger } = services;
  const app = Fastify({
    https: settings.tls && { ...settings.tls, ciphers: TLS_CIPHERS },
    trustProxy: settings.trustProxy,
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    bodyLimit: MAX_JSON_BYTES,
    connectionTimeout: IDLE_TIMEOUT_MS,
    return503OnClosing: false,
    frameworkErrors: sendError,
  });

  app.decorate('authenticateRequest', createAuthenticator(services));
  app.decorateRequest('session', null);
  acceptEmptyJsonBody(app);
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw errors.notFound('page');
  });
  app.addHook('onRequest', setCommonHeaders);
  app.addHook('onSend', announceCloseWhenDraining);
  app.addHook('onResponse', endConnectionWhenDraining);
  app.addHook('onResponse', logResponse);

  await app.register(helmet, getHelmetOptions());
  await app.register(formBody);
  await app.register(compress, { global: false });
  await app.register(websocket, {
    options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES },
  });
  await app.register(rateLimit, {
    global: false,
    keyGenerator: request => request.session?.user.id ?? request.ip,
    errorResponseBuilder: errors.rateLimited,
  });
  await app.register(swagger, getOpenApiOptions(settings));
  app.addHook('onRequest', createHttpsHook(settings.trustProxy));

  for (const route of routes) {
    registerRoute(app, services, route);
  }
  return app;
}
