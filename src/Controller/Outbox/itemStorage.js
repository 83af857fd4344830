import { operations } from '../../API/Outbox/operations';
import { localRecordSlice, outboxSlice } from '../../Redux/recordSlices';
import { changeWork, changeWorkSlices } from '../recordWrites';

export function saveItems(session, items, localRecords = {}) {
  const saved = Object.fromEntries(items.map(item => [item.id, item]));
  return changeWorkSlices(session, [
    [outboxSlice, { saved }],
    [localRecordSlice, { saved: localRecords }],
  ]);
}

export const removeItems = (session, items) => async dispatch => {
  const removedKeys = items.map(item => item.id);
  await dispatch(changeWork(session, outboxSlice, { removedKeys }));

  for (const item of items) {
    await operations[item.type].releaseItem?.(item, session);
  }
};
