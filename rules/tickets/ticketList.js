import { matchesTicket, parseSearchQuery } from './search.js';
import { compareTickets } from './ticketPriority.js';

const TAB_FILTERS = {
  mine: (ticket, user) => ticket.assigneeId === user.id,
  unassigned: ticket => ticket.assigneeId === null,
  all: () => true,
};

/** Returns a predicate for the visible tickets that `GET /tickets` lists for a query. */
export function createListFilter(user, { tab = 'all', status, q }) {
  const terms = q ? parseSearchQuery(q) : null;
  const matchesStatus = ticket =>
    status
      ? ticket.status === status
      : terms !== null || ticket.status !== 'closed';

  return ticket =>
    TAB_FILTERS[tab](ticket, user) &&
    matchesStatus(ticket) &&
    (terms === null || matchesTicket(ticket, terms));
}

/**
 * Joins the server's `cards` with the held tickets that pass `isListed`. A held
 * ticket replaces its card, as it has unsent changes too. With `hasMore`, held
 * tickets past the last card wait for their page, so the list grows at its end.
 */
export function mergeTicketLists({ heldTickets, isListed, cards, hasMore }) {
  const heldIds = new Set(heldTickets.map(ticket => ticket.id));
  const lastCard = hasMore && cards[cards.length - 1];

  return [
    ...heldTickets.filter(
      ticket =>
        isListed(ticket) &&
        (!lastCard || compareTickets(ticket, lastCard) <= 0),
    ),
    ...cards.filter(card => !heldIds.has(card.id)),
  ].sort(compareTickets);
}
