import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import { copyText } from '../../../services/device/clipboard';
import { useLocalStore } from '../../../services/hooks';
import { ListRow } from '../../../shared/components/ListRow';
import { TextButtonRow } from '../../../shared/components/TextButtonRow';
import { useDialog } from '../../../shared/dialogs/useDialog';
import { useToast } from '../../../shared/toasts/ToastProvider';
import { describeMutation } from '../describeMutation';

export function MutationRow({ mutation, isRefused }) {
  const store = useLocalStore();
  const dialog = useDialog();
  const showToast = useToast();
  const { title, summary, text } = describeMutation(mutation, store.getRecord);
  if (!isRefused) return <ListRow icon={CloudUpload} title={title} subtitle={summary} />;

  async function copyMutationText() {
    showToast({ message: (await copyText(text)) ? 'Text copied' : 'The text couldn’t be copied.' });
  }

  async function discardMutation() {
    const isConfirmed = await dialog.confirmAction({
      title: 'Discard this change?',
      message: 'It exists only on this device, so it will be gone for good.',
      confirmLabel: 'Discard change',
      tone: 'danger',
    });
    if (isConfirmed) store.removeMutations([mutation.id]);
  }

  const copyAction = { label: 'Copy text', onPress: copyMutationText };
  const discardAction = { label: 'Discard', tone: 'danger', onPress: discardMutation };
  return (
    <ListRow icon={CloudAlert} tone="danger" title={title} subtitle={summary}>
      <TextButtonRow actions={text === '' ? [discardAction] : [copyAction, discardAction]} />
    </ListRow>
  );
}
