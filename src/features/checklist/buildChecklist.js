import { diffArrays } from 'diff';

import { SECTIONS } from '../../domain/sections';

// A hyphen or asterisk is a bullet only before a space, so "-20 °C" keeps its sign.
const BULLET_PATTERN = /^(?:[-–—*](?:\s+|$)|[•◦▪●·☐☑✓]\s*|\[[ xX]?\]\s*)+/;
const UNOPENED_PATTERN = /\b(?:have available|do not open|don['’]?t open|prn)\b/i;
// Medications are left out on purpose: "hold" or "PRN" there is an order, not a packaging note.
const SECTIONS_WITH_UNOPENED_ITEMS = ['instruments', 'sutures', 'equipment'];

function splitLines(text) {
  return text
    .split('\n')
    .map((line) => line.trim().replace(BULLET_PATTERN, ''))
    .filter(Boolean);
}

/** Returns `{ text, change, previousText }` per line. A line that replaces a removed one is "changed". */
function compareLines(previousLines, currentLines) {
  const lines = [];
  let removedTexts = [];
  const takeRemovedLines = () =>
    removedTexts.splice(0).map((text) => ({ text, change: 'removed' }));

  for (const { added, removed, value: texts } of diffArrays(previousLines, currentLines)) {
    if (removed) {
      removedTexts = [...texts];
    } else if (added) {
      for (const text of texts) {
        const previousText = removedTexts.shift();
        lines.push({ text, previousText, change: previousText ? 'changed' : 'added' });
      }
    } else {
      lines.push(...takeRemovedLines(), ...texts.map((text) => ({ text })));
    }
  }
  return [...lines, ...takeRemovedLines()];
}

function buildRows(sectionKey, text, baselineText) {
  const occurrenceCounts = new Map();
  return compareLines(splitLines(baselineText), splitLines(text)).map((line) => {
    // An id depends on the line's own text, so editing another line keeps this one checked.
    const identity = `${sectionKey}/${line.change === 'removed'}/${line.text}`;
    occurrenceCounts.set(identity, (occurrenceCounts.get(identity) ?? 0) + 1);
    const isSubheading = line.text.endsWith(':');
    return {
      ...line,
      id: `${identity}/${occurrenceCounts.get(identity)}`,
      isSubheading,
      isCheckable: !isSubheading && line.change !== 'removed',
      staysUnopened:
        SECTIONS_WITH_UNOPENED_ITEMS.includes(sectionKey) && UNOPENED_PATTERN.test(line.text),
    };
  });
}

/** Turns a card's `sections` into `{ key, label, rows }` groups, marking changes since `baseline`. */
export function buildChecklist(sections, baseline = sections) {
  return SECTIONS.map(({ key, label }) => ({
    key,
    label,
    rows: buildRows(key, sections[key], baseline[key]),
  })).filter(({ rows }) => rows.length > 0);
}

export function countProgress(rows, checkedIds) {
  const checkableRows = rows.filter((row) => row.isCheckable);
  return {
    value: checkableRows.filter(({ id }) => checkedIds.includes(id)).length,
    maximum: checkableRows.length,
  };
}
