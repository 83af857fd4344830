import { isAdmin } from '@kelpie/rules/permissions';
import { errors } from '../errors.js';
import { runIdempotentWrite } from './idempotency.js';

const PUBLIC_REQUESTS_PER_MINUTE = 600;

function createAccessHook(app, route) {
  return async request => {
    request.session = await app.authenticateRequest(request);
    const { user } = request.session;

    if (user.mustChangePassword && !route.allowsTemporaryPassword) {
      throw errors.passwordChangeRequired();
    }
    if (route.access === 'admin' && !isAdmin(user)) {
      throw errors.forbidden();
    }
  };
}

function createHandler(services, route) {
  const isTransactional =
    route.method !== 'GET' &&
    route.access !== 'public' &&
    !route.managesTransaction;
  // Any other body is unvalidated, and so of unbounded depth.
  const acceptsBody =
    route.schema?.body || route.streamsBody || route.hasRawBody;

  return async (request, reply) => {
    const context = {
      ...services,
      request,
      reply,
      user: request.session?.user,
      params: request.params,
      query: request.query,
      body: acceptsBody ? request.body : undefined,
      now: services.clock.now(),
      runWrite: (write, contentHash) =>
        runIdempotentWrite({ ...context, contentHash }, route, write),
    };
    return isTransactional
      ? context.runWrite(route.handler)
      : route.handler(context);
  };
}

function getRateLimit(route) {
  const defaultLimit =
    route.access === 'public' ? PUBLIC_REQUESTS_PER_MINUTE : Infinity;
  const max = route.requestsPerMinute ?? defaultLimit;
  return max === Infinity ? false : { max, timeWindow: '1 minute' };
}

/**
 * Registers `{ method, url, summary, access, schema, handler }`, where `access`
 * is 'public', 'user' or 'admin'.
 *
 * `handler(context)` returns the response body. The context holds the services
 * and `{ user, params, query, body, now, request, reply }`. In a signed-in
 * write, `db` is a transaction that also stores the Idempotency-Key.
 *
 * Optional properties:
 * - `managesTransaction`: `db` is the pool. The handler does its slow work
 *   first and calls `runWrite(context => ...)` for the transactional part.
 * - `secretFields`: response fields that are not stored for a replay.
 * - `allowsTemporaryPassword`: callable before the forced password change.
 * - `streamsBody`: `body` is the unparsed request stream, of any content type.
 *   The handler enforces its own size limit, and passes a hash of the content
 *   as the second argument of `runWrite`.
 * - `hasRawBody`: `body` is a Buffer of the exact bytes, for checking a signature.
 * - `requestsPerMinute`: per user, or per IP address on a public route.
 * - `fastifyOptions`: passed to Fastify, such as `compress` or `wsHandler`.
 */
export function registerRoute(app, services, route) {
  const isPublic = route.access === 'public';

  app.register(async scope => {
    if (route.streamsBody) {
      scope.removeAllContentTypeParsers();
      scope.addContentTypeParser('*', async (_request, stream) => stream);
    }
    if (route.hasRawBody) {
      scope.removeAllContentTypeParsers();
      scope.addContentTypeParser(
        '*',
        { parseAs: 'buffer' },
        async (_request, body) => body,
      );
    }
    scope.route({
      method: route.method,
      url: route.url,
      schema: { ...route.schema },
      config: { rateLimit: getRateLimit(route), services, route },
      onRequest: isPublic ? [] : [createAccessHook(app, route)],
      handler: createHandler(services, route),
      ...route.fastifyOptions,
    });
  });
}
