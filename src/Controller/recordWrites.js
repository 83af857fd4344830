import { storageStateChanged } from '../Redux/syncSlice';

// The records of all `sliceChanges` are saved in one storage transaction.
async function writeToStorage({ storage, prefixes }, sliceChanges) {
  await storage.writeRecords(
    sliceChanges.flatMap(([slice, { saved = {} }]) =>
      Object.entries(saved).map(([key, record]) => [
        prefixes[slice.name] + key,
        record,
      ]),
    ),
  );
  await storage.removeRecords(
    sliceChanges.flatMap(([slice, { removedKeys = [] }]) =>
      removedKeys.map(key => prefixes[slice.name] + key),
    ),
  );
}

/**
 * Applies each `[slice, { saved, removedKeys }]` to the unsent work. Storage comes
 * first, so nothing is shown as saved unless it is. Rejects with a StorageError.
 */
export const changeWorkSlices = (session, sliceChanges) => async dispatch => {
  await writeToStorage(session, sliceChanges);
  if (session.isOpen) {
    for (const [slice, change] of sliceChanges) {
      dispatch(slice.actions.recordsChanged(change));
    }
  }
};

export const changeWork = (session, slice, change) =>
  changeWorkSlices(session, [[slice, change]]);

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
      await writeToStorage(session, [[slice, change]]);
    } catch {
      isStorageFull = true;
    }
    if (isStorageFull !== getState().sync.isStorageFull) {
      dispatch(storageStateChanged(isStorageFull));
    }
  };
