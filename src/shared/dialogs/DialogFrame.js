import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/AppText';
import { IconButton } from '../components/IconButton';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { KeyboardAvoidingView } from '../layout/keyboard';
import { createThemedStyles, radii, spacing } from '../theme';

/** A bottom sheet on a phone, and a centred panel on the wide portal. */
export function DialogFrame({ title, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  const safeArea = { marginTop: insets.top + spacing.xxl, paddingBottom: insets.bottom };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.overlay, isWideLayout && styles.wideOverlay]}
    >
      <View
        aria-hidden
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <View
        onAccessibilityEscape={onClose}
        style={[styles.panel, isWideLayout ? styles.widePanel : safeArea]}
      >
        <View style={styles.header}>
          <AppText
            role="heading"
            aria-level={2}
            variant="heading"
            numberOfLines={3}
            style={styles.title}
          >
            {title}
          </AppText>
          <IconButton icon={X} label="Close dialog" onPress={onClose} />
        </View>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  wideOverlay: { justifyContent: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 480,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  widePanel: { maxHeight: '85%', borderRadius: radii.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.xl,
    paddingRight: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
}));
