import { StyleSheet, View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';

/** A label above a group, with a `detail` text or an `action`, `{ label, onPress }`, at its end. */
export function SectionHeader({ title, detail, action, style }) {
  return (
    <View style={[styles.header, style]}>
      <AppText
        role="heading"
        aria-level={2}
        variant="label"
        color="textSecondary"
        style={styles.title}
      >
        {title}
      </AppText>
      {Boolean(detail) && (
        <AppText variant="secondaryStrong" color="accent">
          {detail}
        </AppText>
      )}
      {action && (
        <Button
          variant="text"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.action}
          {...action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 20,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
  action: { marginVertical: -spacing.md, marginRight: -spacing.sm },
});
