import { z } from 'zod';
import { idSchema } from '../fields.js';
import { canSeeTicket, isInWorkingSet } from '../permissions.js';

const SYNC_PAGE_SIZE = 100;

const revisionSchema = z.string().max(64);

/**
 * A phone first sends `digest`, of its working set and lists, with `cached`, the
 * revisions of its other tickets. If the response says `more`, it sends `known`
 * and `knownLists`, the revisions behind the digest, in the digest's place.
 */
export const syncRequestSchema = z
  .object({
    digest: z.string().max(200),
    known: z.record(idSchema, revisionSchema),
    cached: z.record(idSchema, revisionSchema),
    knownLists: z.record(z.string().max(64), revisionSchema),
  })
  .partial();

/**
 * Compares a phone's revisions with `tickets`, the current rows of the user's
 * working set and of the tickets that the phone holds.
 */
export function diffTicketRevisions(user, tickets, { known, cached }) {
  const visibleTickets = tickets.filter(ticket => canSeeTicket(user, ticket));
  const ticketsById = new Map(
    visibleTickets.map(ticket => [ticket.id, ticket]),
  );
  const staleIds = [...ticketsById.values()]
    .filter(({ id, revision }) => revision !== (known[id] ?? cached[id]))
    .map(ticket => ticket.id);

  const hasLeftWorkingSet = id =>
    id in known && !isInWorkingSet(user, ticketsById.get(id));
  const pageIds = staleIds.slice(0, SYNC_PAGE_SIZE);
  const hiddenIds = Object.keys({ ...known, ...cached }).filter(
    id => !ticketsById.has(id),
  );

  return {
    staleIds: pageIds,
    removedIds: [...hiddenIds, ...pageIds.filter(hasLeftWorkingSet)],
    hasMore: staleIds.length > pageIds.length,
  };
}

/** Splits visible documents into `changed`, the working set's, and `archived`, the rest. */
export function groupSyncDocuments(user, documents) {
  const visible = documents.filter(ticket => canSeeTicket(user, ticket));
  return {
    changed: visible.filter(ticket => isInWorkingSet(user, ticket)),
    archived: visible.filter(ticket => !isInWorkingSet(user, ticket)),
  };
}
