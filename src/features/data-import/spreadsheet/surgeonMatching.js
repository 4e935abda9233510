import { parseSurgeonName } from '../../../domain/surgeonName';
import { normalizeText } from '../../../domain/text';

// "Do" is also a last name, so that credential counts only with periods or after a comma.
const CREDENTIALS_PATTERN =
  /(?:[,\s]+(?:m\.?d\.?|d\.o\.?|ph\.?d\.?|dpm|dds|dmd|facs|mbbs)|,\s*do)+$/i;
const LAST_NAME_PATTERN =
  /(?:^|\s)((?:(?:van|von|de|del|della|der|den|di|da|la|el|al|st\.?)\s+)*\S+(?:\s+(?:jr|sr|ii|iii|iv)\.?)?)$/i;

/** Splits "Ortiz, Lena" or "Dr. Lena Ortiz, MD" into `{ firstName, lastName }`. */
export function splitFullName(fullName) {
  const typedName = fullName
    .replace(CREDENTIALS_PATTERN, '')
    .replace(/,(?=\s*(?:jr|sr|ii|iii|iv)\b)/i, '');
  const { lastName: name } = parseSurgeonName({ firstName: '', lastName: typedName });
  const [beforeComma, ...afterComma] = name.split(',');
  if (afterComma.length > 0)
    return { firstName: afterComma.join(' ').trim(), lastName: beforeComma.trim() };

  const [firstWord, ...laterWords] = name.split(/\s+/);
  const lastName = laterWords.join(' ').match(LAST_NAME_PATTERN)?.[1] ?? firstWord;
  return {
    firstName: [firstWord, ...laterWords].join(' ').slice(0, -lastName.length).trim(),
    lastName,
  };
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
  const [firstWords, lastWords] = [firstName, lastName].map(listWords);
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
