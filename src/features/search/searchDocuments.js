import sortBy from 'lodash/sortBy';

import { parseQuery } from './tokenizer';
import { getFieldValue } from '../../domain/changes';
import { COLLECTIONS } from '../../domain/collections';

export const MIN_QUERY_LENGTH = 2;

function findTitleMatchIds(documents, { needle }) {
  return documents
    .filter(({ titleTokens }) => titleTokens.includes(needle))
    .map(({ record }) => record.id);
}

function createTermMatcher(term, { surgeons, procedures }) {
  const { needle, phoneDigits } = term;
  const linkedIds = new Set([
    ...findTitleMatchIds(surgeons, term),
    ...findTitleMatchIds(procedures, term),
  ]);
  const isLinkedMatch = (id) => linkedIds.has(id);

  return (document) =>
    document.tokens.includes(needle) ||
    (linkedIds.size > 0 && document.linkedIds.some(isLinkedMatch)) ||
    (phoneDigits !== null && document.phoneDigits.includes(phoneDigits));
}

/** A query of punctuation alone has no terms, and is matched as it was typed. */
function createLiteralMatcher(literal, collection) {
  const fields = Object.keys(COLLECTIONS[collection].textFields);
  return ({ record }) => fields.some((field) => getFieldValue(record, field)?.includes(literal));
}

/** Returns the records of `documents`, those whose title has more of `terms` first. */
function rankByTitle(documents, terms) {
  const recordsByMissCount = Array.from({ length: terms.length + 1 }, () => []);
  documents.forEach(({ record, titleTokens }) => {
    const missCount = terms.reduce(
      (count, { needle }) => (titleTokens.includes(needle) ? count : count + 1),
      0,
    );
    recordsByMissCount[missCount].push(record);
  });
  return [].concat(...recordsByMissCount);
}

/** Returns one `{ collection, records }` for each collection that has a match for `query`. */
export function searchDocuments(documentsByCollection, query) {
  // The longest term usually rules out the most documents, so it goes first.
  const terms = sortBy(parseQuery(query), ({ needle }) => -needle.length);
  const termMatchers = terms.map((term) => createTermMatcher(term, documentsByCollection));

  return Object.entries(documentsByCollection)
    .map(([collection, documents]) => {
      const matchers = terms.length > 0 ? termMatchers : [createLiteralMatcher(query, collection)];
      const matches = matchers.reduce(
        (candidates, isMatch) => candidates.filter(isMatch),
        documents,
      );
      return { collection, records: rankByTitle(matches, terms) };
    })
    .filter(({ records }) => records.length > 0);
}
