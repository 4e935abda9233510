import union from 'lodash/union';
import { useWatch } from 'react-hook-form';

import { Field } from '../../../shared/components/Field';
import { PickerInput } from '../../../shared/components/PickerInput';
import { formatReminder, REMINDER_MINUTES } from '../reminders';

export function ReminderField({ form }) {
  const reminderMin = useWatch({ control: form.control, name: 'reminderMin' });
  const options = union([null], REMINDER_MINUTES, [reminderMin]).map((minutes) => ({
    value: String(minutes ?? ''),
    label: formatReminder(minutes),
  }));

  return (
    <Field label="Reminder">
      <PickerInput
        label="Reminder"
        options={options}
        value={String(reminderMin ?? '')}
        onChange={(value) => form.setValue('reminderMin', value === '' ? null : Number(value))}
      />
    </Field>
  );
}
