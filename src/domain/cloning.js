import pick from 'lodash/pick.js';

import { buildCreateChanges } from './changes.js';
import { COLLECTIONS } from './collections.js';
import { MAX_TITLE_LENGTH } from './limits.js';
import { buildCreateProcedureChanges } from './procedures.js';
import { flattenSections } from './sections.js';
import { truncateText } from './text.js';

const COPY_SUFFIX = ' (copy)';

export function appendCopySuffix(title) {
  return truncateText(title, MAX_TITLE_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX;
}

/** Copies a surgeon without any procedure links. */
export function buildCloneSurgeonChanges(surgeon, cloneId) {
  return buildCreateChanges('surgeons', cloneId, {
    ...pick(surgeon, Object.keys(COLLECTIONS.surgeons.textFields)),
    lastName: appendCopySuffix(surgeon.lastName),
  });
}

/** Copies a card's sections and code, and links the copy to `surgeonIds`. */
export function buildCloneProcedureChanges(
  procedure,
  cloneId,
  { title = appendCopySuffix(procedure.title), surgeonIds = procedure.surgeonIds } = {},
) {
  return buildCreateProcedureChanges(cloneId, {
    title,
    surgeonIds,
    clonedFromId: procedure.id,
    ...pick(procedure, ['code', 'payability', 'payabilityCheckedAt', 'payabilityResult']),
    ...flattenSections(procedure.sections),
  });
}
