import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../theme';

export function Card({ isPadded = true, isRaised = false, style, ...props }) {
  const styles = useStyles();
  return (
    <View
      style={[styles.card, isPadded && styles.padded, isRaised && styles.raised, style]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
  padded: { gap: spacing.sm, padding: spacing.lg },
  raised: { boxShadow: `0 6px 16px ${colors.raisedShadow}` },
}));
