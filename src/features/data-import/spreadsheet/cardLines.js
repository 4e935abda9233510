import capitalize from 'lodash/capitalize';

import { findHeading } from '../headings';
import { SECTION_KEYS } from './columns';

const DETAIL_TARGETS = ['text', 'category', 'quantity'];

/** A known heading is spelled one way, whatever its case in the file. */
export function formatLabelledCell({ header, text }) {
  return `${findHeading(header) ? capitalize(header) : header}: ${text}`;
}

/** A heading that is narrower than its section, such as "Local" or "Implants", stays in the text. */
function buildLine({ target, header, text }, category) {
  if (target === 'item') {
    const heading = findHeading(category);
    const isLabelled = category !== '' && !heading?.isSectionName;
    return {
      sectionKey: heading?.sectionKey ?? 'specialSteps',
      text: isLabelled ? formatLabelledCell({ header: category, text }) : text,
    };
  }
  const isLabelled = findHeading(header)?.isSectionName === false;
  return { sectionKey: target, text: isLabelled ? formatLabelledCell({ header, text }) : text };
}

function formatItemDetail(cell) {
  const isCount = cell.target === 'quantity' && /^\d+(?:\.00?)?$/.test(cell.text);
  return isCount ? `x${Number(cell.text)}` : `(${formatLabelledCell(cell)})`;
}

export function isContentCell({ target }) {
  return target === 'item' || SECTION_KEYS.includes(target);
}

export function isDetailCell({ target }) {
  return DETAIL_TARGETS.includes(target);
}

/**
 * Returns the `{ sectionKey, text, isItem }` lines that a row adds to its card. With a row per
 * item, columns such as Quantity, Dose or Needle describe that item and stay on its line.
 */
export function listCardLines(cells, hasRowPerItem) {
  const contentCells = cells.filter(isContentCell);
  const itemCell =
    hasRowPerItem && (contentCells.find(({ target }) => target === 'item') ?? contentCells[0]);
  const categoryCell =
    itemCell?.target === 'item' ? cells.find(({ target }) => target === 'category') : undefined;
  const detailCells = cells.filter((cell) => isDetailCell(cell) && cell !== categoryCell);
  const describesItem = (cell) =>
    itemCell && (!findHeading(cell.header) || /^notes?$/i.test(cell.header));

  const contentLines = contentCells.map((cell) => {
    const line = buildLine(cell, categoryCell?.text ?? '');
    if (cell !== itemCell) return line;
    return {
      ...line,
      isItem: true,
      text: [line.text, ...detailCells.filter(describesItem).map(formatItemDetail)].join(' '),
    };
  });
  const cardDetailCells = detailCells.filter((cell) => !describesItem(cell));
  return [
    ...contentLines,
    ...cardDetailCells.map((cell) => ({
      sectionKey: 'specialSteps',
      text: formatLabelledCell(cell),
    })),
  ];
}
