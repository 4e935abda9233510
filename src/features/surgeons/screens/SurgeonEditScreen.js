import { useNavigation } from '@react-navigation/native';
import pick from 'lodash/pick';

import { buildCreateChanges } from '../../../domain/changes';
import { COLLECTIONS } from '../../../domain/collections';
import { buildUpdateChangesWithHistory } from '../../../domain/revisions';
import { surgeonSchema } from '../../../domain/schemas';
import { createRecordId } from '../../../services/createRecordId';
import { useLocalStore } from '../../../services/hooks';
import { RecordFormScreen } from '../../records/components/RecordFormScreen';
import { RecordGuard } from '../../records/components/RecordGuard';
import { useRecordForm } from '../../records/useRecordForm';
import { SurgeonFields } from '../components/SurgeonFields';

function SurgeonForm({ surgeon }) {
  const navigation = useNavigation();
  const store = useLocalStore();

  function createSurgeon({ values }) {
    const surgeonId = createRecordId();
    store.commitChanges(buildCreateChanges('surgeons', surgeonId, values));
    navigation.replace('SurgeonDetail', { surgeonId });
  }

  function updateSurgeon({ changedValues, loadedRecord }) {
    store.commitChanges(buildUpdateChangesWithHistory('surgeons', loadedRecord, changedValues));
    navigation.goBack();
  }

  const form = useRecordForm({
    formId: `surgeons/${surgeon?.id ?? 'new'}`,
    record: surgeon,
    schema: surgeonSchema,
    initialValues: pick(surgeon ?? COLLECTIONS.surgeons.defaults, Object.keys(surgeonSchema.shape)),
    onSave: surgeon ? updateSurgeon : createSurgeon,
  });

  return (
    <RecordFormScreen title={surgeon ? 'Edit surgeon' : 'New surgeon'} form={form}>
      <SurgeonFields form={form} autoFocus={!surgeon} />
    </RecordFormScreen>
  );
}

export function SurgeonEditScreen({ route }) {
  const surgeonId = route.params?.surgeonId;
  if (!surgeonId) return <SurgeonForm />;
  return (
    <RecordGuard collection="surgeons" recordId={surgeonId}>
      {(surgeon) => <SurgeonForm surgeon={surgeon} />}
    </RecordGuard>
  );
}
