import { operations } from '../../API/Outbox/operations';
import { outboxSlice } from '../../Redux/recordSlices';
import { changeWork } from '../recordWrites';

export function saveItems(session, items) {
  const saved = Object.fromEntries(items.map(item => [item.id, item]));
  return changeWork(session, outboxSlice, { saved });
}

export const removeItems = (session, items) => async dispatch => {
  const removedKeys = items.map(item => item.id);
  await dispatch(changeWork(session, outboxSlice, { removedKeys }));

  for (const item of items) {
    await operations[item.type].releaseItem?.(item, session);
  }
};
