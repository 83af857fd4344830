import {
  postLogin,
  postLogout,
  postPasswordChange,
  postVerification,
} from '../../API/AuthAPI';
import { selectCurrentUser, selectIsOnline } from '../../Redux/selectors';
import { saveDeviceSettings } from '../deviceSettings';
import {
  closeSession,
  createServerClient,
  openSession,
} from './sessionLifecycle';

/** Checks `{ email, password }`, has a code emailed, and resolves to the challenge's id. */
export const requestSignInCode = credentials => async dispatch => {
  const client = dispatch(createServerClient());
  const { challengeId } = await postLogin(client, credentials);
  return challengeId;
};

export const verifySignInCode =
  ({ challengeId, code }) =>
  async (dispatch, _getState, { services }) => {
    const { accessToken, refreshToken, user } = await postVerification(
      dispatch(createServerClient()),
      { challengeId, code, deviceName: services.config.deviceName },
    );

    await services.keychain.setRefreshToken(refreshToken);
    await dispatch(saveDeviceSettings({ user }));
    await dispatch(openSession(user, accessToken));
  };

/** Takes `{ currentPassword, newPassword }`. This sign-in goes on. */
export const changePassword =
  passwords =>
  async (dispatch, getState, { session }) => {
    await postPasswordChange(session.client, passwords);
    const user = {
      ...selectCurrentUser(getState()),
      mustChangePassword: false,
    };
    await dispatch(saveDeviceSettings({ user }));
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
