import Search from 'lucide-react-native/icons/search';
import { StyleSheet, View } from 'react-native';

import { formatLinkName } from '../../../domain/appointments';
import { formatRecordTitle } from '../../../domain/recordTitle';
import { joinDetails } from '../../../domain/text';
import { useRecord } from '../../../services/hooks';
import { Field } from '../../../shared/components/Field';
import { IconButton } from '../../../shared/components/IconButton';
import { PickerInput } from '../../../shared/components/PickerInput';
import { spacing } from '../../../shared/theme';
import { RECORD_TYPES } from '../../records/recordTypes';
import { useOptionPicker } from '../../records/useOptionPicker';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 8;
const NEW_RECORD_VALUE = 'new';

/** Picks a record of `collection` among `options`, or the one whose id `onAdd` resolves to. */
export function RecordPickerField({ collection, options, selectedId, onChange, onAdd }) {
  const pickOption = useOptionPicker();
  const selectedRecord = useRecord(collection, selectedId);
  const { label, noun } = RECORD_TYPES[collection];

  const pickerOptions = options.map(({ id, title, subtitle }) => ({
    value: id,
    label: joinDetails(title, subtitle),
  }));
  // A picker shows its first option for a value that it does not list.
  if (selectedId && !options.some(({ id }) => id === selectedId)) {
    const name =
      selectedRecord &&
      formatLinkName(selectedRecord, formatRecordTitle(collection, selectedRecord));
    pickerOptions.unshift({ value: selectedId, label: name ?? 'Not on this device yet' });
  }

  async function handleChange(value) {
    const recordId = value === NEW_RECORD_VALUE ? await onAdd() : value;
    if (recordId !== undefined) onChange(recordId || null);
  }

  async function searchOptions() {
    const option = await pickOption({ title: label, options, selectedId });
    if (option) onChange(option.id);
  }

  return (
    <Field label={label}>
      <View style={styles.row}>
        <View style={styles.picker}>
          <PickerInput
            label={label}
            options={[
              { value: '', label: 'None' },
              { value: NEW_RECORD_VALUE, label: `New ${noun}…` },
              ...pickerOptions,
            ]}
            value={selectedId ?? ''}
            onChange={handleChange}
          />
        </View>
        {options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH && (
          <IconButton
            icon={Search}
            label={`Find a ${label.toLowerCase()}`}
            onPress={searchOptions}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  picker: { flex: 1 },
});
