import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
} from '@reduxjs/toolkit';
import { serverApi } from '../API/serverApi';
import { createRecordStorage } from '../Core/recordStorage';
import { deviceSlice } from './deviceSlice';
import { pushSlice } from './pushSlice';
import { recordSlices } from './recordSlices';
import { sessionSlice } from './sessionSlice';
import { syncSlice } from './syncSlice';
import { uploadSlice } from './uploadSlice';

const reducer = combineSlices(
  deviceSlice,
  sessionSlice,
  syncSlice,
  uploadSlice,
  pushSlice,
  serverApi,
  ...recordSlices,
);

/**
 * A thunk's third argument is the runtime: `{ services, storage, session }`.
 * `session` is the latest sign-in, which may be closed, or null before the first.
 */
export function createStore(services) {
  const runtime = {
    services,
    storage: createRecordStorage(services.storage),
    session: null,
  };

  return configureStore({
    reducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: runtime },
        // These development checks walk every cached ticket on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListenerMiddleware().middleware)
        .concat(serverApi.middleware),
  });
}
