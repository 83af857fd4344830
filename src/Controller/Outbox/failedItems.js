import { operations } from '../../API/Outbox/operations';
import {
  selectFailedItems,
  selectOutboxItems,
  selectTicketCreation,
} from '../../Redux/outboxSelectors';
import { syncRequested } from '../../Redux/syncSlice';
import { removeItems, saveItems } from './itemStorage';

function resetItem(state, item) {
  const { rebaseBody } = operations[item.type];
  return {
    ...item,
    body: rebaseBody?.(item.body, state.ticket[item.ticketId]) ?? item.body,
    state: 'waiting',
    error: null,
    serverErrorCount: 0,
  };
}

/** Queues a failed item again. The items of a ticket that was never created go together. */
export const retryItem =
  item =>
  async (dispatch, getState, { session }) => {
    const state = getState();
    const isTicketUnsent = Boolean(selectTicketCreation(state, item.ticketId));
    const items = selectFailedItems(state).filter(
      ({ id, ticketId }) =>
        id === item.id || (isTicketUnsent && ticketId === item.ticketId),
    );

    await dispatch(
      saveItems(
        session,
        items.map(failedItem => resetItem(state, failedItem)),
      ),
    );
    dispatch(syncRequested());
  };

/** Removes a failed item for good. Discarding a new ticket discards everything on it. */
export const discardItem =
  item =>
  (dispatch, getState, { session }) => {
    const items = operations[item.type].createsTicket
      ? selectOutboxItems(getState()).filter(
          ({ ticketId }) => ticketId === item.ticketId,
        )
      : [item];
    return dispatch(removeItems(session, items));
  };
