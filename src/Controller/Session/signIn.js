import { postLogin, postLogout, postVerification } from '../../API/AuthAPI';
import { selectIsOnline } from '../../Redux/selectors';
import { saveDeviceSettings } from '../deviceSettings';
import {
  closeSession,
  createServerClient,
  openSession,
  removeStoredUser,
} from './sessionLifecycle';

/** Checks `{ email, password }`, has a code emailed, and resolves to the challenge's id. */
export const requestSignInCode =
  credentials => async (dispatch, _getState, runtime) => {
    const client = dispatch(createServerClient());
    const { challengeId } = await postLogin(client, credentials);
    // Kept out of Redux, storage and route params, and only until sign-in ends.
    runtime.credentials = credentials;
    return challengeId;
  };

/** Has another code emailed, and resolves to the new challenge's id. */
export const requestNewSignInCode =
  () =>
  (dispatch, _getState, { credentials }) =>
    dispatch(requestSignInCode(credentials));

export const clearCredentials = () => (_dispatch, _getState, runtime) => {
  runtime.credentials = null;
};

export const verifySignInCode =
  ({ challengeId, code }) =>
  async (dispatch, _getState, { services, storage, credentials }) => {
    const { accessToken, refreshToken, user } = await postVerification(
      dispatch(createServerClient()),
      { challengeId, code, deviceName: services.config.deviceName },
    );
    const temporaryPassword = user.mustChangePassword
      ? credentials.password
      : null;

    // A user that a failed sign-out left in storage must never get this token.
    await removeStoredUser(storage);
    await services.keychain.setRefreshToken(refreshToken);
    await dispatch(saveDeviceSettings({ user, lastEmail: user.email }));
    await dispatch(openSession(user, accessToken, temporaryPassword));
  };

export const signOut =
  () =>
  async (dispatch, getState, { session }) => {
    if (selectIsOnline(getState())) {
      // The tokens are erased either way, and the server ends an idle sign-in itself.
      await postLogout(session.client).catch(() => {});
    }
    await dispatch(closeSession({ wasExpired: false }));
  };
