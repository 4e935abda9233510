import sortBy from 'lodash/sortBy';
import { useWatch } from 'react-hook-form';

import { RecordPickerField } from './RecordPickerField';
import { selectSortedProcedures, selectSortedSurgeons } from '../../../domain/selectors';
import { useCollection } from '../../../services/hooks';
import { OtherSurgeonNotice } from '../../records/components/OtherSurgeonNotice';
import { buildProcedureOption, buildSurgeonOption } from '../../records/recordOptions';
import { useQuickAdd } from '../../records/useQuickAdd';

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

  const { addSurgeon, addProcedure } = useQuickAdd();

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
        onAdd={addSurgeon}
        onChange={(selectedId) => form.setValue('surgeonId', selectedId)}
      />
      <RecordPickerField
        collection="procedures"
        options={sortedProcedures.map((procedure) => buildProcedureOption(procedure, surgeons))}
        selectedId={procedureId}
        onAdd={() => addProcedure(surgeonId ? [surgeonId] : [])}
        onChange={handleProcedureChange}
      />
      <OtherSurgeonNotice surgeonId={surgeonId} procedureId={procedureId} />
    </>
  );
}
