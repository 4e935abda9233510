import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';

import { DialogBody } from '../dialogs/DialogBody';
import { useDialog } from '../dialogs/useDialog';
import { typography, useTheme } from '../theme';
import { Button } from './Button';
import { FieldButton } from './FieldButton';

function PickerWheel({ label, options, initialValue, onDone }) {
  const { colors } = useTheme();
  const [value, setValue] = useState(initialValue);
  return (
    <DialogBody>
      <Picker
        accessibilityLabel={label}
        selectedValue={value}
        onValueChange={(selectedValue) => setValue(selectedValue)}
        itemStyle={{ color: colors.text, fontSize: typography.large.fontSize }}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} {...option} />
        ))}
      </Picker>
      <Button label="Done" onPress={() => onDone(value)} />
    </DialogBody>
  );
}

/** The iOS picker is a tall wheel, so it opens in a sheet. */
export function PickerInput({ label, options, value, onChange }) {
  const { showDialog } = useDialog();

  async function showWheel() {
    const selectedValue = await showDialog({
      title: label,
      renderContent: (closeDialog) => (
        <PickerWheel label={label} options={options} initialValue={value} onDone={closeDialog} />
      ),
    });
    if (selectedValue !== undefined) onChange(selectedValue);
  }

  const text = options.find((option) => option.value === value).label;
  return <FieldButton label={label} text={text} icon={ChevronDown} onPress={showWheel} />;
}
