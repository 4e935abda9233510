import mapValues from 'lodash/mapValues';

import { COLLECTIONS } from '../../../domain/collections';
import { MAX_TITLE_LENGTH } from '../../../domain/limits';
import { findHeading } from '../headings';

const FALLBACK_SECTION_KEY = 'specialSteps';
const BULLET_PATTERN = /^\s*[-*•]\s[^:]*$/;
const LIST_NUMBER_PATTERN = /^\s*\d+[.)]\s+/;
const LABELLED_LINE_PATTERN = /^([^:\d]{2,30}?)(?::[*_]*|\s[-–—=]\s)\s*(.*)$/;
const PLAIN_HEADING_PATTERN = /^[\sa-z/&:#*_=•–—-]+$/i;
// Labels that divide a section, such as the layers of a closure.
const SUBDIVISION_PATTERN =
  /available|open|prn|hold|extra|port|skin|fascia|sub-?[qc]|capsule|deep|dermal|muscle/i;
const GLOVES_PATTERN = /^[-*•# \t]*gloves?(?: size)?\b[ \t:*_=–—-]*\n?(.{0,200}\d.*)$/im;

function findLeadingHeading(line) {
  const words = line.trim().split(/\s+/);
  return [3, 2, 1]
    .map((wordCount) => findHeading(words.slice(0, wordCount).join(' ')))
    .find(Boolean);
}

/** Recognizes "Sutures" and "Sutures: …". Only a section's own name is left out of `text`. */
function matchKnownHeading(line) {
  const unnumberedLine = line.replace(LIST_NUMBER_PATTERN, '');
  const standaloneHeading = findHeading(unnumberedLine);
  if (standaloneHeading) {
    const isOnlyHeading =
      standaloneHeading.isSectionName && PLAIN_HEADING_PATTERN.test(unnumberedLine);
    return {
      sectionKey: standaloneHeading.sectionKey,
      text: isOnlyHeading ? null : line,
      position: 'belowHeading',
    };
  }
  const [, label, rest] = unnumberedLine.match(LABELLED_LINE_PATTERN) ?? [];
  const heading = label && findHeading(label);
  return (
    heading && {
      sectionKey: heading.sectionKey,
      text: heading.isSectionName ? rest : line,
      position: 'belowLabel',
    }
  );
}

/**
 * Returns the section that `line` starts, if any, the `text` to keep, and the next `position`:
 * "belowHeading", "inList", "belowLabel" or "betweenSections". Only in the last does "Suture scissors" start a
 * section.
 */
function classifyLine(line, position) {
  if (line.trim() === '') {
    return { text: line, position: position === 'belowHeading' ? position : 'betweenSections' };
  }
  const isInList = position === 'belowHeading' || position === 'inList';
  const item = { text: line, position: isInList ? 'inList' : position };
  if (isInList && BULLET_PATTERN.test(line)) return item;

  const knownHeading = matchKnownHeading(line);
  if (knownHeading) return knownHeading;

  const [, label, rest] = line.match(LABELLED_LINE_PATTERN) ?? [];
  const isOtherLabel =
    label && line.includes(':') && position !== 'belowHeading' && !SUBDIVISION_PATTERN.test(label);
  if (isOtherLabel && rest === '') {
    return { sectionKey: FALLBACK_SECTION_KEY, text: line, position: 'belowHeading' };
  }
  if (isOtherLabel && !isInList) {
    return { sectionKey: FALLBACK_SECTION_KEY, text: line, position: 'belowLabel' };
  }
  return position === 'betweenSections'
    ? { ...item, sectionKey: findLeadingHeading(line)?.sectionKey }
    : item;
}

/** Sorts pasted notes into `{ title, sections, gloveSize }`. */
export function parseNotes(pastedText) {
  const lines = pastedText
    .trim()
    .split(/\r\n|[\r\n\u2028\u2029]/)
    .map((line) => line.trimEnd());
  const hasTitle =
    lines[0].length <= MAX_TITLE_LENGTH && !classifyLine(lines[0], 'betweenSections').sectionKey;
  const gloveSize = lines.join('\n').match(GLOVES_PATTERN)?.[1].trim() ?? '';
  const title = hasTitle ? lines.shift().trim() : '';

  const linesBySection = mapValues(COLLECTIONS.procedures.defaults.sections, () => []);
  let sectionKey = FALLBACK_SECTION_KEY;
  let position = 'betweenSections';
  for (const line of lines) {
    const classification = classifyLine(line, position);
    sectionKey = classification.sectionKey ?? sectionKey;
    position = classification.position;
    if (classification.text !== null) linesBySection[sectionKey].push(classification.text);
  }
  return {
    title,
    gloveSize,
    sections: mapValues(linesBySection, (sectionLines) => sectionLines.join('\n').trim()),
  };
}
