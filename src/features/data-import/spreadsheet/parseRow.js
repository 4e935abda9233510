import capitalize from 'lodash/capitalize';

import { procedureSchema, surgeonSchema } from '../../../domain/schemas';
import { findHeading } from '../headings';
import { ImportError } from '../importError';
import { SECTION_KEYS, SURGEON_FIELDS } from './columns';
import { splitFullName } from './surgeonMatching';

function parseValues(schema, values) {
  const { data, error } = schema.safeParse(values);
  if (error) throw new ImportError(error.issues[0].message);
  return data;
}

/** A known heading is spelled one way, whatever its case in the file. */
function prefixLabel(label, text) {
  return `${findHeading(label) ? capitalize(label) : label}: ${text}`;
}

/** A heading that is narrower than its section, such as "Local" or "Dressings", stays in the text. */
function labelText(label, text) {
  return !label || findHeading(label)?.isSectionName ? text : prefixLabel(label, text);
}

function listCardLines(cells, getText) {
  const category = getText('category');
  const itemLines = [
    ...cells
      .filter(({ target }) => SECTION_KEYS.includes(target))
      .map(({ target, header, text }) => ({
        sectionKey: target,
        text: labelText(findHeading(header) && header, text),
      })),
    ...cells
      .filter(({ target }) => target === 'item')
      .map(({ text }) => ({
        sectionKey: findHeading(category)?.sectionKey ?? 'specialSteps',
        text: labelText(category, text),
      })),
  ];

  const quantity = getText('quantity');
  const itemLine = getText('item') || itemLines.length === 1 ? itemLines.at(-1) : null;
  const usedTargets = [getText('item') && 'category', itemLine && 'quantity'];
  if (itemLine) itemLine.isItem = true;
  if (itemLine && quantity)
    itemLine.text += /^\d+$/.test(quantity) ? ` x${quantity}` : ` (${quantity})`;
  const otherLines = cells
    .filter(
      ({ target }) =>
        ['text', 'category', 'quantity'].includes(target) && !usedTargets.includes(target),
    )
    .map(({ header, text }) => ({ sectionKey: 'specialSteps', text: prefixLabel(header, text) }));
  return { itemLines, otherLines };
}

function parseSurgeon(getText, extraPreferences) {
  const values = Object.fromEntries(SURGEON_FIELDS.map((field) => [field, getText(field)]));
  const fullName = getText('surgeonName');
  if (!fullName && !Object.values(values).some(Boolean)) return null;

  const splitName = fullName ? splitFullName(fullName) : values;
  return parseValues(surgeonSchema, {
    ...values,
    firstName: values.firstName || splitName.firstName,
    lastName: values.lastName || splitName.lastName,
    generalPreferences: [values.generalPreferences, ...extraPreferences].join('\n'),
  });
}

/**
 * Parses one row's filled `cells`, each `{ header, target, text }`, into `{ surgeon, card }`, either
 * of which may be null. Throws an ImportError with the reason for a bad row.
 */
export function parseRow(cells) {
  const getText = (target) =>
    cells
      .filter((cell) => cell.target === target)
      .map(({ text }) => text)
      .join('\n');
  const { itemLines, otherLines } = listCardLines(cells, getText);
  const title = getText('title').replace(/\s+/g, ' ');

  if (!title) {
    if (itemLines.length > 0 || getText('code'))
      throw new ImportError('It has card details but no procedure.');
    const surgeon = parseSurgeon(
      getText,
      otherLines.map(({ text }) => text),
    );
    if (!surgeon) throw new ImportError('It names neither a surgeon nor a procedure.');
    return { surgeon, card: null };
  }

  // Spreadsheets drop the leading zeros of the anesthesia codes, 00100 to 01999.
  const code = getText('code').replace(/^1?\d{3}$/, (digits) => digits.padStart(5, '0'));
  const card = parseValues(procedureSchema, { title, code, surgeonIds: [] });
  return {
    surgeon: parseSurgeon(getText, []),
    card: { title: card.title, code: card.code, lines: [...itemLines, ...otherLines] },
  };
}
