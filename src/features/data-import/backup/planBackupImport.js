import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';
import omit from 'lodash/omit';

import { buildUpdateChanges } from '../../../domain/changes';
import { COLLECTION_NAMES, COLLECTIONS, createBlankRecord } from '../../../domain/collections';
import { createFieldTimestamp } from '../../../domain/fieldTimestamp';
import { buildLinkChanges } from '../../../domain/links';
import { formatRecordTitle } from '../../../domain/recordTitle';
import { buildReplacedTextRevisions } from '../../../domain/revisions';
import { flattenSections } from '../../../domain/sections';
import { formatCount } from '../../../domain/text';
import { DRAFT_PREFIX } from '../../../services/store/storageLayout';
import { mapInTimeSlices } from '../../../shared/utils/timeSlicing';
import { deriveAvailableId } from '../deriveRecordId';

// The timestamp of a value that has none, which loses to every edit.
const OLDEST_TIMESTAMP = createFieldTimestamp(0, 'import');

/** Keeps an id of the same account, unless its record was purged since and must return as a new one. */
function createIdMapper({ account, records: sources }, { records, ownerId }) {
  const purgedSourceIds = new Set(
    Object.values(sources)
      .flat()
      .filter(({ purgedAt }) => purgedAt)
      .map(({ id }) => id),
  );
  return memoize((sourceId) => {
    const isTaken = (id) =>
      !purgedSourceIds.has(sourceId) &&
      COLLECTION_NAMES.some((collection) => records[collection].get(id)?.purgedAt);
    return account.id === ownerId && !isTaken(sourceId)
      ? sourceId
      : deriveAvailableId(ownerId, sourceId, isTaken);
  });
}

function listFieldValues({ sections, ...source }, mapId) {
  const values = omit(source, ['id', 'fieldUpdatedAt', 'purgedAt', 'surgeonIds']);
  const mappedValues = mapValues(values, (value, field) => {
    if (field.endsWith('Ids')) return value.map(mapId);
    return field.endsWith('Id') && value ? mapId(value) : value;
  });
  return { ...mappedValues, ...(sections && flattenSections(sections)) };
}

/** Each change keeps its exported timestamp, so that here and on the server a newer edit wins. */
function buildRecordChanges(collection, source, target, { mapId, exportedSurgeonIds }) {
  const getTimestamp = (field) => source.fieldUpdatedAt[field] ?? OLDEST_TIMESTAMP;
  const isNewer = (updatedAt, targetField) =>
    updatedAt > (target.fieldUpdatedAt[targetField] ?? '');

  const fieldChanges = buildUpdateChanges(collection, target, listFieldValues(source, mapId))
    .map((change) => ({ ...change, updatedAt: getTimestamp(change.field) }))
    .filter(({ updatedAt, field }) => isNewer(updatedAt, field));

  const linkChanges = (source.surgeonIds ?? []).flatMap((surgeonId) => {
    const updatedAt = getTimestamp(`surgeonIds.${surgeonId}`);
    const isMissing =
      exportedSurgeonIds.has(surgeonId) && !target.surgeonIds.includes(mapId(surgeonId));
    if (!isMissing || !isNewer(updatedAt, `surgeonIds.${mapId(surgeonId)}`)) return [];
    return buildLinkChanges(mapId(surgeonId), target.id).map((change) => ({
      ...change,
      updatedAt,
    }));
  });
  return [...fieldChanges, ...linkChanges, ...buildReplacedTextRevisions(target, fieldChanges)];
}

/** Returns a `[deviceValueName, draft]` for each exported draft whose field has no newer edit or draft. */
function listDrafts(collection, source, target, { drafts, deviceValues }) {
  return Object.keys(COLLECTIONS[collection].textFields).flatMap((field) => {
    const draft = drafts[`${collection}/${source.id}/${field}`];
    const name = `${DRAFT_PREFIX}${collection}/${target.id}/${field}`;
    const hasNewerEdit =
      target.fieldUpdatedAt[field] > (source.fieldUpdatedAt[field] ?? OLDEST_TIMESTAMP);
    return draft && !hasNewerEdit && !(name in deviceValues) ? [[name, draft]] : [];
  });
}

function getStatus(source, target, { changes, drafts }) {
  if (target.createdAt === null) return 'new';
  if (target.deleted && !source.deleted && !changes.some(({ field }) => field === 'deleted')) {
    return 'deleted';
  }
  return changes.length + drafts.length > 0 ? 'updated' : 'unchanged';
}

/** Plans the import of `backup` into `context.records`, as planSpreadsheetImport does for a table. */
export async function planBackupImport(backup, context) {
  const sources = backup.data.records;
  const mapId = createIdMapper(backup.data, context);
  const exportedSurgeonIds = new Set(sources.surgeons.map(({ id }) => id));

  function planRecord([collection, source]) {
    const id = mapId(source.id);
    const target =
      context.records[collection].get(id) ?? createBlankRecord(collection, id, context.ownerId);
    const changes = buildRecordChanges(collection, source, target, { mapId, exportedSurgeonIds });
    const drafts = listDrafts(collection, source, target, {
      drafts: backup.data.drafts,
      deviceValues: context.deviceValues,
    });
    const needsFile = target.uploadState === 'pending' && backup.hasPhoto(source.id);
    return {
      id,
      collection,
      changes,
      drafts,
      title: formatRecordTitle(collection, source),
      status: getStatus(source, target, { changes, drafts }),
      isHidden: source.deleted || collection === 'revisions',
      readPhoto: needsFile ? () => backup.readPhoto(source.id) : undefined,
    };
  }

  const entries = COLLECTION_NAMES.flatMap((collection) =>
    sources[collection].map((source) => [collection, source]),
  );
  const items = await mapInTimeSlices(entries, planRecord);
  const lacksFile = ({ collection, status, readPhoto }) =>
    collection === 'photos' && status === 'new' && !readPhoto;
  const missingCount = items.filter((item) => lacksFile(item) && !item.isHidden).length;
  const problem = {
    id: 'photos',
    title: formatCount(missingCount, 'photo'),
    reason:
      'This file doesn’t have the pictures. They are in the ZIP export, or in its other parts.',
  };
  return {
    items: items.filter((item) => !lacksFile(item)),
    problems: missingCount > 0 ? [problem] : [],
  };
}
