import { Platform, useWindowDimensions } from 'react-native';

const WIDE_LAYOUT_MIN_WIDTH = 1024;

/** Returns whether the portal shows its sidebar, list and detail side by side. */
export function useIsWideLayout() {
  const { width } = useWindowDimensions();
  return Platform.OS === 'web' && width >= WIDE_LAYOUT_MIN_WIDTH;
}
