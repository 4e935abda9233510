import { diffArrays } from 'diff';
import sortBy from 'lodash/sortBy';

import { getFieldValue } from '../../domain/changes';
import { memoizeByIdentity } from '../../domain/memoize';
import { selectActiveRecords } from '../../domain/selectors';

const selectAllOpenConflicts = memoizeByIdentity((revisions) =>
  selectActiveRecords(revisions).filter(
    ({ reason, reviewedAt }) => reason === 'conflict' && !reviewedAt,
  ),
);

export function selectOpenConflicts(revisions, recordId) {
  return selectAllOpenConflicts(revisions).filter((revision) => revision.recordId === recordId);
}

/** Lists the revisions of `record`, newest first, each with the `nextText` that replaced it. */
export function buildHistory(revisions, record) {
  const ownRevisions = selectActiveRecords(revisions).filter(
    ({ recordId }) => recordId === record.id,
  );
  const laterTexts = {};
  return sortBy(ownRevisions, ({ createdAt }) => -createdAt).map((revision) => {
    const nextText = laterTexts[revision.field] ?? getFieldValue(record, revision.field) ?? '';
    if (revision.reason === 'edit') laterTexts[revision.field] = revision.text;
    return { ...revision, nextText };
  });
}

/** Returns `{ text, isAdded }` for each line that `nextText` added or removed. */
export function listChangedLines(previousText, nextText) {
  return diffArrays(previousText.split('\n'), nextText.split('\n'))
    .filter(({ added, removed }) => added || removed)
    .flatMap(({ added, value }) => value.filter(Boolean).map((text) => ({ text, isAdded: added })));
}
