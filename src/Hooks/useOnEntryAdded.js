import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

/**
 * Calls `onAdded` once the screen shows a timeline entry that the user has just
 * added: an unsent one, or one that arrived while a form covered the screen.
 * An entry that arrives while the user is reading calls nothing.
 */
export const useOnEntryAdded = (entries, onAdded) => {
  const isFocused = useIsFocused();
  const recordCount = entries.filter(
    ({ section }) => section !== 'events',
  ).length;
  const unsentCount = entries.filter(({ record }) => record.syncState).length;
  const seenRef = useRef({ recordCount, unsentCount, wasCovered: false });
  const handleAdded = useEffectEvent(onAdded);

  useEffect(() => {
    const seen = seenRef.current;
    if (!isFocused) {
      seen.wasCovered = true;
      return;
    }
    if (
      recordCount > seen.recordCount &&
      (seen.wasCovered || unsentCount > seen.unsentCount)
    ) {
      handleAdded();
    }
    seenRef.current = { recordCount, unsentCount, wasCovered: false };
  }, [isFocused, recordCount, unsentCount]);
};
