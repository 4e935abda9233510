import Trash2 from 'lucide-react-native/icons/trash-2';

import { useDeleteRecord } from '../records/useDeleteRecord';

export function useDeleteNoteAction(noteId) {
  const deleteRecord = useDeleteRecord('journalNotes');
  const confirmation = {
    title: 'Delete this note?',
    message: 'You can restore it from Settings for 30 days.',
  };
  return {
    label: 'Delete',
    icon: Trash2,
    tone: 'danger',
    onPress: () => deleteRecord(noteId, confirmation),
  };
}
