import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppTextInput } from './AppTextInput';
import { Field, useFieldStyles } from './Field';

export function TextField({ label, error, style, inputStyle, onFocus, onBlur, ...props }) {
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus() {
    setIsFocused(true);
    onFocus?.();
  }

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Field label={label} error={error} style={style}>
      <AppTextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[
          fieldStyles.control,
          props.multiline && styles.multilineInput,
          isFocused && fieldStyles.focusedControl,
          Boolean(error) && fieldStyles.invalidControl,
          inputStyle,
        ]}
        {...props}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  multilineInput: { minHeight: 120 },
});
