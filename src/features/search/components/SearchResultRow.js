import { memo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { describeAppointment } from '../../../domain/appointments';
import { formatRecordTitle } from '../../../domain/recordTitle';
import { SECTIONS } from '../../../domain/sections';
import { getSurgeonInitials } from '../../../domain/surgeonName';
import { joinDetails } from '../../../domain/text';
import { formatDate } from '../../../services/dateFormat';
import { useLocalState } from '../../../services/hooks';
import { AppText } from '../../../shared/components/AppText';
import { Avatar } from '../../../shared/components/Avatar';
import { IconTile } from '../../../shared/components/IconTile';
import { ListRow } from '../../../shared/components/ListRow';
import { formatLinkedSurgeonNames } from '../../records/recordOptions';
import { RECORD_TYPES } from '../../records/recordTypes';
import { useOpenRecord } from '../../records/useOpenRecord';
import { findSnippet } from '../highlighting';
import { HighlightedText } from './HighlightedText';

function describeResult(collection, record, records) {
  if (collection === 'appointments') {
    const { title, surgeonName } = describeAppointment(record, records);
    return { title, details: joinDetails(formatDate(record.startAt), surgeonName) };
  }
  const title = formatRecordTitle(collection, record);
  if (collection === 'procedures') {
    return { title, details: formatLinkedSurgeonNames(record, records.surgeons) };
  }
  if (collection === 'photos') {
    return { title, details: records.procedures.get(record.procedureId).title };
  }
  return { title };
}

export const SearchResultRow = memo(function SearchResultRow({ collection, record, query }) {
  const openRecord = useOpenRecord();
  const { title, details } = useLocalState(
    useShallow(({ records }) => describeResult(collection, record, records)),
  );
  const snippet = findSnippet(collection, record, query);
  const section = SECTIONS.find(({ field }) => field === snippet?.field);

  return (
    <ListRow
      leading={
        collection === 'surgeons' ? (
          <Avatar initials={getSurgeonInitials(record)} size={40} />
        ) : (
          <IconTile icon={RECORD_TYPES[collection].icon} />
        )
      }
      title={<HighlightedText text={title} query={query} />}
      subtitle={details && <HighlightedText text={details} query={query} />}
      onPress={() => openRecord(collection, record.id, section && { section: section.key })}
    >
      {snippet && (
        <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
          {snippet.label}: <HighlightedText text={snippet.text} query={query} />
        </AppText>
      )}
    </ListRow>
  );
});
