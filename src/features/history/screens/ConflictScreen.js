import CircleCheck from 'lucide-react-native/icons/circle-check';

import { useCollection } from '../../../services/hooks';
import { PlainScreen } from '../../../shared/layout/PlainScreen';
import { ScreenScrollView } from '../../../shared/layout/ScreenScrollView';
import { CollectionEmptyState } from '../../records/components/CollectionEmptyState';
import { RecordGuard } from '../../records/components/RecordGuard';
import { ConflictChoice } from '../components/ConflictChoice';
import { selectOpenConflicts } from '../revisionSelectors';

export function ConflictScreen({ route, navigation }) {
  const { collection, recordId } = route.params;
  const conflicts = selectOpenConflicts(useCollection('revisions'), recordId);

  function handleResolved() {
    if (conflicts.length === 1) navigation.goBack();
  }

  return (
    <RecordGuard collection={collection} recordId={recordId}>
      {(record) => (
        <PlainScreen title="Two versions" hasCloseButton>
          {conflicts.length === 0 ? (
            <CollectionEmptyState
              collection="revisions"
              icon={CircleCheck}
              tone="success"
              title="Nothing to compare"
              message="Earlier versions are in History."
            />
          ) : (
            <ScreenScrollView>
              {conflicts.map((revision) => (
                <ConflictChoice
                  key={revision.id}
                  revision={revision}
                  record={record}
                  onResolved={handleResolved}
                />
              ))}
            </ScreenScrollView>
          )}
        </PlainScreen>
      )}
    </RecordGuard>
  );
}
