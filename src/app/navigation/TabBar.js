import { memo } from 'react';
import { Platform, View } from 'react-native';

import { TABS } from './routes';
import { AppText } from '../../shared/components/AppText';
import { Icon } from '../../shared/components/Icon';
import { Touchable } from '../../shared/components/Touchable';
import { createThemedStyles, radii, spacing } from '../../shared/theme';

// VoiceOver has no trait for the "tab" role.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TabButton = memo(function TabButton({ name, icon, isSelected, navigation }) {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'textSecondary';
  return (
    <Touchable
      role={TAB_ROLE}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={name}
      onPress={() => navigation.navigate(name)}
      style={styles.tab}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon icon={icon} color={color} size={22} />
      </View>
      <AppText variant="caption" color={color} allowFontScaling={false} style={styles.label}>
        {name}
      </AppText>
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon }, tabIndex) => (
        <TabButton
          key={name}
          name={name}
          icon={icon}
          isSelected={tabIndex === state.index}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm, outlineOffset: -4 },
  indicator: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.accentTint },
  label: { fontSize: 11 },
}));
