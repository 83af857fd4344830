import { invalidateServerData } from '../../API/serverApi';
import { selectIsOnline } from '../../Redux/selectors';
import { syncFinished } from '../../Redux/syncSlice';
import { sendLane } from '../Outbox/sendLane';
import { flushWrites } from '../recordWrites';
import { pullChanges, pullTicket } from './pullChanges';

/** Resolves to null, or to the message of a 408, 429 or 5xx, after which a pull may still work. */
const sendChanges = session => async dispatch => {
  try {
    await dispatch(sendLane(session, { isUpload: false }));
    return null;
  } catch (error) {
    if (error.status >= 408) {
      return error.message;
    }
    throw error;
  }
};

/**
 * Sends the queued changes, then pulls the server's. Never rejects: a failure
 * is stored in the sync slice, and the scheduler retries.
 */
export const synchronize =
  () =>
  (dispatch, _getState, { session }) => {
    // Callers that arrive while a run waits for the lock share that run.
    session.waitingSync ??= session.syncLock.runExclusive(async () => {
      session.waitingSync = null;
      try {
        await dispatch(flushWrites(session));
        const sendErrorMessage = await dispatch(sendChanges(session));
        await dispatch(pullChanges(session));
        dispatch(invalidateServerData());
        dispatch(syncFinished(sendErrorMessage));
      } catch (error) {
        dispatch(syncFinished(session.isOpen ? error.message : null));
      }
    });
    return session.waitingSync;
  };

/** Sends the queued files, without holding up other changes. Never rejects. */
export const sendUploads =
  () =>
  async (dispatch, _getState, { session }) => {
    // The running lane also sends what was queued after it started.
    if (session.uploadLock.isLocked()) {
      return;
    }
    try {
      const attemptCount = await session.uploadLock.runExclusive(() =>
        dispatch(sendLane(session, { isUpload: true })),
      );
      if (attemptCount > 0) {
        await dispatch(synchronize());
      }
    } catch (error) {
      dispatch(syncFinished(session.isOpen ? error.message : null));
    }
  };

/** Resolves after `synchronize`, and leaves the uploads running. Never rejects. */
export const synchronizeAndUpload = () => async (dispatch, getState) => {
  await dispatch(synchronize());
  if (selectIsOnline(getState())) {
    dispatch(sendUploads());
  }
};

/** Fetches one ticket into the cache. Rejects with an ApiError. */
export const refreshTicket =
  ticketId =>
  (dispatch, _getState, { session }) =>
    session.syncLock.runExclusive(() =>
      dispatch(pullTicket(session, ticketId)),
    );
