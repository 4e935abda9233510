import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { Fragment } from 'react';

import { formatRecordTitle } from '../../../domain/recordTitle';
import { useIsCollectionComplete, useRecord } from '../../../services/hooks';
import { EmptyState } from '../../../shared/components/EmptyState';
import { PlainScreen } from '../../../shared/layout/PlainScreen';
import { RECORD_TYPES } from '../recordTypes';
import { useRestoreRecord } from '../useRestoreRecord';
import { FirstSyncState } from './FirstSyncState';

function UnavailableRecord({ collection, record }) {
  const restoreRecord = useRestoreRecord(collection);
  const isComplete = useIsCollectionComplete(collection);
  const { noun } = RECORD_TYPES[collection];

  if (record) {
    return (
      <EmptyState
        icon={Trash2}
        title={`This ${noun} was deleted`}
        message={`“${formatRecordTitle(collection, record)}” was deleted here or on another device.`}
        actions={
          record.purgedAt
            ? []
            : [{ label: 'Restore', icon: RotateCcw, onPress: () => restoreRecord(record.id) }]
        }
      />
    );
  }
  if (!isComplete) return <FirstSyncState collection={collection} />;
  return (
    <EmptyState
      icon={FileQuestionMark}
      title={`We can’t find this ${noun}`}
      message="The link may be wrong, or belong to another account."
    />
  );
}

export function UnavailableRecordScreen({ collection, record }) {
  return (
    <PlainScreen title={RECORD_TYPES[collection].label}>
      <UnavailableRecord collection={collection} record={record} />
    </PlainScreen>
  );
}

/** Renders the screen `children(record)`, or one that says why the record is unavailable. */
export function RecordGuard({ collection, recordId, children }) {
  const record = useRecord(collection, recordId);
  if (record && !record.deleted) return <Fragment key={recordId}>{children(record)}</Fragment>;
  return <UnavailableRecordScreen collection={collection} record={record} />;
}
