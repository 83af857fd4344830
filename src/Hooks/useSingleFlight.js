import { useRef, useState } from 'react';
import { showErrorToast } from '../Utils/toast';

/**
 * Returns `[runAction, isPending]`. While a promise returned by `action` is
 * pending, further calls are ignored. A rejection is shown as an error toast.
 */
export const useSingleFlight = action => {
  // State alone would miss a second tap that arrives before the next render.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  const trackPromise = async promise => {
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await promise;
    } catch (error) {
      showErrorToast(error?.message ?? 'Something went wrong. Try again.');
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  };

  const runAction = (...args) => {
    if (isPendingRef.current) {
      return undefined;
    }
    const result = action?.(...args);
    return result?.then ? trackPromise(result) : undefined;
  };

  return [runAction, isPending];
};
