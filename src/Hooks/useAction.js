import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { showErrorToast } from '../Utils/toast';

/**
 * Returns `runAction(thunk)`, which resolves to whether the thunk succeeded and
 * shows a failure's message in a toast.
 */
export const useAction = () => {
  const dispatch = useDispatch();

  return useCallback(
    async thunk => {
      try {
        await dispatch(thunk);
        return true;
      } catch (error) {
        showErrorToast(error.message);
        return false;
      }
    },
    [dispatch],
  );
};
