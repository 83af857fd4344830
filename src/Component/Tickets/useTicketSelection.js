import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Select mode for `tickets`. A ticket that leaves the list is no longer selected. */
export const useTicketSelection = tickets => {
  const [checkedIds, setCheckedIds] = useState(null);
  const isSelecting = checkedIds !== null;

  const stopSelecting = useCallback(() => setCheckedIds(null), []);

  const toggleTicket = useCallback(({ id: ticketId }) => {
    setCheckedIds(ids => {
      const nextIds = new Set(ids);
      if (nextIds.has(ticketId)) {
        nextIds.delete(ticketId);
      } else {
        nextIds.add(ticketId);
      }
      return nextIds;
    });
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          stopSelecting();
          return true;
        },
      );
      return () => subscription.remove();
    }, [isSelecting, stopSelecting]),
  );

  return {
    isSelecting,
    selectedIds: isSelecting
      ? tickets.map(({ id }) => id).filter(id => checkedIds.has(id))
      : [],
    toggleTicket,
    stopSelecting,
  };
};
