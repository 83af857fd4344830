import { lastSeenSlice } from '../Redux/recordSlices';
import { changeRecoverableRecords } from './recordWrites';

const MAX_RESPONSE_COUNT = 60;

/** Keeps a server response for offline use, or removes it when `data` is undefined. */
export const saveLastSeen =
  (key, data) =>
  async (dispatch, getState, { session }) => {
    const { lastSeen } = getState();
    if (!session || lastSeen[key] === data) {
      return;
    }

    const otherKeys = Object.keys(lastSeen).filter(other => other !== key);
    const change =
      data === undefined
        ? { removedKeys: [key] }
        : {
            saved: { [key]: data },
            removedKeys: otherKeys.slice(0, 1 - MAX_RESPONSE_COUNT),
          };
    await dispatch(changeRecoverableRecords(session, lastSeenSlice, change));
  };
