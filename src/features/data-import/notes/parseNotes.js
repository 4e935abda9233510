import mapValues from 'lodash/mapValues';

import { COLLECTIONS } from '../../../domain/collections';
import { MAX_TITLE_LENGTH } from '../../../domain/limits';
import { findHeading } from '../headings';

const FALLBACK_SECTION_KEY = 'specialSteps';
const BULLET_PATTERN = /^\s*[-*•]\s[^:]*$/;
const LABELLED_LINE_PATTERN = /^([^:\d]{2,30}?)(?::[*_]*|\s[-–—=]\s)\s*(.*)$/;
// Labels that divide a section, such as the layers of a closure.
const SUBDIVISION_PATTERN =
  /available|open|prn|hold|extra|port|skin|fascia|sub-?[qc]|capsule|deep|dermal|muscle/i;
const GLOVES_PATTERN = /^\W*gloves?(?: size)?\b[ \t:*_=–—-]*\n?(.*\d.*)$/im;

function findLeadingHeading(line) {
  const words = line.trim().split(/\s+/);
  return [3, 2, 1]
    .map((wordCount) => findHeading(words.slice(0, wordCount).join(' ')))
    .find(Boolean);
}

/**
 * Returns the section that `line` starts, if any, the `text` to keep, and whether a list follows.
 * `isInList` is true below a heading that stands alone, where "Suture scissors" is an item.
 */
function classifyLine(line, isInList) {
  if (isInList && BULLET_PATTERN.test(line)) return { text: line };

  const standaloneHeading = findHeading(line);
  if (standaloneHeading) {
    const isOnlyHeading = standaloneHeading.isSectionName && /^[\sa-z/&:#*_=•–—-]+$/i.test(line);
    return {
      sectionKey: standaloneHeading.sectionKey,
      text: isOnlyHeading ? null : line,
      startsList: true,
    };
  }

  const [, label, rest] = line.match(LABELLED_LINE_PATTERN) ?? [];
  const labelHeading = label && findHeading(label);
  if (labelHeading)
    return {
      sectionKey: labelHeading.sectionKey,
      text: labelHeading.isSectionName ? rest : line,
      startsList: false,
    };

  const isOtherLabel = label && line.includes(':') && !SUBDIVISION_PATTERN.test(label);
  if (isOtherLabel && rest === '')
    return { sectionKey: FALLBACK_SECTION_KEY, text: line, startsList: true };
  if (isInList) return { text: line };
  return {
    sectionKey:
      findLeadingHeading(line)?.sectionKey ?? (isOtherLabel ? FALLBACK_SECTION_KEY : undefined),
    text: line,
  };
}

/** Sorts pasted notes into `{ title, sections, gloveSize }`. Only a section's own name is left out. */
export function parseNotes(pastedText) {
  const lines = pastedText.trim().split(/\r\n|[\r\n\u2028\u2029]/);
  const hasTitle = lines[0].length <= MAX_TITLE_LENGTH && !classifyLine(lines[0], false).sectionKey;
  const gloveSize = lines.join('\n').match(GLOVES_PATTERN)?.[1].trim() ?? '';
  const title = hasTitle ? lines.shift().trim() : '';

  const linesBySection = mapValues(COLLECTIONS.procedures.defaults.sections, () => []);
  let sectionKey = FALLBACK_SECTION_KEY;
  let isInList = false;
  for (const line of lines) {
    const classification = classifyLine(line, isInList);
    sectionKey = classification.sectionKey ?? sectionKey;
    isInList = classification.startsList ?? (isInList && line.trim() !== '');
    if (classification.text !== null) linesBySection[sectionKey].push(classification.text);
  }
  return {
    title,
    gloveSize,
    sections: mapValues(linesBySection, (sectionLines) => sectionLines.join('\n').trim()),
  };
}
