import { useController } from 'react-hook-form';
import { Platform } from 'react-native';

import { TextField } from './TextField';

/**
 * A TextField bound to `name` in `form`. On a phone the return key moves to `nextField`, if there is
 * one; otherwise, and always on the portal, it submits.
 */
export function FormTextField({ form, name, nextField, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });

  const returnKeyProps =
    nextField && Platform.OS !== 'web'
      ? {
          returnKeyType: 'next',
          submitBehavior: 'submit',
          onSubmitEditing: () => form.setFocus(nextField),
        }
      : { returnKeyType: 'done', onSubmitEditing: () => form.submit() };

  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...(!props.multiline && returnKeyProps)}
      {...props}
    />
  );
}
