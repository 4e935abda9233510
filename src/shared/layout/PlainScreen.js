import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardStickyView } from './keyboard';
import { IconButton } from '../components/IconButton';
import { createThemedStyles, MAX_COLUMN_WIDTH, spacing } from '../theme';
import { ScreenChromeContext } from './ScreenChromeContext';
import { ScreenFooter } from './ScreenFooter';
import { ScreenStatusBar } from './ScreenStatusBar';
import { ScreenTitle } from './ScreenTitle';
import { usePageTitle } from './usePageTitle';

/**
 * The frame of forms, settings and tasks. `headerActions` are IconButton props. `footerActions` are
 * Button props and stay above the keyboard.
 */
export function PlainScreen({
  title,
  hasCloseButton = false,
  isFullWidth = false,
  isFullHeight = false,
  headerActions = [],
  footerActions = [],
  children,
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { syncBadge, banner } = useContext(ScreenChromeContext);
  usePageTitle(title);

  return (
    <View style={styles.screen}>
      <ScreenStatusBar />
      <View style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
        <IconButton
          icon={hasCloseButton ? X : ChevronLeft}
          label={hasCloseButton ? 'Close' : 'Back'}
          onPress={navigation.goBack}
        />
        <ScreenTitle variant="heading" numberOfLines={1} style={styles.title}>
          {title}
        </ScreenTitle>
        {syncBadge}
        {headerActions.map((action) => (
          <IconButton key={action.label} {...action} />
        ))}
      </View>
      {banner}
      <View style={[styles.body, !isFullWidth && styles.column, isFullHeight && styles.tallBody]}>
        {children}
      </View>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ScreenFooter actions={footerActions} />
      </KeyboardStickyView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flexGrow: 1, flexShrink: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  title: { flex: 1, marginLeft: spacing.xs },
  body: { flexGrow: 1, flexShrink: 1 },
  // A portal dialog takes its height from its content, and a virtualized list has none of its own.
  tallBody: { flexBasis: 720 },
  column: { width: '100%', maxWidth: MAX_COLUMN_WIDTH, alignSelf: 'center' },
}));
