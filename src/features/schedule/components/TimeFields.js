import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { ChipGroup } from '../../../shared/components/ChipGroup';
import { Field } from '../../../shared/components/Field';
import { FormTextField } from '../../../shared/components/FormTextField';
import { WrappingRow } from '../../../shared/components/WrappingRow';
import { spacing } from '../../../shared/theme';
import { combineDateAndTime } from '../dateTimeValues';
import { DateTimeInput } from './DateTimeInput';
import { OverlapNotice } from './OverlapNotice';

const MIN_COLUMN_WIDTH = 160;
const DURATION_OPTIONS = [
  { value: '30', label: '30 min' },
  { value: '60', label: '1 h' },
  { value: '90', label: '1½ h' },
  { value: '120', label: '2 h' },
  { value: '180', label: '3 h' },
];

function DateTimeField({ form, mode, label }) {
  const { fontScale } = useWindowDimensions();
  const { field, fieldState } = useController({ control: form.control, name: mode });
  return (
    <Field
      label={label}
      error={fieldState.error?.message}
      style={[styles.column, { flexBasis: MIN_COLUMN_WIDTH * fontScale }]}
    >
      <DateTimeInput
        mode={mode}
        label={label}
        value={field.value}
        onChange={field.onChange}
        onSubmit={form.submit}
      />
    </Field>
  );
}

export function TimeFields({ form, appointmentId }) {
  const [date, time, durationMin] = useWatch({
    control: form.control,
    name: ['date', 'time', 'durationMin'],
  });
  const interval = {
    id: appointmentId,
    startAt: combineDateAndTime({ date, time }),
    durationMin: Number(durationMin),
  };

  return (
    <>
      <WrappingRow style={styles.row}>
        <DateTimeField form={form} mode="date" label="Date" />
        <DateTimeField form={form} mode="time" label="Start time" />
      </WrappingRow>
      <FormTextField
        form={form}
        name="durationMin"
        label="Duration in minutes"
        keyboardType="number-pad"
        nextField="location"
      />
      <ChipGroup
        label="Common durations"
        options={DURATION_OPTIONS}
        value={durationMin}
        onChange={(value) => form.setValue('durationMin', value)}
      />
      <OverlapNotice appointment={interval} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', gap: spacing.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
