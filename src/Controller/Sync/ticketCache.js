import { isInWorkingSet } from '@kelpie/rules/permissions';
import { selectOutboxItems } from '../../Redux/outboxSelectors';
import { ticketSlice } from '../../Redux/recordSlices';
import { selectCurrentUser } from '../../Redux/selectors';
import { changeRecoverableRecords } from '../recordWrites';

// Tickets outside the working set: closed ones, and an admin's view of others'.
const MAX_ARCHIVED_TICKET_COUNT = 50;

/** Matches no revision on the server, so the next sync fetches the ticket again. */
export const STALE_REVISION = '0';

function findEvictedIds(state, saved) {
  const user = selectCurrentUser(state);
  const queuedIds = new Set(
    selectOutboxItems(state).map(item => item.ticketId),
  );

  return Object.values(state.ticket)
    .filter(ticket => !(ticket.id in saved))
    .concat(Object.values(saved))
    .filter(
      ticket => !isInWorkingSet(user, ticket) && !queuedIds.has(ticket.id),
    )
    .slice(0, -MAX_ARCHIVED_TICKET_COUNT)
    .map(ticket => ticket.id);
}

/** Stores whole tickets and drops `removedIds`, apart from those that it stores. */
export const storeTickets =
  (session, tickets, removedIds = []) =>
  async (dispatch, getState) => {
    if (!session.isOpen || tickets.length + removedIds.length === 0) {
      return;
    }
    const saved = Object.fromEntries(
      tickets.map(ticket => [ticket.id, ticket]),
    );
    const removedKeys = [
      ...removedIds,
      ...findEvictedIds(getState(), saved),
    ].filter(id => !(id in saved));

    await dispatch(
      changeRecoverableRecords(session, ticketSlice, { saved, removedKeys }),
    );
  };
