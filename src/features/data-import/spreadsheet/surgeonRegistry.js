import { selectActiveRecords } from '../../../domain/selectors';
import { deriveAvailableId } from '../deriveRecordId';
import { ImportError } from '../importError';
import { buildNameKeys, findNameMatches, isPartialName } from './surgeonMatching';

/** Resolves the names in a file to the user's `surgeons`, or to new ones. */
export function createSurgeonRegistry(surgeons, ownerId) {
  const entries = selectActiveRecords(surgeons).map((record) => ({
    id: record.id,
    nameKeys: buildNameKeys(record),
  }));

  /** Returns the id of the surgeon named in `values`. Throws an ImportError if several fit. */
  return function resolveSurgeonId(values) {
    const nameKeys = buildNameKeys(values);
    const [match, ...otherMatches] = findNameMatches(entries, nameKeys);
    if (otherMatches.length > 0) {
      throw new ImportError(
        `More than one surgeon is named ${values.lastName}. Add the first name.`,
      );
    }

    if (match) {
      // Once "Ortiz" has matched "Lena Ortiz", it must not match "Juan Ortiz" too.
      if (isPartialName(match.nameKeys) && nameKeys.first.length > match.nameKeys.first.length) {
        match.nameKeys = nameKeys;
      }
      return match.id;
    }
    const id = deriveAvailableId(
      ownerId,
      `surgeon/${nameKeys.key}`,
      (candidateId) => surgeons.get(candidateId)?.deleted,
    );
    entries.push({ id, nameKeys });
    return id;
  };
}
