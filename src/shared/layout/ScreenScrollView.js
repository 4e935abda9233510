import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardAwareScrollView } from './keyboard';
import { KEYBOARD_CLEARANCE, spacing } from '../theme';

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
