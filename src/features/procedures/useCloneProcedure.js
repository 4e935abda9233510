import { buildCloneProcedureChanges } from '../../domain/cloning';
import { createRecordId } from '../../services/createRecordId';
import { useSession } from '../../services/hooks';
import { useToast } from '../../shared/toasts/ToastProvider';
import { clonePhotos } from '../photos/clonePhotos';
import { useOpenRecord } from '../records/useOpenRecord';
import { useTask } from '../records/useTask';

/**
 * Returns `cloneProcedure(procedureId, { title, surgeonIds, buildExtraChanges })`, which copies a card with its photos
 * and opens the copy. `buildExtraChanges(cloneId)` commits in the same mutation.
 */
export function useCloneProcedure() {
  const session = useSession();
  const { store } = session;
  const { runTask } = useTask('Couldn’t copy the card');
  const openRecord = useOpenRecord();
  const showToast = useToast();

  async function cloneProcedure(procedureId, { buildExtraChanges = () => [], ...options } = {}) {
    const cloneId = createRecordId();
    const photoChanges = await clonePhotos(session, procedureId, cloneId);
    const procedure = store.getRecord('procedures', procedureId);
    store.commitChanges([
      ...buildCloneProcedureChanges(procedure, cloneId, options),
      ...photoChanges,
      ...buildExtraChanges(cloneId),
    ]);
    openRecord('procedures', cloneId);
    showToast({ message: 'This is the copy. The original stays as it was.' });
  }

  return (procedureId, options) => runTask(() => cloneProcedure(procedureId, options));
}
