import throttle from 'lodash/throttle';
import { AppState } from 'react-native';
import { connectionChanged, selectUnread } from '../../Redux/pushSlice';
import { syncRequested } from '../../Redux/syncSlice';
import { refreshUnread } from './unreadNotifications';

const PROMPT_SYNC_INTERVAL_MS = 1000;
// An admin is nudged about every ticket, and most are not on the phone.
const SLOW_SYNC_INTERVAL_MS = 5000;

/**
 * Syncs when the server reports a change. A sync downloads only the tickets
 * that belong on the phone, and refetches what the open screen reads.
 * Returns a function that stops it.
 */
export const startLiveUpdates =
  () =>
  (dispatch, getState, { services }) => {
    const requestSync = () => dispatch(syncRequested());
    const requestPromptSync = throttle(requestSync, PROMPT_SYNC_INTERVAL_MS);
    const requestSlowSync = throttle(requestSync, SLOW_SYNC_INTERVAL_MS);
    const requestUnread = throttle(
      // The next connection repeats a refresh that fails.
      () => dispatch(refreshUnread()).catch(() => {}),
      PROMPT_SYNC_INTERVAL_MS,
    );

    function handleNudge({ ticketIds }) {
      const state = getState();
      const isAffected = ticketId => !ticketIds || ticketIds.includes(ticketId);

      if (!ticketIds || ticketIds.some(ticketId => ticketId in state.ticket)) {
        requestPromptSync();
      } else if (AppState.currentState === 'active') {
        requestSlowSync();
      }
      // A notification is hidden along with its ticket.
      if (selectUnread(state).some(({ ticketId }) => isAffected(ticketId))) {
        requestUnread();
      }
    }

    const messageHandlers = {
      connected() {
        dispatch(connectionChanged(true));
        // Nudges are not replayed.
        requestPromptSync();
      },
      disconnected: () => dispatch(connectionChanged(false)),
      notification() {
        requestPromptSync();
        requestUnread();
      },
      nudge: handleNudge,
    };
    const unsubscribe = services.push.onMessage(message =>
      messageHandlers[message.type]?.(message),
    );

    return () => {
      unsubscribe();
      requestPromptSync.cancel();
      requestSlowSync.cancel();
      requestUnread.cancel();
    };
  };
