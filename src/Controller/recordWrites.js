import { storageStateChanged } from '../Redux/syncSlice';

async function writeToStorage({ storage, prefixes }, slice, change) {
  const { saved = {}, removedKeys = [] } = change;
  const toStorageKey = key => prefixes[slice.name] + key;

  await storage.writeRecords(
    Object.entries(saved).map(([key, record]) => [toStorageKey(key), record]),
  );
  await storage.removeRecords(removedKeys.map(toStorageKey));
}

/**
 * Applies `{ saved, removedKeys }` to a slice of unsent work. Storage comes
 * first, so nothing is shown as saved unless it is. Rejects with a StorageError.
 */
export const changeWork = (session, slice, change) => async dispatch => {
  await writeToStorage(session, slice, change);
  if (session.isOpen) {
    dispatch(slice.actions.recordsChanged(change));
  }
};

/**
 * Applies `{ saved, removedKeys }` to a slice of the cache. The server holds
 * this data too, so a full disk is reported and stops neither sends nor syncs.
 */
export const changeCache =
  (session, slice, change) => async (dispatch, getState) => {
    if (!session.isOpen) {
      return;
    }
    dispatch(slice.actions.recordsChanged(change));

    let isStorageFull = false;
    try {
      await writeToStorage(session, slice, change);
    } catch {
      isStorageFull = true;
    }
    if (isStorageFull !== getState().sync.isStorageFull) {
      dispatch(storageStateChanged(isStorageFull));
    }
  };
