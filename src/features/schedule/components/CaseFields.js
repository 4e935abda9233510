import sortBy from 'lodash/sortBy';
import { useWatch } from 'react-hook-form';

import { RecordPickerField } from './RecordPickerField';
import { selectSortedProcedures, selectSortedSurgeons } from '../../../domain/selectors';
import { useCollection } from '../../../services/hooks';
import { Notice } from '../../../shared/components/Notice';
import { usePickSurgeon } from '../../procedures/usePickSurgeon';
import { OtherSurgeonNotice } from '../../records/components/OtherSurgeonNotice';
import { buildProcedureOption, buildSurgeonOption } from '../../records/recordOptions';

/** The surgeon and procedure of an appointment. The chosen surgeon's procedures come first. */
export function CaseFields({ form }) {
  const [surgeonId, procedureId] = useWatch({
    control: form.control,
    name: ['surgeonId', 'procedureId'],
  });
  const surgeons = useCollection('surgeons');
  const procedures = useCollection('procedures');
  const sortedProcedures = sortBy(
    selectSortedProcedures(procedures),
    ({ surgeonIds }) => !surgeonIds.includes(surgeonId),
  );

  const pickSurgeon = usePickSurgeon();

  async function addSurgeon() {
    form.setValue('surgeonId', (await pickSurgeon([])) ?? null);
  }

  function handleProcedureChange(selectedId) {
    form.setValue('procedureId', selectedId);
    const surgeonIds = procedures.get(selectedId)?.surgeonIds ?? [];
    if (surgeonId === null && surgeonIds.length === 1) form.setValue('surgeonId', surgeonIds[0]);
  }

  return (
    <>
      <RecordPickerField
        collection="surgeons"
        options={selectSortedSurgeons(surgeons).map(buildSurgeonOption)}
        selectedId={surgeonId}
        onChange={(selectedId) => form.setValue('surgeonId', selectedId)}
      />
      <RecordPickerField
        collection="procedures"
        options={sortedProcedures.map((procedure) => buildProcedureOption(procedure, surgeons))}
        selectedId={procedureId}
        onChange={handleProcedureChange}
      />
      <OtherSurgeonNotice surgeonId={surgeonId} procedureId={procedureId} />
      {surgeons.size === 0 && (
        <Notice
          message="You have no surgeons yet. Cards can be chosen here once you’ve written one."
          actions={[{ label: 'Add a surgeon', onPress: addSurgeon }]}
        />
      )}
    </>
  );
}
