import { useEffect, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 500;

/** True just after mounting, while a tap may be the second half of a double tap. */
export const useDoubleTapGuard = () => {
  const [isGuarded, setIsGuarded] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(
      () => setIsGuarded(false),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timeoutId);
  }, []);

  return isGuarded;
};
