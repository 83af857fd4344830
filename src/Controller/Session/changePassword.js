import { fetchUser, postPasswordChange } from '../../API/AuthAPI';
import { selectCurrentUser } from '../../Redux/selectors';
import { saveDeviceSettings } from '../deviceSettings';

/** Returns the temporary password typed at sign-in, or null once the app has restarted. */
export const getTemporaryPassword =
  () =>
  (_dispatch, _getState, { session }) =>
    session.temporaryPassword;

// True when an earlier attempt succeeded and its response was lost.
function hasReplacedTemporaryPassword(client, user) {
  return fetchUser(client, user.id).then(
    ({ mustChangePassword }) => !mustChangePassword,
    () => false,
  );
}

/** Takes `{ currentPassword, newPassword }`. This sign-in goes on. */
export const changePassword =
  passwords =>
  async (dispatch, getState, { session }) => {
    const user = selectCurrentUser(getState());
    try {
      await postPasswordChange(session.client, passwords);
    } catch (error) {
      const mayBeRepeat =
        user.mustChangePassword && error.code === 'current_password_incorrect';
      if (
        !mayBeRepeat ||
        !(await hasReplacedTemporaryPassword(session.client, user))
      ) {
        throw error;
      }
    }

    session.temporaryPassword = null;
    await dispatch(
      saveDeviceSettings({ user: { ...user, mustChangePassword: false } }),
    );
  };
