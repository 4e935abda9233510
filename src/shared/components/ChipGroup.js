import { StyleSheet } from 'react-native';

import { Chip } from './Chip';
import { WrappingRow } from './WrappingRow';
import { spacing } from '../theme';

/** A single choice among `options`, each `{ value, label }`. */
export function ChipGroup({ label, options, value, onChange }) {
  return (
    <WrappingRow role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.chip}
        />
      ))}
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  chip: { minWidth: 48, paddingHorizontal: spacing.sm },
});
