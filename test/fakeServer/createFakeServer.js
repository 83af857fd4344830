import { RuleError } from '@kelpie/rules/RuleError';
import { isAdmin } from '@kelpie/rules/permissions';
import { API_HEADER, API_VERSION } from '@kelpie/rules/protocol';
import axios from 'axios';
import { errors } from '../../server/errors.js';
import { FakeDatabase } from './FakeDatabase.js';
import { accountRoutes } from './accountRoutes.js';
import { billingRoutes } from './billingRoutes.js';
import { overviewRoutes } from './overviewRoutes.js';
import { ticketRoutes } from './ticketRoutes.js';
import { timelineRoutes } from './timelineRoutes.js';

/** By 'METHOD /pattern'. Each is `{ access, schema, handler }`, where `schema` checks the body and query. */
export const FAKE_ROUTES = {
  ...accountRoutes,
  ...ticketRoutes,
  ...timelineRoutes,
  ...billingRoutes,
  ...overviewRoutes,
};

export function findRoute(method, pathname) {
  for (const [name, route] of Object.entries(FAKE_ROUTES)) {
    const pattern = name.replace(/:(\w+)/g, '(?<$1>[^/]+)');
    const match = `${method.toUpperCase()} ${pathname}`.match(`^${pattern}$`);
    if (match) {
      return { ...route, name, params: match.groups };
    }
  }
  throw new Error(`The fake server has no route for ${method} ${pathname}`);
}

function authorizeRequest(db, route, headers) {
  const accessToken = headers.get('Authorization')?.replace('Bearer ', '');
  const user = db.usersByAccessToken.get(accessToken);
  if (!user?.active) {
    throw errors.unauthenticated();
  }
  if (route.access === 'admin' && !isAdmin(user)) {
    throw errors.forbidden();
  }
  return { user, accessToken };
}

function parseInput({ schema }, values) {
  const result = schema?.safeParse(values);
  if (result?.error) {
    throw errors.invalidInput(result.error.issues[0].message);
  }
  return result?.data;
}

/** Returns the response's JSON, or throws a RuleError. */
function handleRequest(db, config) {
  const url = new URL(axios.getUri(config));
  const headers = axios.AxiosHeaders.from(config.headers);
  const route = findRoute(config.method, url.pathname);
  const caller =
    route.access === 'public' ? {} : authorizeRequest(db, route, headers);

  const idempotencyKey = headers.get('Idempotency-Key');
  const responseKey = `${caller.user?.id} ${idempotencyKey}`;
  if (db.storedResponses.has(responseKey)) {
    return db.storedResponses.get(responseKey);
  }

  const mimeType = headers.get('Content-Type');
  const input = parseInput(route, {
    ...Object.fromEntries(url.searchParams),
    ...(mimeType === 'application/json' && JSON.parse(config.data)),
  });
  const json = JSON.stringify(
    route.handler({
      ...caller,
      ...route.params,
      db,
      input,
      mimeType,
      content: config.data,
    }),
  );
  if (idempotencyKey) {
    db.storedResponses.set(responseKey, json);
  }
  return json;
}

function buildResponse(status, data) {
  return { status, data, headers: { [API_HEADER]: API_VERSION } };
}

/**
 * The routes of the main screens, in memory, behind an axios adapter. It has no
 * jobs, mail, sockets or card processor. test/contract/ holds it to the real server.
 */
export function createFakeServer() {
  const db = new FakeDatabase();

  async function httpAdapter(config) {
    try {
      return buildResponse(200, handleRequest(db, config));
    } catch (error) {
      if (!(error instanceof RuleError)) {
        throw error;
      }
      const { statusCode, code, message } = error;
      return buildResponse(statusCode, JSON.stringify({ code, message }));
    }
  }

  return { db, httpAdapter };
}
