import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo } from 'react';
import { Platform } from 'react-native';

import { formatNumber } from '../../../domain/text';
import { EmptyState } from '../../../shared/components/EmptyState';
import { GroupedList } from '../../../shared/components/GroupedList';
import { SkeletonList } from '../../../shared/components/SkeletonList';
import { MIN_QUERY_LENGTH } from '../searchDocuments';
import { SEARCHED_COLLECTIONS } from '../searchIndex';
import { SearchResultRow } from './SearchResultRow';

export const SearchResults = memo(function SearchResults({
  query,
  groups,
  suggestion,
  onChangeQuery,
}) {
  if (query.length < MIN_QUERY_LENGTH) {
    return (
      <EmptyState
        icon={Search}
        title="Find anything"
        message="A surgeon, an instrument, a suture size or a code. It works without signal too."
      />
    );
  }
  if (!groups) return <SkeletonList />;
  if (groups.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title={`No matches for '${query}'`}
        message="Try fewer words, or just the start of one."
        actions={
          suggestion
            ? [{ label: `Did you mean ${suggestion}?`, onPress: () => onChangeQuery(suggestion) }]
            : []
        }
      />
    );
  }

  return (
    <GroupedList
      groups={groups.map(({ collection, records }) => ({
        key: collection,
        title: `${SEARCHED_COLLECTIONS[collection].label} · ${formatNumber(records.length)}`,
        items: records,
      }))}
      renderItem={(record, collection) => (
        <SearchResultRow collection={collection} record={record} query={query} />
      )}
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
    />
  );
});
