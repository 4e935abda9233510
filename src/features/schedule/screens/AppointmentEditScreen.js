import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { buildCreateChanges } from '../../../domain/changes';
import { buildUpdateChangesWithHistory } from '../../../domain/revisions';
import { createRecordId } from '../../../services/createRecordId';
import { useLocalStore } from '../../../services/hooks';
import { FormTextField } from '../../../shared/components/FormTextField';
import { RecordFormScreen } from '../../records/components/RecordFormScreen';
import { RecordGuard } from '../../records/components/RecordGuard';
import { useRecordForm } from '../../records/useRecordForm';
import {
  appointmentFormSchema,
  convertToFormValues,
  convertToRecordValues,
} from '../appointmentForm';
import { CaseFields } from '../components/CaseFields';
import { ReminderField } from '../components/ReminderField';
import { TimeFields } from '../components/TimeFields';
import { suggestAppointment } from '../suggestAppointment';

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

function NewAppointmentForm({ date }) {
  const store = useLocalStore();
  const [template] = useState(() =>
    suggestAppointment(store.getState().records.appointments, date, Date.now()),
  );
  return <AppointmentForm template={template} />;
}

export function AppointmentEditScreen({ route }) {
  const { appointmentId, templateId, date } = route.params ?? {};

  if (!appointmentId && !templateId) {
    return <NewAppointmentForm date={date} />;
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
