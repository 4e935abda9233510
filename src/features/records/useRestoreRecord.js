import { buildRestoreChanges } from '../../domain/deletion';
import { MAX_PHOTO_COUNT } from '../../domain/limits';
import { selectProcedurePhotos } from '../../domain/photos';
import { useLocalStore } from '../../services/hooks';
import { useDialog } from '../../shared/dialogs/useDialog';

/** Returns `restoreRecord(recordId)`, which returns false if a photo's card has no free slot. */
export function useRestoreRecord(collection) {
  const store = useLocalStore();
  const dialog = useDialog();

  function isCardFull(procedureId) {
    const { photos } = store.getState().records;
    return selectProcedurePhotos(photos, procedureId).length >= MAX_PHOTO_COUNT;
  }

  return function restoreRecord(recordId) {
    const record = store.getRecord(collection, recordId);
    if (collection === 'photos' && isCardFull(record.procedureId)) {
      dialog.showMessage({
        title: 'Its card is full',
        message: `A card holds ${MAX_PHOTO_COUNT} photos. Delete one, then restore this one.`,
      });
      return false;
    }
    store.commitChanges(buildRestoreChanges(collection, record));
    return true;
  };
}
