import { normalizeText } from '../../domain/text';

// `names` mean the whole section. `topics` mean a part of it, so they stay in the text as headings.
const SECTION_HEADINGS = {
  positioning: { names: ['positioning', 'position', 'patient position'], topics: ['bed', 'table'] },
  prepDrape: {
    names: ['prep drape', 'prep and drape', 'prep and draping'],
    topics: ['prep', 'skin prep', 'drape', 'draping'],
  },
  instruments: { names: ['instrument', 'instrumentation'], topics: ['tray', 'pan'] },
  sutures: { names: ['suture'], topics: ['closing', 'closure'] },
  medications: { names: ['medication', 'med', 'drug'], topics: ['local'] },
  equipment: { names: ['equipment'], topics: ['supply', 'supplies', 'room setup', 'room set up'] },
  specialSteps: {
    names: ['special step', 'special instruction'],
    topics: [
      'dressing',
      'rep',
      'note',
      'specimen',
      'music',
      'anesthesia',
      'implant',
      'glove',
      'glove size',
    ],
  },
};

/** Reduces a heading to lower-case words without punctuation or a plural "s". */
export function normalizeHeading(text) {
  return normalizeText(text)
    .replace('(s)', '')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim()
    .replace(/s$/, '');
}

const HEADINGS = new Map(
  Object.entries(SECTION_HEADINGS).flatMap(([sectionKey, { names, topics }]) =>
    [...names, ...topics].map((heading) => [
      normalizeHeading(heading),
      { sectionKey, isSectionName: names.includes(heading) },
    ]),
  ),
);

/** Returns `{ sectionKey, isSectionName }` if `text` is a known heading. */
export function findHeading(text) {
  return HEADINGS.get(normalizeHeading(text));
}
