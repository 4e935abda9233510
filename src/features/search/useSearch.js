import { useEffect, useMemo, useState } from 'react';

import { MIN_QUERY_LENGTH, searchDocuments } from './searchDocuments';
import { createSearchIndex } from './searchIndex';
import { suggestQuery } from './suggestQuery';
import { memoizeByIdentity } from '../../domain/memoize';
import { reportError } from '../../services/errorReporting';
import { useLocalState, useLocalStore } from '../../services/hooks';

const SUGGESTION_DELAY_MS = 250;

/** One index per local store, so it outlives the screen and never mixes two accounts. */
const getSearchIndex = memoizeByIdentity(() => createSearchIndex());

/** Returns null until the first pass is complete. */
function useDocuments(searchIndex) {
  const records = useLocalState((state) => state.records);
  const [documents, setDocuments] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    searchIndex
      .indexRecords(records)
      .then((result) => isCurrent && setDocuments(result), reportError);
    return () => {
      isCurrent = false;
    };
  }, [records, searchIndex]);

  return documents;
}

/** Returns the `groups` that match `query`, or null while indexing, and a `suggestion` if none do. */
export function useSearch(query) {
  const searchIndex = getSearchIndex(useLocalStore());
  const documents = useDocuments(searchIndex);
  const [correction, setCorrection] = useState(null);
  const groups = useMemo(
    () =>
      documents && query.length >= MIN_QUERY_LENGTH ? searchDocuments(documents, query) : null,
    [documents, query],
  );
  const hasNoMatches = groups?.length === 0;

  useEffect(() => {
    if (!hasNoMatches) return undefined;
    const timer = setTimeout(() => {
      setCorrection({ query, suggestion: suggestQuery(query, documents, searchIndex.vocabulary) });
    }, SUGGESTION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [documents, hasNoMatches, query, searchIndex]);

  return { groups, suggestion: correction?.query === query ? correction.suggestion : null };
}
