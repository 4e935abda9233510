import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import { copyText } from '../../../services/device/clipboard';
import { useLocalStore } from '../../../services/hooks';
import { ListRow } from '../../../shared/components/ListRow';
import { TextButtonRow } from '../../../shared/components/TextButtonRow';
import { useToast } from '../../../shared/toasts/ToastProvider';
import { describeMutation } from '../describeMutation';
import { useDiscardAction } from '../useDiscardAction';

export function MutationRow({ mutation, isRefused }) {
  const store = useLocalStore();
  const discardAction = useDiscardAction('change', () => store.removeMutations([mutation.id]));
  const showToast = useToast();
  const { title, summary, text } = describeMutation(mutation, store.getRecord);
  if (!isRefused) return <ListRow icon={CloudUpload} title={title} subtitle={summary} />;

  async function copyMutationText() {
    showToast({ message: (await copyText(text)) ? 'Text copied' : 'The text couldn’t be copied.' });
  }

  const copyAction = { label: 'Copy text', onPress: copyMutationText };

  return (
    <ListRow icon={CloudAlert} tone="danger" title={title} subtitle={summary}>
      <TextButtonRow actions={text === '' ? [discardAction] : [copyAction, discardAction]} />
    </ListRow>
  );
}
