import { createSelector } from '@reduxjs/toolkit';
import { operations } from '../API/Outbox/operations';

/** Every unsent item, in the order that it was queued. */
export const selectOutboxItems = createSelector(
  [state => state.outbox],
  items =>
    Object.values(items).sort((left, right) => left.sequence - right.sequence),
);

export const selectWaitingItems = createSelector([selectOutboxItems], items =>
  items.filter(item => item.state === 'waiting'),
);

export const selectFailedItems = createSelector([selectOutboxItems], items =>
  items.filter(item => item.state === 'failed'),
);

/** The unsent item that creates the ticket `ticketId`, if there is one. */
export const selectTicketCreation = (state, ticketId) =>
  selectOutboxItems(state).find(
    item => item.ticketId === ticketId && operations[item.type].createsTicket,
  );
