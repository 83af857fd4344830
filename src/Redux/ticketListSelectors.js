import { createListFilter } from '@kelpie/rules/tickets/ticketList';
import { createSelector } from '@reduxjs/toolkit';
import { selectOutboxItems } from './outboxSelectors';
import { selectCurrentUser, selectIsOnline } from './selectors';
import { selectTickets } from './ticketSelectors';

export const selectTabCounts = createSelector(
  [selectTickets, selectCurrentUser, (_state, status) => status],
  (tickets, user, status) => {
    const countTickets = tab =>
      tickets.filter(createListFilter(user, { tab, status })).length;
    // The phone holds only a few of the closed tickets.
    return status === 'closed'
      ? {}
      : { mine: countTickets('mine'), unassigned: countTickets('unassigned') };
  },
);

/** The saved customers of the tickets that the phone holds. */
export const selectHeldCustomers = createSelector([selectTickets], tickets =>
  [
    ...new Map(tickets.map(({ customer }) => [customer.id, customer])).values(),
  ].filter(customer => customer.id),
);

/**
 * The sync state of a ticket's unsent items, optionally of one `type` only.
 * Online, a waiting item is sent at once, so marking it would only flicker.
 */
export function selectTicketSyncState(state, ticketId, type) {
  const items = selectOutboxItems(state).filter(
    item => item.ticketId === ticketId && (!type || item.type === type),
  );
  if (items.some(item => item.state === 'failed')) {
    return 'failed';
  }
  return items.length > 0 && !selectIsOnline(state) ? 'waiting' : undefined;
}
