import Users from 'lucide-react-native/icons/users';

import { selectUpcomingAppointments } from '../../../domain/appointments';
import { buildUpdateChanges } from '../../../domain/changes';
import { buildUnlinkChanges } from '../../../domain/links';
import { useLocalStore } from '../../../services/hooks';
import { Notice } from '../../../shared/components/Notice';
import { buildSurgeonOption } from '../../records/recordOptions';
import { useOptionPicker } from '../../records/useOptionPicker';
import { useCloneProcedure } from '../useCloneProcedure';

/** Warns that a card belongs to several `surgeons`, and offers to split one of them off. */
export function SharedCardNotice({ procedure, surgeons }) {
  const store = useLocalStore();
  const pickOption = useOptionPicker();
  const cloneProcedure = useCloneProcedure();
  if (surgeons.length < 2) return null;

  /** The surgeon's upcoming cases move too, or they would open the other surgeons' card. */
  function buildMoveChanges(surgeonId, cloneId) {
    const caseChanges = selectUpcomingAppointments(
      store.getState().records.appointments,
      Date.now(),
    )
      .filter(
        (appointment) =>
          appointment.surgeonId === surgeonId && appointment.procedureId === procedure.id,
      )
      .flatMap((appointment) =>
        buildUpdateChanges('appointments', appointment, { procedureId: cloneId }),
      );
    return [...buildUnlinkChanges(surgeonId, procedure.id), ...caseChanges];
  }

  async function separateCard() {
    const option = await pickOption({
      title: 'Separate card for whom?',
      options: surgeons.map(buildSurgeonOption),
    });
    if (!option) return;
    await cloneProcedure(procedure.id, {
      title: procedure.title,
      surgeonIds: [option.id],
      buildExtraChanges: (cloneId) => buildMoveChanges(option.id, cloneId),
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
