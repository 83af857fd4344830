import { fetchUnread, postRead } from '../../API/NotificationAPI';
import { invalidateServerData } from '../../API/serverApi';
import { generateId } from '../../Core/generateId';
import { unreadChanged } from '../../Redux/pushSlice';

export const refreshUnread =
  () =>
  async (dispatch, _getState, { session }) => {
    const { items } = await fetchUnread(session.client);
    dispatch(unreadChanged(items));
  };

/** Marks `ids`, or else every notification, as read. Rejects with an ApiError. */
export const markRead =
  ids =>
  async (dispatch, _getState, { session }) => {
    const { items } = await postRead(session.client, ids, generateId());
    dispatch(unreadChanged(items));
    dispatch(invalidateServerData());
  };

/** For a mark that the user didn't ask for: a failure only leaves `ids` unread. */
export const markReadSilently = ids => dispatch =>
  dispatch(markRead(ids)).catch(() => {});
