import { fetchUnread, postRead } from '../../API/NotificationAPI';
import { invalidateServerData } from '../../API/serverApi';
import { generateId } from '../../Core/generateId';
import { UNREAD_KEY, unreadChanged } from '../../Redux/pushSlice';
import { saveLastSeen } from '../lastSeen';

const storeUnread = items => dispatch => {
  dispatch(unreadChanged(items));
  dispatch(saveLastSeen(UNREAD_KEY, items));
};

export const refreshUnread =
  () =>
  async (dispatch, _getState, { session }) => {
    const { items } = await fetchUnread(session.client);
    dispatch(storeUnread(items));
  };

/** Marks `ids`, or else every notification, as read. Rejects with an ApiError. */
export const markRead =
  ids =>
  async (dispatch, _getState, { session }) => {
    const { items } = await postRead(session.client, ids, generateId());
    dispatch(storeUnread(items));
    dispatch(invalidateServerData());
  };

/** For a mark that the user didn't ask for: a failure only leaves `ids` unread. */
export const markReadSilently = ids => dispatch =>
  dispatch(markRead(ids)).catch(() => {});
