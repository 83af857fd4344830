import { useRef } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { isRefusal } from '../API/ApiError';
import { refreshTicket } from '../Controller/Sync/synchronize';
import { generateId } from '../Core/generateId';
import { selectIsOnline } from '../Redux/selectors';
import { syncRequested } from '../Redux/syncSlice';
import { showErrorToast } from '../Utils/toast';

const showFailure = error => showErrorToast(error.message);

/**
 * Returns `write(args)` for a `defineWrite` endpoint. It resolves to the
 * response, or to null after a failure, which `onError(error)` shows, by
 * default in a toast.
 *
 * The idempotency key, and with `createsRecord` the new record's `id`, stay the
 * same until the server answers, so trying again after a timeout never acts
 * twice. With `args.ticketId`, that ticket is refreshed before it resolves.
 */
export const useServerWrite = (
  endpoint,
  { createsRecord = false, onError = showFailure } = {},
) => {
  const dispatch = useDispatch();
  const store = useStore();
  const pendingIds = useRef(new Map());

  return async (args = {}) => {
    if (!selectIsOnline(store.getState())) {
      showErrorToast(
        'Connect to send',
        'You’re offline, so nothing was changed.',
      );
      dispatch(syncRequested());
      return null;
    }

    // An edited create keeps its key, as its first version may have been saved.
    const attemptKey = createsRecord ? 'create' : JSON.stringify(args);
    const id = pendingIds.current.get(attemptKey) ?? generateId();
    pendingIds.current.set(attemptKey, id);

    const { data, error } = await dispatch(
      endpoint.initiate(
        { ...(createsRecord && { id }), ...args, idempotencyKey: id },
        { track: false },
      ),
    );
    if (!error || isRefusal(error)) {
      pendingIds.current.delete(attemptKey);
      if (args.ticketId) {
        // If this fails, the sync that is requested next retries it.
        await dispatch(refreshTicket(args.ticketId)).catch(() => {});
      }
      dispatch(syncRequested());
    }
    if (error) {
      onError(error);
      return null;
    }
    return data;
  };
};
