import { createContext, useContext, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { PALETTES } from './colors';

const ThemeContext = createContext({ colorScheme: 'light', colors: PALETTES.light.base });

/** Sets the colours of `children`. `surface` is "base" or "onGradient". */
export function ThemeProvider({ colorScheme, surface = 'base', children }) {
  const parentTheme = useContext(ThemeContext);
  const activeScheme = colorScheme ?? parentTheme.colorScheme;
  const theme = useMemo(
    () => ({ colorScheme: activeScheme, colors: PALETTES[activeScheme][surface] }),
    [activeScheme, surface],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives `StyleSheet.create(buildStyles(colors))` for the current theme. */
export function createThemedStyles(buildStyles) {
  const styleSheets = new Map();

  function getStyleSheet(colors) {
    if (!styleSheets.has(colors)) styleSheets.set(colors, StyleSheet.create(buildStyles(colors)));
    return styleSheets.get(colors);
  }

  return function useStyles() {
    return getStyleSheet(useTheme().colors);
  };
}
