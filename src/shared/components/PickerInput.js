import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Platform, StyleSheet, View } from 'react-native';

import { radii, spacing, typography, useTheme } from '../theme';
import { useFieldStyles } from './Field';
import { Icon } from './Icon';

/** Chooses one of `options`, each `{ value, label }` with a string value. iOS has its own file. */
export function PickerInput({ label, options, value, onChange }) {
  const { colors } = useTheme();
  const fieldStyles = useFieldStyles();
  return (
    <View style={[fieldStyles.control, styles.container]}>
      <Picker
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value}
        onValueChange={(selectedValue) => onChange(selectedValue)}
        dropdownIconColor={colors.textSecondary}
        style={[
          styles.picker,
          { color: colors.text },
          Platform.OS === 'web' && { backgroundColor: colors.surface },
        ]}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} {...option} />
        ))}
      </Picker>
      {Platform.OS === 'web' && (
        <View style={styles.chevron}>
          <Icon icon={ChevronDown} color="textSecondary" size={18} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center', paddingHorizontal: 0, paddingVertical: 0 },
  picker: Platform.select({
    web: {
      appearance: 'none',
      height: 48,
      paddingLeft: 14,
      paddingRight: 40,
      borderWidth: 0,
      borderRadius: radii.control,
      fontFamily: 'System',
      fontSize: typography.body.fontSize,
      textOverflow: 'ellipsis',
    },
    default: {},
  }),
  chevron: { position: 'absolute', right: spacing.md, pointerEvents: 'none' },
});
