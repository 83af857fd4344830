import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { markReadSilently } from '../../Controller/Push/unreadNotifications';
import { selectUnread } from '../../Redux/pushSlice';
import { subscribeToForeground } from '../../Utils/subscribeToForeground';

/** Marks a ticket's notifications as read while the user is looking at it. */
export const useMarkTicketRead = ticketId => {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const unreadIds = useSelector(
    state =>
      selectUnread(state)
        .filter(notification => notification.ticketId === ticketId)
        .map(notification => notification.id),
    shallowEqual,
  );

  useEffect(() => {
    if (!isFocused || unreadIds.length === 0) {
      return undefined;
    }
    // The screen stays focused while the phone is locked.
    const markIfActive = () => {
      if (AppState.currentState === 'active') {
        dispatch(markReadSilently(unreadIds));
      }
    };

    markIfActive();
    return subscribeToForeground(markIfActive);
  }, [dispatch, isFocused, unreadIds]);
};
