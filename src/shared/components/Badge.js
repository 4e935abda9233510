import { StyleSheet, View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, radii, spacing, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function Badge({ label, icon, tone = 'accent', style }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }, style]}>
      {icon && <Icon icon={icon} color={tone} size={14} />}
      <AppText
        variant="caption"
        color={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
