import { buildCloneProcedureChanges } from '../../domain/cloning';
import { createRecordId } from '../../services/createRecordId';
import { useLocalStore } from '../../services/hooks';
import { useToast } from '../../shared/toasts/ToastProvider';
import { useOpenRecord } from '../records/useOpenRecord';

/**
 * Returns `cloneProcedure(procedureId, { title, surgeonIds, extraChanges })`, which copies a card
 * and opens the copy. `extraChanges` commit in the same mutation.
 */
export function useCloneProcedure() {
  const store = useLocalStore();
  const openRecord = useOpenRecord();
  const showToast = useToast();

  return async function cloneProcedure(procedureId, { extraChanges = [], ...options } = {}) {
    const cloneId = createRecordId();
    const procedure = store.getRecord('procedures', procedureId);
    store.commitChanges([
      ...buildCloneProcedureChanges(procedure, cloneId, options),
      ...extraChanges,
    ]);
    openRecord('procedures', cloneId);
    showToast({ message: 'This is the copy. The original stays as it was.' });
  };
}
