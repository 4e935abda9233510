import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { StyleSheet } from 'react-native';

import { copyText } from '../../../services/device/clipboard';
import { useLocalStore } from '../../../services/hooks';
import { Button } from '../../../shared/components/Button';
import { ListRow } from '../../../shared/components/ListRow';
import { WrappingRow } from '../../../shared/components/WrappingRow';
import { useDialog } from '../../../shared/dialogs/useDialog';
import { spacing } from '../../../shared/theme';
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

  return (
    <ListRow icon={CloudAlert} tone="danger" title={title} subtitle={summary}>
      <WrappingRow style={styles.actions}>
        {text !== '' && <Button variant="text" label="Copy text" onPress={copyMutationText} />}
        <Button variant="text" tone="danger" label="Discard" onPress={discardMutation} />
      </WrappingRow>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  actions: { marginLeft: -spacing.sm, marginBottom: -spacing.sm },
});
