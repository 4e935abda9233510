import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useContext } from 'react';
import { View } from 'react-native';

import { useIsKeyboardVisible } from './keyboard';
import { AppText } from '../components/AppText';
import { IconButton } from '../components/IconButton';
import { WrappingRow } from '../components/WrappingRow';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { createThemedStyles, MAX_COMPACT_FONT_SCALE, spacing } from '../theme';
import { GradientHeader } from './GradientHeader';
import { ScreenChromeContext } from './ScreenChromeContext';
import { ActionButtons, ScreenFooter } from './ScreenFooter';
import { ScreenTitle } from './ScreenTitle';
import { usePageTitle } from './usePageTitle';

const MAX_LARGE_TITLE_LENGTH = 40;

/**
 * The frame of one surgeon, card or appointment. `headerActions` are IconButton props.
 * `footerActions` are Button props, which the wide portal shows in the header.
 */
export function DetailScreen({
  title,
  subtitle,
  leading,
  badges,
  hasWideBackButton = false,
  headerActions = [],
  footerActions = [],
  children,
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isWideLayout = useIsWideLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { syncBadge, banner } = useContext(ScreenChromeContext);
  usePageTitle(title);

  const backButton = <IconButton icon={ChevronLeft} label="Back" onPress={navigation.goBack} />;
  const iconButtons = headerActions.map((action) => <IconButton key={action.label} {...action} />);
  const heading = (
    <View style={[styles.heading, isWideLayout && styles.wideHeading]}>
      {leading}
      <View style={styles.fill}>
        <ScreenTitle variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}>
          {title}
        </ScreenTitle>
        {Boolean(subtitle) && (
          <AppText
            variant="secondary"
            color="textSecondary"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        )}
        {badges && <WrappingRow style={styles.badges}>{badges}</WrappingRow>}
      </View>
    </View>
  );

  return (
    <View style={styles.screen}>
      {isWideLayout ? (
        <WrappingRow style={styles.wideHeader}>
          {hasWideBackButton && backButton}
          {heading}
          <WrappingRow>
            {iconButtons}
            <ActionButtons actions={footerActions} />
          </WrappingRow>
        </WrappingRow>
      ) : (
        <GradientHeader>
          <View style={styles.toolbar}>
            {backButton}
            <View style={styles.syncSlot}>{syncBadge}</View>
            {iconButtons}
          </View>
          {!isKeyboardVisible && heading}
        </GradientHeader>
      )}
      {banner}
      <View style={styles.fill}>{children}</View>
      {!isWideLayout && <ScreenFooter actions={footerActions} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  syncSlot: { flex: 1, alignItems: 'flex-end' },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  badges: { marginTop: spacing.sm },
  wideHeader: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.xs,
  },
  wideHeading: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
}));
