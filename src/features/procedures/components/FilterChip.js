import ChevronDown from 'lucide-react-native/icons/chevron-down';

import { Chip } from '../../../shared/components/Chip';
import { useOptionPicker } from '../../records/useOptionPicker';

/** Chooses one of `options`, or none: `selectedId` is then null and the chip reads `anyLabel`. */
export function FilterChip({ title, anyLabel, options, selectedId, onChange }) {
  const pickOption = useOptionPicker();
  const label = options.find((option) => option.id === selectedId)?.title ?? anyLabel;

  async function handlePress() {
    const option = await pickOption({
      title,
      options: [{ id: null, title: anyLabel }, ...options],
      selectedId,
    });
    if (option) onChange(option.id);
  }

  return (
    <Chip
      label={label}
      aria-label={`${title}: ${label}`}
      trailingIcon={ChevronDown}
      isSelected={selectedId !== null}
      onPress={handlePress}
    />
  );
}
