import { ScrollView, View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';

/** Fills a screen that has nothing to show. The first of `actions` is the main one. */
export function EmptyState({ icon, tone, title, message, actions = [], headingLevel = 2 }) {
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.container} keyboardShouldPersistTaps="handled">
      <View style={styles.iconRing}>
        <IconTile icon={icon} tone={tone} size={100} isRound />
      </View>
      <AppText role="heading" aria-level={headingLevel} variant="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.text}>
        {message}
      </AppText>
      <View style={styles.actions}>
        {actions.map((action, actionIndex) => (
          <Button
            key={action.label}
            variant={actionIndex === 0 ? 'filled' : 'tinted'}
            {...action}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
  },
  iconRing: {
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  text: { width: '100%', maxWidth: 320, textAlign: 'center' },
  actions: { width: '100%', maxWidth: 320, gap: spacing.md, marginTop: spacing.lg },
}));
