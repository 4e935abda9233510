import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

import { useTheme } from '../theme';

/** Sets the status bar's text colour while its screen is in front. */
export function ScreenStatusBar({ isOnDarkSurface = false }) {
  const isFocused = useIsFocused();
  const { colorScheme } = useTheme();
  if (!isFocused) return null;
  return <StatusBar style={isOnDarkSurface || colorScheme === 'dark' ? 'light' : 'dark'} />;
}
