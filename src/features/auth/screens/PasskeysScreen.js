import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { joinDetails } from '../../../domain/text';
import { formatDate } from '../../../services/dateFormat';
import { arePasskeysSupported } from '../../../services/device/passkeys';
import { useServices } from '../../../services/hooks';
import { useCachedFunction } from '../../../services/useCachedFunction';
import { EmptyState } from '../../../shared/components/EmptyState';
import { IconButton } from '../../../shared/components/IconButton';
import { ListRow } from '../../../shared/components/ListRow';
import { Notice } from '../../../shared/components/Notice';
import { RowGroup } from '../../../shared/components/RowGroup';
import { useDialog } from '../../../shared/dialogs/useDialog';
import { PlainScreen } from '../../../shared/layout/PlainScreen';
import { ScreenScrollView } from '../../../shared/layout/ScreenScrollView';
import { UnloadedState } from '../../records/components/UnloadedState';
import { useTask } from '../../records/useTask';
import { useAddPasskey } from '../useAddPasskey';

function PasskeyRow({ passkey: { credentialId, name, createdAt, lastUsedAt }, onRemoved }) {
  const { callFunction } = useServices();
  const dialog = useDialog();
  const { isRunning, runTask } = useTask('Couldn’t remove the passkey');

  async function removePasskey() {
    const isConfirmed = await dialog.confirmAction({
      title: 'Remove this passkey?',
      message: 'It stops working at once. You can still sign in with an e-mailed code.',
      confirmLabel: 'Remove passkey',
      tone: 'danger',
    });
    if (isConfirmed) await callFunction('removePasskey', { credentialId }).then(onRemoved);
  }

  return (
    <ListRow
      icon={KeyRound}
      title={name}
      subtitle={joinDetails(
        `Added ${formatDate(createdAt)}`,
        lastUsedAt && `last used ${formatDate(lastUsedAt)}`,
      )}
      trailing={
        <IconButton
          isPlain
          icon={Trash2}
          label={`Remove ${name}`}
          isDisabled={isRunning}
          onPress={() => runTask(removePasskey)}
        />
      }
    />
  );
}

export function PasskeysScreen() {
  const { reply, hasFailed, refreshReply } = useCachedFunction('listPasskeys');
  const { isAdding, addPasskey } = useAddPasskey();
  const addAction = {
    label: 'Add a passkey',
    icon: Plus,
    isLoading: isAdding,
    onPress: () => addPasskey().then(refreshReply),
  };
  const isSupported = arePasskeysSupported();
  const explanation = isSupported
    ? 'A passkey signs you in with your face, fingerprint or screen lock.'
    : 'Passkeys aren’t available here. Use an e-mailed code on this device.';

  return (
    <PlainScreen title="Passkeys" footerActions={isSupported ? [addAction] : []}>
      {!reply && <UnloadedState hasFailed={hasFailed} onRetry={refreshReply} />}
      {reply?.passkeys.length === 0 && (
        <EmptyState icon={KeyRound} title="No passkeys yet" message={explanation} />
      )}
      {reply?.passkeys.length > 0 && (
        <ScreenScrollView>
          <RowGroup>
            {reply.passkeys.map((passkey) => (
              <PasskeyRow key={passkey.credentialId} passkey={passkey} onRemoved={refreshReply} />
            ))}
          </RowGroup>
          <Notice message={explanation} />
        </ScreenScrollView>
      )}
    </PlainScreen>
  );
}
