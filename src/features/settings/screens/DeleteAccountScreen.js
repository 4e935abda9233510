import Download from 'lucide-react-native/icons/download';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { useServices, useSession } from '../../../services/hooks';
import { EmptyState } from '../../../shared/components/EmptyState';
import { useDialog } from '../../../shared/dialogs/useDialog';
import { PlainScreen } from '../../../shared/layout/PlainScreen';
import { useTask } from '../../records/useTask';

export function DeleteAccountScreen({ navigation }) {
  const { callFunction, sessionManager } = useServices();
  const { account } = useSession();
  const dialog = useDialog();
  const { isRunning, runTask } = useTask('Couldn’t delete your account');

  async function deleteAccount() {
    await callFunction('deleteAccount');
    await sessionManager.removeDeletedAccount(account.uid);
  }

  async function confirmDeletion() {
    const isConfirmed = await dialog.confirmAction({
      title: `Delete ${account.email}?`,
      message: 'Everything in this account is erased for good. Nobody can bring it back.',
      confirmLabel: 'Delete everything',
      tone: 'danger',
    });
    if (isConfirmed) await runTask(deleteAccount);
  }

  return (
    <PlainScreen title="Delete account">
      <EmptyState
        icon={Trash2}
        tone="danger"
        title="This can’t be undone"
        message="Your surgeons, cards, photos, schedule, journal, history, shared links, passkeys and organization seat are erased from our servers and this device."
        actions={[
          {
            label: 'Export my data first',
            icon: Download,
            onPress: () => navigation.navigate('Export'),
          },
          {
            label: 'Delete my account',
            tone: 'danger',
            isLoading: isRunning,
            onPress: confirmDeletion,
          },
        ]}
      />
    </PlainScreen>
  );
}
