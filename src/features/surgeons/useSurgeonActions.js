import Copy from 'lucide-react-native/icons/copy';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { buildCloneSurgeonChanges } from '../../domain/cloning';
import { formatSurgeonName } from '../../domain/surgeonName';
import { createRecordId } from '../../services/createRecordId';
import { useLocalStore } from '../../services/hooks';
import { useToast } from '../../shared/toasts/ToastProvider';
import { useDeleteRecord } from '../records/useDeleteRecord';
import { useOpenRecord } from '../records/useOpenRecord';

/** Returns the Clone and Delete actions of `surgeon`, for a row or a menu. */
export function useSurgeonActions(surgeon) {
  const store = useLocalStore();
  const showToast = useToast();
  const openRecord = useOpenRecord();
  const deleteRecord = useDeleteRecord('surgeons');

  function cloneSurgeon() {
    const cloneId = createRecordId();
    store.commitChanges(buildCloneSurgeonChanges(surgeon, cloneId));
    openRecord('surgeons', cloneId);
    showToast({ message: 'Surgeon cloned, without their procedures' });
  }

  function deleteSurgeon() {
    return deleteRecord(surgeon.id, {
      title: `Delete ${formatSurgeonName(surgeon)}?`,
      message: 'Their procedure cards, appointments and notes stay.',
    });
  }

  return [
    { label: 'Clone', icon: Copy, onPress: cloneSurgeon },
    { label: 'Delete', icon: Trash2, tone: 'danger', onPress: deleteSurgeon },
  ];
}
