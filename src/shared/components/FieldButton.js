import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { useFieldStyles } from './Field';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Looks like an input that holds `text`, and opens a picker when pressed. */
export function FieldButton({ label, text, icon, onPress }) {
  const fieldStyles = useFieldStyles();
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      onPress={onPress}
      style={[fieldStyles.control, styles.button]}
    >
      <AppText style={styles.text}>{text}</AppText>
      <Icon icon={icon} color="textSecondary" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
