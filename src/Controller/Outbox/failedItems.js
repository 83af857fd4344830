import { operations } from '../../API/Outbox/operations';
import {
  selectFailedItems,
  selectOutboxItems,
} from '../../Redux/outboxSelectors';
import { syncRequested } from '../../Redux/syncSlice';
import { selectTicket } from '../../Redux/ticketSelectors';
import { allocateSequence, removeItems, saveItem } from './itemStorage';

/** Whether `item` needs the ticket, time entry or part that `creation` creates. */
function dependsOn(item, creation) {
  const createdId = creation.body.id;
  return (
    item.id !== creation.id &&
    createdId !== undefined &&
    [item.ticketId, item.meta.entry?.id, item.meta.part?.id].includes(createdId)
  );
}

export const selectDependentItems = (state, creation) =>
  selectOutboxItems(state).filter(item => dependsOn(item, creation));

function resetItem(state, session, item) {
  const { rebaseBody } = operations[item.type];
  return {
    ...item,
    state: 'waiting',
    error: null,
    serverErrorCount: 0,
    // A rebased item applies to the ticket as the user now sees it, so it is sent last.
    ...(rebaseBody && {
      body: rebaseBody(item.body, selectTicket(state, item.ticketId)),
      sequence: allocateSequence(session),
    }),
  };
}

function selectRelatedFailures(state, chosenItems) {
  const failedItems = selectFailedItems(state);
  const requiredItems = failedItems.filter(item =>
    chosenItems.some(
      chosen => chosen.id === item.id || dependsOn(chosen, item),
    ),
  );
  return failedItems.filter(item =>
    requiredItems.some(
      required => required === item || dependsOn(item, required),
    ),
  );
}

/** Queues failed items again, with the failed items that they need or that need them. */
export const retryItems =
  chosenItems =>
  (dispatch, getState, { session }) =>
    session.queueLock.runExclusive(async () => {
      // One at a time, so that each is rebased on the ones before it.
      for (const item of selectRelatedFailures(getState(), chosenItems)) {
        await dispatch(saveItem(session, resetItem(getState(), session, item)));
      }
      dispatch(syncRequested());
    });

/** Permanently removes a failed item and the items that depend on it. */
export const discardItem =
  item =>
  (dispatch, getState, { session }) =>
    session.queueLock.runExclusive(async () => {
      // An item that was retried in the meantime may already be in flight.
      if (getState().outbox[item.id]?.state === 'failed') {
        const dependentItems = selectDependentItems(getState(), item);
        await dispatch(removeItems(session, [item, ...dependentItems]));
      }
    });
