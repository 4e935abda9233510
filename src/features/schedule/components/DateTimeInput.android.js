import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';

import { formatDate, formatTime } from '../../../services/dateFormat';
import { is24HourClock } from '../../../services/device/clockFormat';
import { FieldButton } from '../../../shared/components/FieldButton';
import { formatInputValue, parseInputValue } from '../dateTimeValues';

export function DateTimeInput({ mode, label, value, onChange }) {
  const date = parseInputValue(mode, value);
  const isDateMode = mode === 'date';

  function openPicker() {
    DateTimePickerAndroid.open({
      mode,
      value: date,
      is24Hour: is24HourClock(),
      onValueChange: (_event, selectedDate) => onChange(formatInputValue(mode, selectedDate)),
    });
  }

  return (
    <FieldButton
      label={label}
      text={isDateMode ? formatDate(date) : formatTime(date)}
      icon={isDateMode ? CalendarDays : Clock}
      onPress={openPicker}
    />
  );
}
