import { useNavigation } from '@react-navigation/native';

import { buildCreateChanges } from '../../../domain/changes';
import { COLLECTIONS } from '../../../domain/collections';
import { buildUpdateChangesWithHistory } from '../../../domain/revisions';
import { createRecordId } from '../../../services/createRecordId';
import { useLocalStore } from '../../../services/hooks';
import { FormTextField } from '../../../shared/components/FormTextField';
import { useNow } from '../../../shared/hooks/useNow';
import { RecordFormScreen } from '../../records/components/RecordFormScreen';
import { RecordGuard } from '../../records/components/RecordGuard';
import { useRecordForm } from '../../records/useRecordForm';
import {
  appointmentFormSchema,
  convertToFormValues,
  convertToRecordValues,
  suggestStartAt,
} from '../appointmentForm';
import { CaseFields } from '../components/CaseFields';
import { ReminderField } from '../components/ReminderField';
import { TimeFields } from '../components/TimeFields';

/** Edits `appointment` or, without one, creates an appointment that starts out as `template`. */
function AppointmentForm({ appointment, template }) {
  const navigation = useNavigation();
  const store = useLocalStore();

  function createAppointment({ values }) {
    const appointmentId = createRecordId();
    store.commitChanges(
      buildCreateChanges('appointments', appointmentId, convertToRecordValues(values)),
    );
    navigation.replace('AppointmentDetail', { appointmentId });
  }

  function updateAppointment({ values, changedValues, loadedRecord }) {
    store.commitChanges(
      buildUpdateChangesWithHistory(
        'appointments',
        loadedRecord,
        convertToRecordValues(values, changedValues),
      ),
    );
    navigation.goBack();
  }

  const form = useRecordForm({
    formId: `appointments/${appointment?.id ?? `new-${template.id ?? 'blank'}`}`,
    record: appointment,
    schema: appointmentFormSchema,
    initialValues: convertToFormValues(appointment ?? template),
    onSave: appointment ? updateAppointment : createAppointment,
  });

  return (
    <RecordFormScreen title={appointment ? 'Edit appointment' : 'New appointment'} form={form}>
      <TimeFields form={form} appointmentId={appointment?.id} />
      <CaseFields form={form} />
      <FormTextField
        form={form}
        name="location"
        label="Location"
        placeholder="Hospital and room"
        autoCapitalize="words"
        nextField="notes"
      />
      <ReminderField form={form} />
      <FormTextField
        form={form}
        name="notes"
        label="Notes"
        placeholder="Leave out patient information"
        multiline
      />
    </RecordFormScreen>
  );
}

export function AppointmentEditScreen({ route }) {
  const { appointmentId, templateId, date } = route.params ?? {};
  const now = useNow();

  if (!appointmentId && !templateId) {
    return (
      <AppointmentForm
        template={{ ...COLLECTIONS.appointments.defaults, startAt: suggestStartAt(date, now) }}
      />
    );
  }
  return (
    <RecordGuard collection="appointments" recordId={appointmentId ?? templateId}>
      {(record) =>
        appointmentId ? (
          <AppointmentForm appointment={record} />
        ) : (
          <AppointmentForm template={record} />
        )
      }
    </RecordGuard>
  );
}
