import { COLLECTIONS } from '../../../domain/collections';
import { selectActiveRecords } from '../../../domain/selectors';
import { formatNumber, normalizeText } from '../../../domain/text';
import { deriveAvailableId } from '../deriveRecordId';
import { ImportError } from '../importError';
import { createSurgeonRegistry } from './surgeonRegistry';

function appendLine(collection, values, field, text) {
  const { label, maxLength } = COLLECTIONS[collection].textFields[field];
  const combinedText = values[field] ? `${values[field]}\n${text}` : text;
  if (combinedText.length > maxLength) {
    throw new ImportError(`${label} would be over ${formatNumber(maxLength)} characters.`);
  }
  return { ...values, [field]: combinedText };
}

function hasLine(text = '', line) {
  return `\n${text}\n`.includes(`\n${line}\n`);
}

/** Sets a single-valued field. Two rows that disagree on it are ambiguous. */
function setValue(collection, values, field, value) {
  if (value && values[field] && normalizeText(values[field]) !== normalizeText(value)) {
    throw new ImportError(
      `${COLLECTIONS[collection].textFields[field].label} is “${value}” here but “${values[field]}” in an earlier row.`,
    );
  }
  return { ...values, [field]: values[field] || value };
}

function mergeSurgeon(values, { firstName, lastName, generalPreferences, ...details }) {
  const name = values.firstName?.length >= firstName.length ? {} : { firstName, lastName };
  const merged = Object.entries(details).reduce(
    (result, entry) => setValue('surgeons', result, ...entry),
    { ...values, ...name },
  );
  const isNewText = generalPreferences && !hasLine(values.generalPreferences, generalPreferences);
  return isNewText
    ? appendLine('surgeons', merged, 'generalPreferences', generalPreferences)
    : merged;
}

function mergeCard(values, { title, code, lines }) {
  // With a row per item, a card's other columns repeat on each row. A repeated item is a second one.
  const newLines = lines.filter(
    ({ sectionKey, text, isItem }) => isItem || !hasLine(values[`sections.${sectionKey}`], text),
  );
  return newLines.reduce(
    (result, { sectionKey, text }) =>
      appendLine('procedures', result, `sections.${sectionKey}`, text),
    setValue('procedures', { title, ...values }, 'code', code),
  );
}

const getCardKey = (surgeonId, title) =>
  `card/${surgeonId}/${normalizeText(title).replace(/\.$/, '')}`;

/** Groups parsed rows into `surgeons` and `cards`: Maps from record id to field values. */
export function createRowMerger({ records, ownerId }) {
  const resolveSurgeonId = createSurgeonRegistry(records.surgeons, ownerId);
  const cardIdsByKey = new Map(
    selectActiveRecords(records.procedures).flatMap(({ id, title, surgeonIds }) =>
      (surgeonIds.length > 0 ? surgeonIds : [null]).map((surgeonId) => [
        getCardKey(surgeonId, title),
        id,
      ]),
    ),
  );
  const surgeons = new Map();
  const cards = new Map();

  function findOrStartCard(surgeonId, title) {
    const key = getCardKey(surgeonId, title);
    const deriveId = () =>
      deriveAvailableId(ownerId, key, (id) => records.procedures.get(id)?.deleted);
    return (
      cards.get(key) ?? { key, id: cardIdsByKey.get(key) ?? deriveId(), surgeonId, values: {} }
    );
  }

  /** Adds the whole row, or throws an ImportError and adds none of it. */
  function mergeRow({ surgeon, card }) {
    const surgeonId = surgeon && resolveSurgeonId(surgeon);
    const surgeonValues = surgeon && mergeSurgeon(surgeons.get(surgeonId) ?? {}, surgeon);
    if (card) {
      const entry = findOrStartCard(surgeonId, card.title);
      cards.set(entry.key, { ...entry, values: mergeCard(entry.values, card) });
    }
    if (surgeon) surgeons.set(surgeonId, surgeonValues);
  }

  return { surgeons, cards, resolveSurgeonId, mergeRow };
}
