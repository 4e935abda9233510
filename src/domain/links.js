import difference from 'lodash/difference.js';

function buildMembershipChanges(surgeonId, procedureId, isLinked) {
  return [
    { collection: 'surgeons', recordId: surgeonId, field: `procedureIds.${procedureId}` },
    { collection: 'procedures', recordId: procedureId, field: `surgeonIds.${surgeonId}` },
  ].map((target) => ({ ...target, value: isLinked, baseUpdatedAt: null }));
}

export function buildLinkChanges(surgeonId, procedureId) {
  return buildMembershipChanges(surgeonId, procedureId, true);
}

export function buildUnlinkChanges(surgeonId, procedureId) {
  return buildMembershipChanges(surgeonId, procedureId, false);
}

/** Builds the links and unlinks that turn `previousSurgeonIds` into `surgeonIds`. */
export function buildRelinkChanges(procedureId, previousSurgeonIds, surgeonIds) {
  const addedIds = difference(surgeonIds, previousSurgeonIds);
  const removedIds = difference(previousSurgeonIds, surgeonIds);
  return [
    ...addedIds.flatMap((surgeonId) => buildLinkChanges(surgeonId, procedureId)),
    ...removedIds.flatMap((surgeonId) => buildUnlinkChanges(surgeonId, procedureId)),
  ];
}
