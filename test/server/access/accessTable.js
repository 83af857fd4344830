import { readdir } from 'node:fs/promises';
import { createTicket } from '../../support/ticketFixtures.js';

const ROWS_DIRECTORY = new URL('./rows/', import.meta.url);

/**
 * One row for each route, gathered from the files in rows/:
 * - `route`: 'METHOD /pattern'.
 * - `expected`: the status for each caller.
 * - `prepare({ server, ticket, assignee, admin, caller })`: optional. Creates
 *   what the route needs and returns a valid request's
 *   `{ params, query, body, headers }`. `:id` defaults to the ticket's id.
 * - `isPreparedForCaller`: the request is valid only for `prepare`'s `caller`.
 */
export const accessTable = [];
for (const fileName of await readdir(ROWS_DIRECTORY)) {
  const { rows } = await import(new URL(fileName, ROWS_DIRECTORY));
  accessTable.push(...rows);
}

/** The `route` of a registered route's row. */
export function getRouteName({ method, url }) {
  return `${method} ${url}`;
}

/** Builds a valid request for `row` against a new `ticket` of `actors.assignee`. */
export async function prepareRequest(row, actors) {
  const ticket = await createTicket(actors.assignee, {
    assigneeId: actors.assignee.id,
  });
  const prepared = (await row.prepare?.({ ...actors, ticket })) ?? {};
  return { ...prepared, ticket, params: { id: ticket.id, ...prepared.params } };
}

export function buildPath(row, { params, query }) {
  const [, pattern] = row.route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(params[name]),
  );
  return query ? `${path}?${new URLSearchParams(query)}` : path;
}

export function sendRequest(caller, row, request) {
  const [method] = row.route.split(' ');
  const { body, headers } = request;
  return caller.request(method, buildPath(row, request), body, headers);
}
