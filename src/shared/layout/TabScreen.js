import Plus from 'lucide-react-native/icons/plus';
import { useContext } from 'react';
import { View } from 'react-native';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { Touchable } from '../components/Touchable';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { createThemedStyles, MAX_COMPACT_FONT_SCALE, radii, spacing } from '../theme';
import { GradientHeader } from './GradientHeader';
import { ScreenChromeContext } from './ScreenChromeContext';
import { ScreenTitle } from './ScreenTitle';

/**
 * The frame of a tab on a phone, and of the list pane on the wide portal. `addAction` and each of
 * `headerActions` are `{ label, onPress }`; header actions also have an `icon`.
 */
export function TabScreen({
  title,
  subtitle,
  headerActions = [],
  headerContent,
  overlappingCard,
  addAction,
  children,
}) {
  const styles = useStyles();
  const isWideLayout = useIsWideLayout();
  const { syncBadge, settingsButton, banner } = useContext(ScreenChromeContext);

  const titleRow = (
    <View style={styles.titleRow}>
      <View style={styles.fill}>
        <ScreenTitle numberOfLines={1}>{title}</ScreenTitle>
        <View style={styles.subtitleRow}>
          <AppText
            variant="secondary"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.subtitle}
          >
            {subtitle}
          </AppText>
          {!isWideLayout && syncBadge}
        </View>
      </View>
      {headerActions.map((action) => (
        <IconButton key={action.label} {...action} />
      ))}
      {!isWideLayout && settingsButton}
      {isWideLayout && addAction && (
        <Button label="Add" aria-label={addAction.label} icon={Plus} onPress={addAction.onPress} />
      )}
    </View>
  );

  if (isWideLayout) {
    return (
      <View style={styles.screen}>
        <View style={styles.wideHeader}>
          {titleRow}
          {headerContent}
          {overlappingCard}
        </View>
        <View style={styles.fill}>{children}</View>
      </View>
    );
  }

  return (
    <View style={styles.screen}>
      <GradientHeader overlappingCard={overlappingCard}>
        {titleRow}
        {headerContent}
      </GradientHeader>
      {banner}
      <View style={styles.fill}>{children}</View>
      {addAction && (
        <Touchable
          aria-label={addAction.label}
          onPress={addAction.onPress}
          style={styles.addButton}
        >
          <Icon icon={Plus} color="onAccent" size={28} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  wideHeader: {
    zIndex: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xxl,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  subtitleRow: {
    height: 28,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -2,
  },
  subtitle: { flexShrink: 1 },
  addButton: {
    position: 'absolute',
    right: spacing.xl,
    bottom: spacing.lg,
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    boxShadow: `0 6px 16px ${colors.raisedShadow}`,
  },
}));
