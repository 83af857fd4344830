import { isAdmin } from '@kelpie/rules/permissions';
import { createSelector } from '@reduxjs/toolkit';

const NO_COLLEAGUES = [];
// Applies only until the first sync brings the business's settings.
const DEFAULT_TIME_ZONE = 'Australia/Sydney';

export const selectSessionStatus = state => state.session.status;
export const selectServerUrl = state => state.device.serverUrl;
export const selectThemeMode = state => state.device.themeMode;
export const selectIsOnline = state => state.sync.isOnline;
export const selectSyncErrorMessage = state => state.sync.errorMessage;

export const selectCurrentUser = state =>
  state.list.profile?.value ?? state.device.user;

export const selectIsAdmin = state => {
  const user = selectCurrentUser(state);
  return user !== null && isAdmin(user);
};

/** Signed in with a password of their own, so the server answers every route. */
export const selectIsSessionReady = state =>
  selectSessionStatus(state) === 'signedIn' &&
  !selectCurrentUser(state).mustChangePassword;

/** Undefined until the first sync. */
export const selectBusiness = state => state.list.business?.value;

export const selectHasSynced = state => selectBusiness(state) !== undefined;

export const selectTimeZone = state =>
  selectBusiness(state)?.timeZone ?? DEFAULT_TIME_ZONE;

export const selectColleagues = state =>
  state.list.colleagues?.value ?? NO_COLLEAGUES;

const selectColleagueNames = createSelector([selectColleagues], colleagues =>
  Object.fromEntries(colleagues.map(({ id, name }) => [id, name])),
);

/** A user's name as a timeline shows it, which is "You" for the current user. */
export const selectUserName = (state, userId) =>
  userId === selectCurrentUser(state)?.id
    ? 'You'
    : (selectColleagueNames(state)[userId] ?? 'A colleague');

export const selectLocalRecord = (state, name) =>
  state.localRecord[name] ?? null;
