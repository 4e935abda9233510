import { useNavigation } from '@react-navigation/native';

import { buildRelinkChanges } from '../../../domain/links';
import { buildResultResetChanges } from '../../../domain/payability';
import { buildCreateProcedureChanges } from '../../../domain/procedures';
import { buildUpdateChangesWithHistory } from '../../../domain/revisions';
import { procedureSchema } from '../../../domain/schemas';
import { createRecordId } from '../../../services/createRecordId';
import { useLocalStore } from '../../../services/hooks';
import { FormTextField } from '../../../shared/components/FormTextField';
import { usePayabilityCheck } from '../../payability/usePayabilityCheck';
import { RecordFormScreen } from '../../records/components/RecordFormScreen';
import { RecordGuard } from '../../records/components/RecordGuard';
import { useRecordForm } from '../../records/useRecordForm';
import { SurgeonsField } from '../components/SurgeonsField';

function ProcedureForm({ procedure, surgeonId }) {
  const navigation = useNavigation();
  const store = useLocalStore();
  const checkPayability = usePayabilityCheck();

  function createProcedure({ values }) {
    const procedureId = createRecordId();
    store.commitChanges(buildCreateProcedureChanges(procedureId, values));
    checkPayability(procedureId);
    navigation.replace('ProcedureCard', { procedureId });
  }

  function updateProcedure({ changedValues, loadedRecord }) {
    const { surgeonIds = loadedRecord.surgeonIds, ...values } = changedValues;
    const { code = procedure.code } = values;
    store.commitChanges([
      ...buildUpdateChangesWithHistory('procedures', loadedRecord, values),
      ...buildResultResetChanges(procedure, code),
      ...buildRelinkChanges(procedure.id, loadedRecord.surgeonIds, surgeonIds),
    ]);
    if (code !== procedure.code) checkPayability(procedure.id);
    navigation.goBack();
  }

  const form = useRecordForm({
    formId: `procedures/${procedure?.id ?? `new-${surgeonId ?? 'unlinked'}`}`,
    record: procedure,
    schema: procedureSchema,
    initialValues: procedure
      ? { title: procedure.title, code: procedure.code ?? '', surgeonIds: procedure.surgeonIds }
      : { title: '', code: '', surgeonIds: surgeonId ? [surgeonId] : [] },
    onSave: procedure ? updateProcedure : createProcedure,
  });

  return (
    <RecordFormScreen title={procedure ? 'Edit procedure' : 'New procedure'} form={form}>
      <FormTextField
        form={form}
        name="title"
        label="Title (required)"
        autoFocus={!procedure}
        nextField="code"
      />
      <FormTextField
        form={form}
        name="code"
        label="Procedure code"
        placeholder="CPT or HCPCS, if you know it"
        autoCapitalize="characters"
      />
      <SurgeonsField form={form} />
    </RecordFormScreen>
  );
}

export function ProcedureEditScreen({ route }) {
  const { procedureId, surgeonId } = route.params ?? {};
  if (!procedureId) return <ProcedureForm surgeonId={surgeonId} />;
  return (
    <RecordGuard collection="procedures" recordId={procedureId}>
      {(procedure) => <ProcedureForm procedure={procedure} />}
    </RecordGuard>
  );
}
