import { useNavigation } from '@react-navigation/native';
import FilePen from 'lucide-react-native/icons/file-pen';

import { useLocalState, useLocalStore } from '../../../services/hooks';
import { DRAFT_PREFIX } from '../../../services/store/storageLayout';
import { ListRow } from '../../../shared/components/ListRow';
import { TextButtonRow } from '../../../shared/components/TextButtonRow';
import { describeDraft } from '../describeDraft';
import { useDiscardAction } from '../useDiscardAction';

export function DraftRow({ draftName }) {
  const navigation = useNavigation();
  const store = useLocalStore();
  const records = useLocalState((state) => state.records);
  const { title, subtitle, routeName, params } = describeDraft(draftName, records);
  const openAction = { label: 'Open', onPress: () => navigation.navigate(routeName, params) };
  const discardAction = useDiscardAction('draft', () =>
    store.setDeviceValue(DRAFT_PREFIX + draftName, null),
  );
  return (
    <ListRow icon={FilePen} tone="warning" title={title} subtitle={subtitle}>
      <TextButtonRow actions={[openAction, discardAction]} />
    </ListRow>
  );
}
