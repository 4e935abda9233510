import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `onBackground` when the app leaves the foreground, or its browser tab is hidden. */
export function useBackgroundListener(onBackground) {
  const handleBackground = useEffectEvent(onBackground);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') handleBackground();
    });
    return () => subscription.remove();
  }, []);
}
