import { canSeeTicket } from '@kelpie/rules/permissions';
import { RuleError } from '@kelpie/rules/RuleError';
import { compareTickets } from '@kelpie/rules/tickets/ticketPriority';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { operations } from '../API/Outbox/operations';
import { selectOutboxItems } from './outboxSelectors';
import { selectCurrentUser } from './selectors';

function applyItem(ticket, item, user) {
  const operation = operations[item.type];
  if (!ticket && !operation.createsTicket) {
    return ticket;
  }
  try {
    return operation.applyItem(ticket, item, user);
  } catch (error) {
    // The ticket changed after the item was queued. The server will refuse it too.
    if (error instanceof RuleError) {
      return ticket;
    }
    throw error;
  }
}

// Memoised on each item, so a ticket keeps its identity while other tickets change.
const applyItems = weakMapMemoize((user, ticket, ...items) =>
  items.reduce((result, item) => applyItem(result, item, user), ticket),
);

/** The tickets that have unsent items, with those items laid over them. */
const selectEditedTickets = createSelector(
  [state => state.ticket, selectOutboxItems, selectCurrentUser],
  (serverTickets, items, user) => {
    const ticketIds = [...new Set(items.map(item => item.ticketId))];
    return Object.fromEntries(
      ticketIds.map(ticketId => [
        ticketId,
        applyItems(
          user,
          serverTickets[ticketId],
          ...items.filter(item => item.ticketId === ticketId),
        ),
      ]),
    );
  },
);

/** A whole ticket as the screens show it, or undefined if the phone doesn't hold it. */
export function selectTicket(state, ticketId) {
  const ticket = selectEditedTickets(state)[ticketId] ?? state.ticket[ticketId];
  return ticket && canSeeTicket(selectCurrentUser(state), ticket)
    ? ticket
    : undefined;
}

/** Every ticket that the phone holds, as the screens show it, in list order. */
export const selectTickets = createSelector(
  [state => state.ticket, selectEditedTickets, selectCurrentUser],
  (serverTickets, editedTickets, user) =>
    Object.values({ ...serverTickets, ...editedTickets })
      .filter(ticket => ticket && canSeeTicket(user, ticket))
      .sort(compareTickets),
);
