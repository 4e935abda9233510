import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '../components/AppText';
import { spacing } from '../theme';

/** The scrolling content of a dialog, with an optional introductory `message`. */
export function DialogBody({ message, children }) {
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      {Boolean(message) && (
        <AppText color="textSecondary" style={styles.message}>
          {message}
        </AppText>
      )}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  message: { marginBottom: spacing.xs, paddingHorizontal: spacing.xs },
});
