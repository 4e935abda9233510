import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import xor from 'lodash/xor';

import { getFieldValue } from '../../../src/domain/changes';
import { COLLECTION_NAMES } from '../../../src/domain/collections';
import { isRevisionExpired } from '../../../src/domain/revisions';

// `serverRecords` maps each collection name to the server's records. Each function returns one
// description per violation.

export function findDivergences(devices, serverRecords) {
  return devices.flatMap(({ store }, deviceIndex) =>
    COLLECTION_NAMES.filter((collection) => {
      const { records } = store.getState();
      const indexRecords = (list) =>
        keyBy(
          list.filter((record) => !isRevisionExpired(record, records, 0)),
          'id',
        );
      return !isEqual(
        indexRecords([...records[collection].values()]),
        indexRecords(serverRecords[collection]),
      );
    }).map((collection) => `device ${deviceIndex} differs from the server in ${collection}`),
  );
}

export function findOneSidedLinks({ surgeons, procedures }) {
  const surgeonSide = surgeons.flatMap(({ id, procedureIds }) =>
    procedureIds.map((otherId) => `${id} to ${otherId}`),
  );
  const procedureSide = procedures.flatMap(({ id, surgeonIds }) =>
    surgeonIds.map((otherId) => `${otherId} to ${id}`),
  );
  return xor(surgeonSide, procedureSide).map((link) => `link ${link} is on one side only`);
}

/** A saved text must be current, in a revision, or replaced by a preserved edit that had loaded it. */
export function findLostTexts(edits, serverRecords) {
  function isPreserved({ collection, recordId, field, text }) {
    const record = serverRecords[collection].find(({ id }) => id === recordId);
    // Erasing the text of a note that was deleted for 30 days is intended.
    if (collection === 'journalNotes' && record?.purgedAt) return true;
    return (
      (record !== undefined && getFieldValue(record, field) === text) ||
      serverRecords.revisions.some(
        (revision) => revision.recordId === recordId && revision.text === text,
      ) ||
      edits.some(
        (edit) => edit.recordId === recordId && edit.replacedText === text && isPreserved(edit),
      )
    );
  }
  return edits
    .filter((edit) => edit.isSaved && !isPreserved(edit))
    .map(({ text }) => `text ${text} was lost`);
}
