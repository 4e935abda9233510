import { useWatch } from 'react-hook-form';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';

import { PREFERENCES_PLACEHOLDER } from './PreferencesSection';
import { ChipGroup } from '../../../shared/components/ChipGroup';
import { FormTextField } from '../../../shared/components/FormTextField';
import { WrappingRow } from '../../../shared/components/WrappingRow';
import { spacing } from '../../../shared/theme';

const GLOVE_OPTIONS = ['6', '6.5', '7', '7.5', '8', '8.5'].map((size) => ({
  value: size,
  label: size,
}));
const MIN_COLUMN_WIDTH = 150;
// The iOS phone pad has no return key, space or brackets.
const PHONE_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad';

export function SurgeonFields({ form, autoFocus }) {
  const { fontScale } = useWindowDimensions();
  const gloveSize = useWatch({ control: form.control, name: 'gloveSize' });
  const columnProps = {
    form,
    autoCapitalize: 'words',
    style: [styles.column, { flexBasis: MIN_COLUMN_WIDTH * fontScale }],
  };

  return (
    <>
      <WrappingRow style={styles.row}>
        <FormTextField
          {...columnProps}
          name="firstName"
          label="First name"
          autoFocus={autoFocus}
          nextField="lastName"
        />
        <FormTextField
          {...columnProps}
          name="lastName"
          label="Last name (required)"
          nextField="specialty"
        />
      </WrappingRow>
      <WrappingRow style={styles.row}>
        <FormTextField {...columnProps} name="specialty" label="Specialty" nextField="hospital" />
        <FormTextField {...columnProps} name="hospital" label="Hospital" nextField="phone" />
      </WrappingRow>
      <FormTextField
        form={form}
        name="phone"
        label="Phone"
        keyboardType={PHONE_KEYBOARD_TYPE}
        nextField="email"
      />
      <FormTextField
        form={form}
        name="email"
        label="E-mail"
        keyboardType="email-address"
        autoCapitalize="none"
        nextField="gloveSize"
      />
      <FormTextField
        form={form}
        name="gloveSize"
        label="Glove size"
        autoCapitalize="none"
        nextField="generalPreferences"
      />
      <ChipGroup
        label="Common sizes"
        options={GLOVE_OPTIONS}
        value={gloveSize}
        onChange={(size) => form.setValue('gloveSize', size)}
      />
      <FormTextField
        form={form}
        name="generalPreferences"
        label="General preferences"
        placeholder={PREFERENCES_PLACEHOLDER}
        multiline
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', columnGap: spacing.md, rowGap: spacing.lg },
  column: { flexGrow: 1, flexShrink: 1 },
});
