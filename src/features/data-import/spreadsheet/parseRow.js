import { procedureSchema, surgeonSchema } from '../../../domain/schemas';
import { ImportError } from '../importError';
import { formatLabelledCell, isContentCell, isDetailCell, listCardLines } from './cardLines';
import { SURGEON_FIELDS } from './columns';
import { splitFullName } from './surgeonMatching';

// What a spreadsheet makes of a cell such as "3-0" or "1/2": "2000-03-01", "Mar-00" or "2-Jan".
const MONTH = '(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)';
const ACCIDENTAL_DATE_PATTERN = new RegExp(`^(?:2000-\\d\\d-01|${MONTH}-\\d\\d|\\d\\d?-${MONTH})$`);

function parseValues(schema, values) {
  const { data, error } = schema.safeParse(values);
  if (error) throw new ImportError(error.issues[0].message);
  return data;
}

/** Undoes number formatting: "27,447.0", and the dropped zeros of anesthesia codes such as 00100. */
function unformatCode(text) {
  return text
    .replace(/\.0{1,2}$/, '')
    .replace(/^(\d\d)[,.\s](\d{3})$/, '$1$2')
    .replace(/^1?\d{3}$/, (digits) => digits.padStart(5, '0'));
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
    generalPreferences: [values.generalPreferences, splitName.remark, ...extraPreferences]
      .filter(Boolean)
      .join('\n'),
  });
}

/**
 * Parses one row's filled `cells`, each `{ header, target, text }`, into `{ surgeon, card }`, either
 * of which may be null. Throws an ImportError with the reason for an invalid row.
 */
export function parseRow({ cells, hasRowPerItem }) {
  const dateCell = cells.find(({ text }) => ACCIDENTAL_DATE_PATTERN.test(text));
  if (dateCell) {
    throw new ImportError(
      `“${dateCell.text}” under ${dateCell.header} looks like a size that the spreadsheet turned into a date.`,
    );
  }

  const getText = (target) =>
    cells
      .filter((cell) => cell.target === target)
      .map(({ text }) => text)
      .join('\n');
  const title = getText('title').replace(/\s+/g, ' ');
  if (!title) {
    if (cells.some(isContentCell) || getText('code')) {
      throw new ImportError('It has card details but no procedure.');
    }
    const surgeon = parseSurgeon(getText, cells.filter(isDetailCell).map(formatLabelledCell));
    if (!surgeon) throw new ImportError('It names neither a surgeon nor a procedure.');
    return { surgeon, card: null };
  }

  const code = unformatCode(getText('code'));
  const card = parseValues(procedureSchema, { title, code, surgeonIds: [] });
  return {
    surgeon: parseSurgeon(getText, []),
    card: { title: card.title, code: card.code, lines: listCardLines(cells, hasRowPerItem) },
  };
}
