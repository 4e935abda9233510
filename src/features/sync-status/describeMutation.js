import uniq from 'lodash/uniq';

import { COLLECTIONS } from '../../domain/collections';
import { formatRecordTitle } from '../../domain/recordTitle';

function getFieldLabel({ collection, field }) {
  return COLLECTIONS[collection].textFields[field]?.label;
}

function summarizeChanges(changes) {
  const [firstChange] = changes;
  if (changes.some(({ field }) => field === 'createdAt')) return 'Added';
  if (firstChange.field === 'deleted') return firstChange.value ? 'Deleted' : 'Restored';
  if (firstChange.field.includes('Ids.')) {
    return firstChange.value ? 'Card linked' : 'Card unlinked';
  }
  const labels = uniq(changes.map(getFieldLabel).filter(Boolean));
  return labels.length > 0 ? `Changed: ${labels.join(', ')}` : 'Changed';
}

/** Returns what users see of a queued mutation: its record's `title`, a `summary` and its `text`. */
export function describeMutation({ changes }, getRecord) {
  const [{ collection, recordId }] = changes;
  const record = getRecord(collection, recordId);
  return {
    title: record ? formatRecordTitle(collection, record) : 'Not on this device',
    summary: summarizeChanges(changes.filter((change) => change.recordId === recordId)),
    text: changes
      .filter((change) => getFieldLabel(change) && change.value)
      .map((change) => `${getFieldLabel(change)}:\n${change.value}`)
      .join('\n\n'),
  };
}
