import { createListFilter } from '@kelpie/rules/ticketList';
import { createSelector } from '@reduxjs/toolkit';
import { selectCurrentUser } from './selectors';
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
