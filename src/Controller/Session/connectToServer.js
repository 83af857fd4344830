import { fetchHealth } from '../../API/AuthAPI';
import { saveDeviceSettings } from '../deviceSettings';
import { createServerClient } from './sessionLifecycle';

/** Stores `serverUrl` once a Kelpie server has answered there. */
export const connectToServer = serverUrl => async dispatch => {
  await fetchHealth(dispatch(createServerClient(serverUrl)));
  await dispatch(saveDeviceSettings({ serverUrl }));
};
