import Users from 'lucide-react-native/icons/users';

import { buildUnlinkChanges } from '../../../domain/links';
import { Notice } from '../../../shared/components/Notice';
import { buildSurgeonOption } from '../../records/recordOptions';
import { useOptionPicker } from '../../records/useOptionPicker';
import { useCloneProcedure } from '../useCloneProcedure';

/** Warns that a card belongs to several `surgeons`, and offers to split one of them off. */
export function SharedCardNotice({ procedure, surgeons }) {
  const pickOption = useOptionPicker();
  const cloneProcedure = useCloneProcedure();
  if (surgeons.length < 2) return null;

  async function separateCard() {
    const option = await pickOption({
      title: 'Separate card for whom?',
      options: surgeons.map(buildSurgeonOption),
    });
    if (!option) return;
    await cloneProcedure(procedure.id, {
      title: procedure.title,
      surgeonIds: [option.id],
      extraChanges: buildUnlinkChanges(option.id, procedure.id),
    });
  }

  return (
    <Notice
      icon={Users}
      title={`${surgeons.length} surgeons share this card.`}
      message="An edit applies to all of them."
      actions={[{ label: 'Make a separate card for one', onPress: separateCard }]}
    />
  );
}
