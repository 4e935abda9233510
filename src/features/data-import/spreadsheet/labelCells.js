import { NAME_TARGETS, SECTION_KEYS } from './columns';
import { mapInTimeSlices } from '../../../shared/utils/timeSlicing';

const isNameCell = ({ target }) => NAME_TARGETS.includes(target);
const isTitleCell = ({ target }) => target === 'title';

/**
 * Gives each filled cell its header and target. As with merged cells, a card's row without a surgeon
 * takes the one above, and an item's row without either takes the procedure too.
 */
export function labelCells({ headers, rows }, targets) {
  const hasRowPerItem =
    targets.includes('item') ||
    targets.filter((target) => SECTION_KEYS.includes(target)).length === 1;
  let previousCells = [];

  return mapInTimeSlices(rows, ({ rowNumber, cells: texts }) => {
    const cells = texts
      .map((text, index) => ({ text, header: headers[index], target: targets[index] }))
      .filter(({ text, target }) => text !== '' && target !== 'ignored');
    if (!cells.some(isNameCell)) {
      if (hasRowPerItem && !cells.some(isTitleCell)) {
        cells.push(...previousCells.filter(isTitleCell));
      }
      if (cells.some(isTitleCell)) cells.push(...previousCells.filter(isNameCell));
    }
    previousCells = cells;
    return { rowNumber, cells, hasRowPerItem };
  });
}
