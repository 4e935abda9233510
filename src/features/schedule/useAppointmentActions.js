import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { useDeleteRecord } from '../records/useDeleteRecord';

/** Returns the Duplicate and Delete actions of `appointment`, for a row or a menu. */
export function useAppointmentActions(appointment) {
  const navigation = useNavigation();
  const deleteRecord = useDeleteRecord('appointments');

  function deleteAppointment() {
    return deleteRecord(appointment.id, {
      title: 'Delete this appointment?',
      message: 'Its reminder and calendar event are removed too. The card and notes stay.',
    });
  }

  return [
    {
      label: 'Duplicate',
      icon: Copy,
      onPress: () => navigation.navigate('AppointmentEdit', { templateId: appointment.id }),
    },
    { label: 'Delete', icon: Trash2, tone: 'danger', onPress: deleteAppointment },
  ];
}
