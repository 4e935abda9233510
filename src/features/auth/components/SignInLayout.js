import { StatusBar } from 'expo-status-bar';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../shared/components/AppText';
import { GradientSurface } from '../../../shared/components/GradientSurface';
import { Icon } from '../../../shared/components/Icon';
import { Logo } from '../../../shared/components/Logo';
import { useIsWideLayout } from '../../../shared/hooks/useIsWideLayout';
import { KeyboardAwareScrollView } from '../../../shared/layout/keyboard';
import { ScreenTitle } from '../../../shared/layout/ScreenTitle';
import {
  createThemedStyles,
  KEYBOARD_CLEARANCE,
  MAX_COMPACT_FONT_SCALE,
  radii,
  spacing,
} from '../../../shared/theme';

export function SignInLayout({ children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();

  return (
    <KeyboardAwareScrollView
      role="main"
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={styles.screen}
      contentContainerStyle={[styles.content, isWideLayout && styles.wideContent]}
    >
      <StatusBar style="light" />
      <GradientSurface
        style={[
          isWideLayout ? styles.wideBrand : styles.brand,
          { paddingTop: insets.top + spacing.xxxl },
        ]}
      >
        <Logo size={72} />
        <ScreenTitle variant="display">Scrubfolio</ScreenTitle>
        <AppText
          variant="large"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {'Every surgeon’s preferences,\nready before you scrub in.'}
        </AppText>
      </GradientSurface>
      <View
        style={[
          styles.pane,
          isWideLayout && styles.widePane,
          { paddingBottom: insets.bottom + spacing.xxl },
        ]}
      >
        <View style={styles.form}>{children}</View>
        <View style={styles.footnote}>
          <Icon icon={Lock} color="textSecondary" size={14} />
          <AppText variant="secondary" color="textSecondary" style={styles.footnoteText}>
            Your cards are private and work offline.
          </AppText>
        </View>
      </View>
    </KeyboardAwareScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1 },
  wideContent: { flexDirection: 'row' },
  brand: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.md,
    padding: spacing.xxl,
    paddingBottom: spacing.xxxl,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
  },
  wideBrand: { width: '45%', justifyContent: 'center', gap: spacing.lg, paddingHorizontal: '8%' },
  pane: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xxxl,
    padding: spacing.xxl,
  },
  widePane: { justifyContent: 'center' },
  form: { width: '100%', maxWidth: 420, gap: spacing.lg },
  footnote: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  footnoteText: { flexShrink: 1 },
}));
