import { PHOTO_LABELS } from '../../../domain/photos';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';

const LABEL_OPTIONS = Object.entries(PHOTO_LABELS).map(([value, label]) => ({ value, label }));

export function PhotoLabelControl({ value, onChange }) {
  return (
    <SegmentedControl
      label="What the photo shows"
      options={LABEL_OPTIONS}
      value={value}
      onChange={onChange}
    />
  );
}
