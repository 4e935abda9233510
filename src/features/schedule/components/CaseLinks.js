import { formatLinkName } from '../../../domain/appointments';
import { formatRecordTitle } from '../../../domain/recordTitle';
import { ListRow } from '../../../shared/components/ListRow';
import { RowGroup } from '../../../shared/components/RowGroup';
import { RECORD_TYPES } from '../../records/recordTypes';
import { useOpenRecord } from '../../records/useOpenRecord';

function LinkRow({ collection, record, subtitle }) {
  const openRecord = useOpenRecord();
  const props = {
    icon: RECORD_TYPES[collection].icon,
    title: formatLinkName(record, formatRecordTitle(collection, record)),
  };
  if (record.deleted) return <ListRow {...props} tone="neutral" />;
  return (
    <ListRow {...props} subtitle={subtitle} onPress={() => openRecord(collection, record.id)} />
  );
}

export function CaseLinks({ surgeon, procedure }) {
  if (!surgeon && !procedure) return null;
  return (
    <RowGroup>
      {procedure && <LinkRow collection="procedures" record={procedure} subtitle="Open the card" />}
      {surgeon && (
        <LinkRow
          collection="surgeons"
          record={surgeon}
          subtitle={surgeon.gloveSize && `Gloves ${surgeon.gloveSize}`}
        />
      )}
    </RowGroup>
  );
}
