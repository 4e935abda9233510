import { parseSurgeonName } from '../../../domain/surgeonName';
import { normalizeText } from '../../../domain/text';

// "Do" is also a last name, so that credential counts only in capitals or with periods.
const CREDENTIALS_PATTERN =
  /(?:[,\s]+(?:[Mm]\.?[Dd]\.?|D\.?O\.?|Ph\.?D\.?|DPM|DDS|DMD|MBBS|MPH|FACS|FACOG|FAAOS|FRCS))+$/;
const REMARK_PATTERN = /\s*\((.*)\)\s*$/;
const TRAILING_INITIAL_PATTERN = /^([^,]+?)\s+(\S\.?)$/;
const LAST_NAME_PATTERN =
  /(?:^|\s)((?:(?:van|von|de|del|della|der|den|di|da|la|el|al|st\.?)\s+)*\S+(?:\s+(?:jr|sr|ii|iii|iv)\.?)?)$/i;

function splitName(name) {
  const [beforeComma, ...afterComma] = name.replace(TRAILING_INITIAL_PATTERN, '$1,$2').split(',');
  if (afterComma.length > 0) {
    return { firstName: afterComma.join(' ').trim(), lastName: beforeComma.trim() };
  }

  const [firstWord, ...laterWords] = name.split(/\s+/);
  const lastName = laterWords.join(' ').match(LAST_NAME_PATTERN)?.[1] ?? firstWord;
  return {
    firstName: [firstWord, ...laterWords].join(' ').slice(0, -lastName.length).trim(),
    lastName,
  };
}

/** Splits "Ortiz, Lena" or "Dr. Lena Ortiz, MD (hand)" into `{ firstName, lastName, remark }`. */
export function splitFullName(fullName) {
  const typedName = fullName
    .replace(REMARK_PATTERN, '')
    .replace(CREDENTIALS_PATTERN, '')
    .replace(/,(?=\s*(?:jr|sr|ii|iii|iv)\b)/i, '');
  const { lastName: untitledName } = parseSurgeonName({ firstName: '', lastName: typedName });
  return { ...splitName(untitledName), remark: fullName.match(REMARK_PATTERN)?.[1] };
}

function listWords(text) {
  return normalizeText(text)
    .replace(/['’.]/g, '')
    .split(/[\s-]+/)
    .filter(Boolean);
}

/** Returns a name's comparable parts. `key` is the same however the name was divided. */
export function buildNameKeys(surgeon) {
  const { firstName, lastName } = parseSurgeonName(surgeon);
  const isMiddleInitial = (word, index) => index > 0 && word.length === 1;
  const firstWords = listWords(firstName).filter((word, index) => !isMiddleInitial(word, index));
  const lastWords = listWords(lastName);
  return {
    key: [...firstWords, ...lastWords].join(' '),
    first: firstWords.join(' '),
    last: lastWords.join(' '),
  };
}

/** Returns whether a name lacks a first name, or has only its initial. */
export function isPartialName({ first }) {
  return first.length <= 1;
}

/** Returns the `candidates`, each with `nameKeys`, that the name with `nameKeys` can refer to. */
export function findNameMatches(candidates, nameKeys) {
  const exactMatch = candidates.find((candidate) => candidate.nameKeys.key === nameKeys.key);
  if (exactMatch) return [exactMatch];

  const isShortFormOf = (shortName, longName) =>
    isPartialName(shortName) && longName.first.startsWith(shortName.first);
  return candidates.filter(
    ({ nameKeys: other }) =>
      other.last === nameKeys.last &&
      (isShortFormOf(nameKeys, other) || isShortFormOf(other, nameKeys)),
  );
}
