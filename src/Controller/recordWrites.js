import { storageStateChanged } from '../Redux/syncSlice';

/** The `[storageKey, record]` writes of a change. An undefined record is a removal. */
function listWrites({ prefixes }, slice, { saved = {}, removedKeys = [] }) {
  return [...removedKeys.map(key => [key]), ...Object.entries(saved)].map(
    ([key, record]) => [prefixes[slice.name] + key, record],
  );
}

// The records are saved in one transaction, and nothing is removed unless that succeeds.
async function applyWrites({ storage }, writes) {
  await storage.writeRecords(
    writes.filter(([, record]) => record !== undefined),
  );
  await storage.removeRecords(
    writes.filter(([, record]) => record === undefined).map(([key]) => key),
  );
}

/**
 * Applies each `[slice, { saved, removedKeys }]` to the unsent work. Storage comes
 * first, so nothing is shown as saved unless it is. Rejects with a StorageError.
 */
export const changeWorkSlices = (session, sliceChanges) => dispatch =>
  session.storageLock.runExclusive(async () => {
    const writes = sliceChanges.flatMap(([slice, change]) =>
      listWrites(session, slice, change),
    );
    await applyWrites(session, writes);
    writes.forEach(([key]) => session.deferredWrites.delete(key));

    if (session.isOpen) {
      for (const [slice, change] of sliceChanges) {
        dispatch(slice.actions.recordsChanged(change));
      }
    }
  });

export const changeWork = (session, slice, change) =>
  changeWorkSlices(session, [[slice, change]]);

/**
 * Stores `newWrites` along with those that a full disk deferred. Resolves to
 * whether they are stored; if not, they are deferred to the next call.
 */
export const flushWrites =
  (session, newWrites = []) =>
  (dispatch, getState) =>
    session.storageLock.runExclusive(async () => {
      if (!session.isOpen) {
        return false;
      }
      const { deferredWrites } = session;
      newWrites.forEach(([key, record]) => deferredWrites.set(key, record));

      let isStorageFull = false;
      try {
        await applyWrites(session, [...deferredWrites]);
        deferredWrites.clear();
      } catch {
        isStorageFull = true;
      }
      if (isStorageFull !== getState().sync.isStorageFull) {
        dispatch(storageStateChanged(isStorageFull));
      }
      return !isStorageFull;
    });

/**
 * Applies `{ saved, removedKeys }` that the server can give again: the cache, or
 * the outcome of a send. A full disk is reported, and stops neither sends nor
 * syncs. Resolves to whether the change is in storage.
 */
export const changeRecoverableRecords =
  (session, slice, change) => dispatch => {
    if (session.isOpen) {
      dispatch(slice.actions.recordsChanged(change));
    }
    return dispatch(flushWrites(session, listWrites(session, slice, change)));
  };
