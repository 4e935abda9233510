import { countUnsentPhotos } from '../../domain/photos';
import { formatCount } from '../../domain/text';
import { useServices, useSession } from '../../services/hooks';
import { selectDraftCount } from '../../services/store/stateSelectors';
import { useDialog } from '../../shared/dialogs/useDialog';

function describeUnsyncedData(countsByNoun) {
  return Object.entries(countsByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun))
    .join(' and ');
}

/** Returns a function that confirms the sign-out, naming what exists only on this device. */
export function useSignOut() {
  const { sessionManager } = useServices();
  const { account, store, photoLibrary } = useSession();
  const dialog = useDialog();

  return async function confirmSignOut() {
    const state = store.getState();
    const unsyncedData = describeUnsyncedData({
      change: state.mutations.length,
      'unsaved draft': selectDraftCount(state),
      photo: countUnsentPhotos(state.records.photos, photoLibrary.state.getState().localIds),
    });
    const isConfirmed = await dialog.confirmAction({
      title: 'Sign out?',
      message: unsyncedData
        ? `Only this device has ${unsyncedData}. We’ll keep that here until you sign in again as ${account.email}.`
        : 'Your cards are removed from this device. They’ll be back when you sign in again.',
      confirmLabel: 'Yes, sign out',
    });
    if (isConfirmed) await sessionManager.signOut(account.uid);
  };
}
