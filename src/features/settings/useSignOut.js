import { formatCount } from '../../domain/text';
import { useServices, useSession } from '../../services/hooks';
import { useDialog } from '../../shared/dialogs/useDialog';
import { useUnsyncedItems } from '../sync-status/useUnsyncedItems';

const DATA_LOSS_CONFIRMATION = {
  message:
    'This device couldn’t save your latest changes, so signing out loses any that haven’t synced. Free up some storage or get online first.',
  confirmLabel: 'Sign out anyway',
  tone: 'danger',
};

function describeUnsyncedData({ failedItems, pendingItems, draftItems }) {
  const counts = [
    [failedItems.length + pendingItems.length, 'change'],
    [draftItems.length, 'unsaved draft'],
  ];
  return counts
    .filter(([count]) => count > 0)
    .map(([count, noun]) => formatCount(count, noun))
    .join(' and ');
}

/** Returns a function that confirms the sign-out, naming what exists only on this device. */
export function useSignOut() {
  const { sessionManager } = useServices();
  const { account, store } = useSession();
  const dialog = useDialog();
  const unsyncedData = describeUnsyncedData(useUnsyncedItems());

  return async function confirmSignOut() {
    const losesData = unsyncedData !== '' && !(await store.flushWrites());
    const isConfirmed = await dialog.confirmAction({
      title: 'Sign out?',
      message: unsyncedData
        ? `Only this device has ${unsyncedData}. We’ll keep that here until you sign in again as ${account.email}.`
        : 'Your cards are removed from this device. They’ll be back when you sign in again.',
      confirmLabel: 'Yes, sign out',
      ...(losesData && DATA_LOSS_CONFIRMATION),
    });
    if (isConfirmed) await sessionManager.signOut(account.uid);
  };
}
