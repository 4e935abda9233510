import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useWatch } from 'react-hook-form';

import { selectSurgeonsByIds } from '../../../domain/selectors';
import { formatSurgeonName } from '../../../domain/surgeonName';
import { useCollection } from '../../../services/hooks';
import { Chip } from '../../../shared/components/Chip';
import { Field } from '../../../shared/components/Field';
import { WrappingRow } from '../../../shared/components/WrappingRow';
import { usePickSurgeon } from '../usePickSurgeon';

export function SurgeonsField({ form }) {
  const pickSurgeon = usePickSurgeon();
  const surgeonIds = useWatch({ control: form.control, name: 'surgeonIds' });
  const surgeons = selectSurgeonsByIds(useCollection('surgeons'), surgeonIds);

  async function addSurgeon() {
    const surgeonId = await pickSurgeon(surgeonIds);
    if (surgeonId) form.setValue('surgeonIds', [...surgeonIds, surgeonId]);
  }

  function removeSurgeon(surgeonId) {
    form.setValue(
      'surgeonIds',
      surgeonIds.filter((id) => id !== surgeonId),
    );
  }

  return (
    <Field label="Surgeons">
      <WrappingRow>
        {surgeons.map((surgeon) => (
          <Chip
            key={surgeon.id}
            isSelected
            label={formatSurgeonName(surgeon)}
            aria-label={`Remove ${formatSurgeonName(surgeon)}`}
            trailingIcon={X}
            onPress={() => removeSurgeon(surgeon.id)}
          />
        ))}
        <Chip label="Link a surgeon" trailingIcon={Plus} onPress={addSurgeon} />
      </WrappingRow>
    </Field>
  );
}
