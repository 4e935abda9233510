import { useNavigation } from '@react-navigation/native';
import FilePen from 'lucide-react-native/icons/file-pen';

import { useLocalState } from '../../../services/hooks';
import { ListRow } from '../../../shared/components/ListRow';
import { describeDraft } from '../describeDraft';

export function DraftRow({ draftName }) {
  const navigation = useNavigation();
  const records = useLocalState((state) => state.records);
  const { title, subtitle, routeName, params } = describeDraft(draftName, records);
  return (
    <ListRow
      icon={FilePen}
      tone="warning"
      title={title}
      subtitle={subtitle}
      onPress={() => navigation.navigate(routeName, params)}
    />
  );
}
