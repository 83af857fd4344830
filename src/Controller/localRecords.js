import { localRecordSlice } from '../Redux/recordSlices';
import { changeWork } from './recordWrites';

/** Stores work in progress under `name`, or removes it when `value` is null. */
export const saveLocalRecord =
  (name, value) =>
  (dispatch, _getState, { session }) =>
    dispatch(
      changeWork(
        session,
        localRecordSlice,
        value === null ? { removedKeys: [name] } : { saved: { [name]: value } },
      ),
    );
