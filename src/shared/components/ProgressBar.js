import { StyleSheet, View } from 'react-native';

import { radii, useTheme } from '../theme';

export function ProgressBar({ label, value, maximum, tone = 'progress', style }) {
  const { colors } = useTheme();
  const width = `${(100 * value) / Math.max(maximum, 1)}%`;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={maximum}
      aria-valuenow={value}
      style={[styles.bar, { backgroundColor: colors[`${tone}Tint`] }, style]}
    >
      <View style={[styles.bar, { width, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, overflow: 'hidden', borderRadius: radii.pill },
});
