import groupBy from 'lodash/groupBy';
import History from 'lucide-react-native/icons/history';

import { getFieldValue } from '../../../domain/changes';
import { formatDate } from '../../../services/dateFormat';
import { useCollection } from '../../../services/hooks';
import { GroupedList } from '../../../shared/components/GroupedList';
import { PlainScreen } from '../../../shared/layout/PlainScreen';
import { CollectionEmptyState } from '../../records/components/CollectionEmptyState';
import { RecordGuard } from '../../records/components/RecordGuard';
import { RevisionCard } from '../components/RevisionCard';
import { buildHistory } from '../revisionSelectors';

function RecordHistory({ record }) {
  const history = buildHistory(useCollection('revisions'), record);
  const revisionsByDate = groupBy(history, ({ createdAt }) => formatDate(createdAt));

  return (
    <PlainScreen title="History" hasCloseButton isFullHeight>
      {history.length === 0 ? (
        <CollectionEmptyState
          collection="revisions"
          icon={History}
          title="No earlier versions"
          message="When you change some text, what it said before is kept here for a year."
        />
      ) : (
        <GroupedList
          groups={Object.entries(revisionsByDate).map(([date, items]) => ({
            key: date,
            title: date,
            items,
          }))}
          renderItem={(revision) => (
            <RevisionCard
              revision={revision}
              isCurrentText={revision.text === getFieldValue(record, revision.field)}
            />
          )}
          hasSeparateCards
        />
      )}
    </PlainScreen>
  );
}

export function HistoryScreen({ route }) {
  const { collection, recordId } = route.params;
  return (
    <RecordGuard collection={collection} recordId={recordId}>
      {(record) => <RecordHistory record={record} />}
    </RecordGuard>
  );
}
