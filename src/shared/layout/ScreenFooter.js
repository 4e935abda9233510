import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../components/Button';
import { WrappingRow } from '../components/WrappingRow';
import { createThemedStyles, MAX_COLUMN_WIDTH, MAX_COMPACT_FONT_SCALE, spacing } from '../theme';

/** Renders `actions`, each a set of Button props. The last one is the main action. */
export function ActionButtons({ actions, buttonStyle }) {
  return actions.map((action, actionIndex) => (
    <Button
      key={action.label}
      variant={actionIndex === actions.length - 1 ? 'filled' : 'tinted'}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      style={buttonStyle}
      {...action}
    />
  ));
}

export function ScreenFooter({ actions }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (actions.length === 0) return null;
  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
      <WrappingRow style={styles.row}>
        <ActionButtons actions={actions} buttonStyle={styles.button} />
      </WrappingRow>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  footer: {
    alignItems: 'center',
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  button: { flexGrow: 1, flexShrink: 1 },
}));
