import { useNavigation } from '@react-navigation/native';
import uniq from 'lodash/uniq';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import { useShallow } from 'zustand/react/shallow';

import { COLLECTIONS } from '../../../domain/collections';
import { useLocalState } from '../../../services/hooks';
import { Notice } from '../../../shared/components/Notice';
import { selectOpenConflicts } from '../revisionSelectors';

/** Says that two devices changed the same field of a record, until the user has chosen. */
export function ConflictNotice({ collection, recordId }) {
  const navigation = useNavigation();
  const conflicts = useLocalState(
    useShallow((state) => selectOpenConflicts(state.records.revisions, recordId)),
  );
  if (conflicts.length === 0) return null;

  const labels = uniq(
    conflicts.map(({ field }) => COLLECTIONS[collection].textFields[field].label),
  );
  return (
    <Notice
      tone="warning"
      icon={GitCompareArrows}
      title={`Changed on two devices: ${labels.join(', ')}.`}
      message="Both versions were kept."
      actions={[
        {
          label: 'Compare them',
          onPress: () => navigation.navigate('Conflicts', { collection, recordId }),
        },
      ]}
    />
  );
}
