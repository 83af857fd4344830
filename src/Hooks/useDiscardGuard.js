import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useConfirmDiscard } from './useConfirmDiscard';

/**
 * Asks before the screen is removed while `isDirty`. Returns `allowLeaving`:
 * call it after a successful save, before navigating.
 */
export const useDiscardGuard = (isDirty, wording) => {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard(wording);
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeavingAllowedRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isLeavingAllowedRef.current = true;
  }, []);
};
