import Copy from 'lucide-react-native/icons/copy';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { useCloneProcedure } from './useCloneProcedure';
import { useDeleteRecord } from '../records/useDeleteRecord';

/** Returns the Clone and Delete actions of `procedure`, for a row or a menu. */
export function useProcedureActions(procedure) {
  const cloneProcedure = useCloneProcedure();
  const deleteRecord = useDeleteRecord('procedures');

  function deleteProcedure() {
    return deleteRecord(procedure.id, {
      title: `Delete “${procedure.title}”?`,
      message:
        'The card and its photos are removed for every surgeon on it. Appointments and notes stay.',
    });
  }

  return [
    { label: 'Clone', icon: Copy, onPress: () => cloneProcedure(procedure.id) },
    { label: 'Delete', icon: Trash2, tone: 'danger', onPress: deleteProcedure },
  ];
}
