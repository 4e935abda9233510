import { buildLinkChanges, buildUnlinkChanges } from '../../domain/links';
import { formatShortSurgeonName } from '../../domain/surgeonName';
import { useLocalStore } from '../../services/hooks';
import { useToast } from '../../shared/toasts/ToastProvider';

/** Returns `removeLink(surgeonId, procedureId)`, which unlinks the two and offers Undo. */
export function useUnlink() {
  const store = useLocalStore();
  const showToast = useToast();

  return function removeLink(surgeonId, procedureId) {
    store.commitChanges(buildUnlinkChanges(surgeonId, procedureId));
    showToast({
      message: `Unlinked from ${formatShortSurgeonName(store.getRecord('surgeons', surgeonId))}`,
      action: {
        label: 'Undo',
        onPress: () => store.commitChanges(buildLinkChanges(surgeonId, procedureId)),
      },
    });
  };
}
