import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

const END_DISTANCE_THRESHOLD = 48;

/**
 * Calls `scrollToEnd` for a new timeline entry that is unsent, that arrived
 * while a form covered the screen, or that arrived with the list at its end.
 * A user who is reading further up is not moved. Returns the list's `onScroll`.
 */
export const useScrollToNewEntry = (entries, scrollToEnd) => {
  const isFocused = useIsFocused();
  const recordCount = entries.filter(
    ({ section }) => section !== 'events',
  ).length;
  const unsentCount = entries.filter(({ record }) => record.syncState).length;
  const seenRef = useRef({ recordCount, unsentCount, wasCovered: false });
  const isAtEndRef = useRef(false);
  const showNewEntry = useEffectEvent(scrollToEnd);

  useEffect(() => {
    const seen = seenRef.current;
    if (!isFocused) {
      seen.wasCovered = true;
      return;
    }
    const shouldFollow =
      seen.wasCovered || unsentCount > seen.unsentCount || isAtEndRef.current;
    if (recordCount > seen.recordCount && shouldFollow) {
      showNewEntry();
    }
    seenRef.current = { recordCount, unsentCount, wasCovered: false };
  }, [isFocused, recordCount, unsentCount]);

  return ({
    nativeEvent: { contentOffset, contentSize, layoutMeasurement },
  }) => {
    const distanceToEnd =
      contentSize.height - layoutMeasurement.height - contentOffset.y;
    isAtEndRef.current = distanceToEnd < END_DISTANCE_THRESHOLD;
  };
};
