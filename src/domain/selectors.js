import sortBy from 'lodash/sortBy.js';

import { memoizeByIdentity } from './memoize.js';
import { parseSurgeonName } from './surgeonName.js';
import { normalizeText } from './text.js';

// Selectors take a collection: a Map from id to record that includes deleted records.

export const getSurgeonSortKey = memoizeByIdentity((surgeon) => {
  const { firstName, lastName } = parseSurgeonName(surgeon);
  return normalizeText(`${lastName}\t${firstName}`);
});

const getProcedureSortKey = memoizeByIdentity((procedure) => normalizeText(procedure.title));

export const selectActiveRecords = memoizeByIdentity((records) =>
  [...records.values()].filter((record) => !record.deleted),
);

export const selectSortedSurgeons = memoizeByIdentity((surgeons) =>
  sortBy(selectActiveRecords(surgeons), getSurgeonSortKey),
);

export const selectSortedProcedures = memoizeByIdentity((procedures) =>
  sortBy(selectActiveRecords(procedures), getProcedureSortKey),
);

export const selectSortedNotes = memoizeByIdentity((notes) =>
  sortBy(selectActiveRecords(notes), (note) => -note.createdAt),
);

function selectActiveByIds(records, ids) {
  return ids.map((id) => records.get(id)).filter((record) => record && !record.deleted);
}

export function selectSurgeonsByIds(surgeons, surgeonIds) {
  return sortBy(selectActiveByIds(surgeons, surgeonIds), getSurgeonSortKey);
}

export function selectProceduresByIds(procedures, procedureIds) {
  return sortBy(selectActiveByIds(procedures, procedureIds), getProcedureSortKey);
}
