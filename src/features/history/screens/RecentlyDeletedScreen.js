import ArchiveRestore from 'lucide-react-native/icons/archive-restore';

import { formatRecordTitle } from '../../../domain/recordTitle';
import { formatDate } from '../../../services/dateFormat';
import { useCollection, useLocalState } from '../../../services/hooks';
import { Button } from '../../../shared/components/Button';
import { GroupedList } from '../../../shared/components/GroupedList';
import { ListRow } from '../../../shared/components/ListRow';
import { Notice } from '../../../shared/components/Notice';
import { useNow } from '../../../shared/hooks/useNow';
import { PlainScreen } from '../../../shared/layout/PlainScreen';
import { useToast } from '../../../shared/toasts/ToastProvider';
import { CollectionEmptyState } from '../../records/components/CollectionEmptyState';
import { RECORD_TYPES } from '../../records/recordTypes';
import { useRestoreRecord } from '../../records/useRestoreRecord';
import { describeRestore, selectRecentlyDeleted } from '../recentlyDeleted';

const RETENTION_MESSAGE =
  'What you delete can be restored for 30 days. Photos are erased after 22 hours.';

function DeletedRecordRow({ collection, record }) {
  const restoreRecord = useRestoreRecord(collection);
  const showToast = useToast();
  const restoreDescription = describeRestore(record, useCollection('photos'));
  const title = formatRecordTitle(collection, record);

  function handleRestore() {
    if (restoreRecord(record.id)) showToast({ message: `Restored ${title}` });
  }

  return (
    <ListRow
      icon={RECORD_TYPES[collection].icon}
      title={title}
      subtitle={`Deleted ${formatDate(record.deletedAt)}. ${restoreDescription}`}
      trailing={
        <Button
          variant="text"
          label="Restore"
          aria-label={`Restore ${title}`}
          onPress={handleRestore}
        />
      }
    />
  );
}

export function RecentlyDeletedScreen() {
  const records = useLocalState((state) => state.records);
  const now = useNow();
  const groups = Object.entries(RECORD_TYPES)
    .map(([collection, { label }]) => ({
      key: collection,
      title: `${label}s`,
      items: selectRecentlyDeleted(records[collection], now),
    }))
    .filter(({ items }) => items.length > 0);

  return (
    <PlainScreen title="Recently deleted">
      {groups.length === 0 ? (
        <CollectionEmptyState
          collection="journalNotes"
          icon={ArchiveRestore}
          title="Nothing deleted lately"
          message={RETENTION_MESSAGE}
        />
      ) : (
        <GroupedList
          groups={groups}
          renderItem={(record, collection) => (
            <DeletedRecordRow collection={collection} record={record} />
          )}
          ListFooterComponent={<Notice message={RETENTION_MESSAGE} />}
        />
      )}
    </PlainScreen>
  );
}
