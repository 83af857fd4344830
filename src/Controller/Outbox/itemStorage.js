import { operations } from '../../API/Outbox/operations';
import { localRecordSlice, outboxSlice } from '../../Redux/recordSlices';
import {
  changeRecoverableRecords,
  changeWork,
  changeWorkSlices,
} from '../recordWrites';

/** Returns the next position in the queue. */
export function allocateSequence(session) {
  session.lastSequence += 1;
  return session.lastSequence;
}

export function saveItem(session, item, localRecords = {}) {
  return changeWorkSlices(session, [
    [outboxSlice, { saved: { [item.id]: item } }],
    [localRecordSlice, { saved: localRecords }],
  ]);
}

function releaseItem(session, item) {
  return operations[item.type].releaseItem?.(item, session);
}

export const removeItems = (session, items) => async dispatch => {
  const removedKeys = items.map(item => item.id);
  await dispatch(changeWork(session, outboxSlice, { removedKeys }));

  for (const item of items) {
    await releaseItem(session, item);
  }
};

export function saveSendFailure(session, item) {
  return changeRecoverableRecords(session, outboxSlice, {
    saved: { [item.id]: item },
  });
}

export const removeSentItem = (session, item) => async dispatch => {
  const isStored = await dispatch(
    changeRecoverableRecords(session, outboxSlice, { removedKeys: [item.id] }),
  );
  // An item that is still in storage is sent again after a restart, and needs its file.
  if (isStored) {
    await releaseItem(session, item);
  }
};
