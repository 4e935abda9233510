import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

/** Puts a label above a form control and its error below. */
export function Field({ label, error, style, children }) {
  const styles = useFieldStyles();
  return (
    <View style={[styles.field, style]}>
      <AppText variant="secondaryStrong">{label}</AppText>
      {children}
      <FieldError message={error} />
    </View>
  );
}

/** `control`, `focusedControl` and `invalidControl` give any form control the same box. */
export const useFieldStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  control: {
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  focusedControl: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalidControl: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
}));
