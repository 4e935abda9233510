import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { applyAppearance } from '../services/device/appearance';
import { useServices } from '../services/hooks';
import { ThemeProvider } from '../shared/theme';

/** Provides the theme for the chosen appearance: "system", "light" or "dark". */
export function AppearanceProvider({ children }) {
  const appearance = useStore(useServices().preferences.state, (state) => state.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  useEffect(() => applyAppearance(appearance), [appearance]);

  return (
    <ThemeProvider colorScheme={appearance === 'system' ? systemScheme : appearance}>
      {children}
    </ThemeProvider>
  );
}
