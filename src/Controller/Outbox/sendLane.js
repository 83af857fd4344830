import { isRefusal } from '../../API/ApiError';
import { operations } from '../../API/Outbox/operations';
import {
  selectTicketCreation,
  selectWaitingItems,
} from '../../Redux/outboxSelectors';
import { itemRefused } from '../../Redux/syncSlice';
import { STALE_REVISION, storeTickets } from '../Sync/ticketCache';
import { saveLastSeen } from '../lastSeen';
import { removeSentItem, saveSendFailure } from './itemStorage';

const MAX_SERVER_ERROR_COUNT = 5;

const TICKET_NOT_CREATED = {
  code: 'ticket_not_created',
  message: 'The new ticket that this belongs to couldn’t be saved',
};

function selectRequiredCreation(state, item) {
  return operations[item.type].createsTicket
    ? undefined
    : selectTicketCreation(state, item.ticketId);
}

function markFailed(session, item, { code, message }) {
  return saveSendFailure(session, {
    ...item,
    state: 'failed',
    error: { code, message },
  });
}

// The response is stored before the item is removed, so a kill in between only repeats the send.
const completeItem =
  (session, item, response) => async (dispatch, getState) => {
    const operation = operations[item.type];
    const ticket = getState().ticket[item.ticketId];

    if (ticket || operation.createsTicket) {
      const mergedTicket = operation.applyResponse(ticket, response, item);
      await dispatch(
        storeTickets(session, [{ ...mergedTicket, revision: STALE_REVISION }]),
      );
    }
    if (operation.responseCache && session.isOpen) {
      const { key, applyResponse } = operation.responseCache;
      await dispatch(
        saveLastSeen(key, applyResponse(getState().lastSeen[key], response)),
      );
    }
    await dispatch(removeSentItem(session, item));
  };

// Rethrows a failure that every other item would meet too, which pauses the lane.
const handleFailure = (session, item, error) => async dispatch => {
  if (!isRefusal(error) && error.status !== 500) {
    throw error;
  }
  const serverErrorCount = item.serverErrorCount + 1;
  if (error.status === 500 && serverErrorCount < MAX_SERVER_ERROR_COUNT) {
    await dispatch(saveSendFailure(session, { ...item, serverErrorCount }));
    return;
  }
  await dispatch(markFailed(session, item, error));
  dispatch(itemRefused({ code: error.code, message: error.message }));
};

const sendItem = (session, item) => async dispatch => {
  const operation = operations[item.type];
  let response;
  try {
    response = await operation.send(item, session, dispatch);
  } catch (error) {
    await dispatch(handleFailure(session, item, error));
    return;
  }

  const complete = () => dispatch(completeItem(session, item, response));
  // The main lane already holds the sync lock.
  await (operation.isUpload
    ? session.syncLock.runExclusive(complete)
    : complete());
};

/**
 * Attempts each waiting item of one lane once, in order. An item that stays
 * waiting holds back the later items of its ticket, and no others.
 * Resolves to the number of attempts.
 */
export const sendLane =
  (session, { isUpload }) =>
  async (dispatch, getState) => {
    const blockedTicketIds = new Set();
    const findNextItem = () =>
      session.isOpen &&
      selectWaitingItems(getState()).find(
        item =>
          Boolean(operations[item.type].isUpload) === isUpload &&
          !blockedTicketIds.has(item.ticketId) &&
          selectRequiredCreation(getState(), item)?.state !== 'waiting',
      );

    let attemptCount = 0;
    for (let item = findNextItem(); item; item = findNextItem()) {
      if (selectRequiredCreation(getState(), item)?.state === 'failed') {
        await dispatch(markFailed(session, item, TICKET_NOT_CREATED));
      } else {
        attemptCount += 1;
        await dispatch(sendItem(session, item));
      }
      if (getState().outbox[item.id]?.state === 'waiting') {
        blockedTicketIds.add(item.ticketId);
      }
    }
    return attemptCount;
  };
