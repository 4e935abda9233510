import DateTimePicker from '@react-native-community/datetimepicker';
import { StyleSheet, View } from 'react-native';

import { useFieldStyles } from '../../../shared/components/Field';
import { spacing, useTheme } from '../../../shared/theme';
import { formatInputValue, parseInputValue } from '../dateTimeValues';

/** The iOS input for `mode` "date" or "time". Android and the portal have their own files. */
export function DateTimeInput({ mode, label, value, onChange }) {
  const { colors, colorScheme } = useTheme();
  const fieldStyles = useFieldStyles();
  return (
    <View style={[fieldStyles.control, styles.container]}>
      <DateTimePicker
        accessibilityLabel={label}
        mode={mode}
        display="compact"
        themeVariant={colorScheme}
        accentColor={colors.accent}
        value={parseInputValue(mode, value)}
        onValueChange={(_event, date) => onChange(formatInputValue(mode, date))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'flex-start',
    justifyContent: 'center',
    paddingHorizontal: 0,
    paddingVertical: spacing.xs,
  },
});
