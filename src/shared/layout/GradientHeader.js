import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GradientSurface } from '../components/GradientSurface';
import { radii, spacing } from '../theme';
import { ScreenStatusBar } from './ScreenStatusBar';

const OVERLAP_HEIGHT = 44;

/** A phone screen's curved header. `overlappingCard` covers its bottom edge. */
export function GradientHeader({ overlappingCard, children }) {
  const insets = useSafeAreaInsets();
  const paddingBottom = spacing.lg + (overlappingCard ? OVERLAP_HEIGHT : 0);
  return (
    <View style={styles.container}>
      <ScreenStatusBar isOnDarkSurface />
      <GradientSurface
        style={[styles.header, { paddingTop: insets.top + spacing.md, paddingBottom }]}
      >
        {children}
      </GradientSurface>
      {overlappingCard && <View style={styles.overlap}>{overlappingCard}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { zIndex: 1 },
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
  },
  overlap: { marginTop: -OVERLAP_HEIGHT, marginHorizontal: spacing.lg },
});
