import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardAwareScrollView } from './keyboard';
import { spacing } from '../theme';

// Keeps the caret above the keyboard and the footer that rides on it.
const KEYBOARD_CLEARANCE = 120;

/** The scrolling, padded body of a screen. */
export function ScreenScrollView({ contentStyle, children, ...props }) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      {...props}
    >
      <View style={[styles.content, { paddingBottom: insets.bottom + spacing.xxl }, contentStyle]}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
});
