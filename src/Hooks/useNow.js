import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The current time in milliseconds, refreshed every `intervalMs` and on returning to the app. */
export const useNow = intervalMs => {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const updateNow = () => setNowMs(Date.now());
    const timer = setInterval(updateNow, intervalMs);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);

  return nowMs;
};
