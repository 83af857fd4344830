import { addDuration, DAY_MS } from '@kelpie/rules/dates/duration';
import {
  canSeeTicket,
  isAdmin,
  QUEUED_WORK_GRACE_DAYS,
} from '@kelpie/rules/permissions';
import { sql } from 'kysely';
import { errors } from '../errors.js';
import { listEventsSince } from './ticketEvents.js';
import { findTicket } from './ticketQueries.js';

export function buildOwnOrUnassignedFilter(user) {
  return sql`(not tickets.deleted and (tickets.assignee_id = ${user.id} or tickets.assignee_id is null))`;
}

/** `canSeeTicket` as a condition on the `tickets` table. */
export function buildVisibilityFilter(user) {
  return isAdmin(user)
    ? sql`not tickets.deleted`
    : buildOwnOrUnassignedFilter(user);
}

/** A hidden ticket gets the same response as one that does not exist. */
export function assertTicketVisible(user, ticket) {
  if (!ticket || !canSeeTicket(user, ticket)) {
    throw errors.notFound('ticket');
  }
}

export async function getVisibleTicket({ db, user }, ticketId) {
  const ticket = await findTicket(db, ticketId);
  assertTicketVisible(user, ticket);
  return ticket;
}

/** Whether the user could see `ticket` before a reassignment or deletion in the grace period. */
export async function wasRecentlyVisible({ db, user, now }, ticket) {
  const since = addDuration(now, -QUEUED_WORK_GRACE_DAYS * DAY_MS);
  const events = await listEventsSince(db, ticket.id, since);

  return events.some(
    ({ field, fromValue }) =>
      (field === 'assigneeId' &&
        canSeeTicket(user, { assigneeId: fromValue })) ||
      (field === 'deleted' &&
        canSeeTicket(user, { ...ticket, deleted: false })),
  );
}

/**
 * Loads the ticket for a record that a phone may have queued offline, which is
 * accepted for a grace period after the user lost access. The caller's response
 * must therefore hold that record and nothing else about the ticket.
 */
export async function getTicketForQueuedWork(context, ticketId) {
  const ticket = await findTicket(context.db, ticketId);
  const isAccepted =
    ticket &&
    (canSeeTicket(context.user, ticket) ||
      (await wasRecentlyVisible(context, ticket)));

  if (!isAccepted) {
    throw errors.notFound('ticket');
  }
  return ticket;
}
