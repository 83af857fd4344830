import { sql } from 'kysely';
import { DEFERRED_MARKER } from '../database/PipeliningClient.js';
import { precompileQuery } from '../database/precompileQuery.js';

export const eventSection = {
  name: 'events',
  table: 'ticketEvents',
  fields: ['id', 'actorId', 'field', 'fromValue', 'toValue', 'createdAt'],
};

// Event values are text. A booking is an ISO 8601 interval, "start/end".
function getTrackedValues(ticket) {
  return {
    assigneeId: ticket.assigneeId,
    booking:
      ticket.scheduledStart &&
      `${ticket.scheduledStart}/${ticket.scheduledEnd ?? ''}`,
    status: ticket.status,
    priority: ticket.priority,
    deleted: String(ticket.deleted),
  };
}

/** One event for each tracked value that differs between two versions of a ticket. */
export function buildChangeEvents(previousTicket, nextTicket) {
  const nextValues = getTrackedValues(nextTicket);

  return Object.entries(getTrackedValues(previousTicket))
    .filter(([field, fromValue]) => fromValue !== nextValues[field])
    .map(([field, fromValue]) => ({
      ticketId: nextTicket.id,
      field,
      fromValue,
      toValue: nextValues[field],
    }));
}

const insertRows = precompileQuery(
  (_db, { rowsJson, now }) => sql`
    insert into ticket_events (ticket_id, actor_id, field, from_value, to_value, created_at)
    select *, ${now} from json_to_recordset(${rowsJson})
      as ("ticketId" uuid, "actorId" uuid, field text, "fromValue" text, "toValue" text)
    ${sql.raw(DEFERRED_MARKER)}
  `,
);

export async function insertEvents({ db, user, now }, events) {
  if (events.length > 0) {
    const rows = events.map(event => ({ actorId: user?.id, ...event }));
    await insertRows(db, { rowsJson: JSON.stringify(rows), now });
  }
}

export function listEventsSince(db, ticketId, since) {
  return db
    .selectFrom('ticketEvents')
    .select(['field', 'fromValue'])
    .where('ticketId', '=', ticketId)
    .where('createdAt', '>=', since)
    .execute();
}
