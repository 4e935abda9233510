import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Returns the time in epoch milliseconds, refreshed every `intervalMs` and on foregrounding. */
export function useNow(intervalMs = 60_000) {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const refreshNow = () => setNow(Date.now());
    const timer = setInterval(refreshNow, intervalMs);
    const subscription = AppState.addEventListener('change', refreshNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);

  return now;
}
