/** The sections of a procedure card, in display order. `field` is the path used in field changes. */
export const SECTIONS = [
  { key: 'positioning', label: 'Positioning' },
  { key: 'prepDrape', label: 'Prep/drape' },
  { key: 'instruments', label: 'Instruments' },
  { key: 'sutures', label: 'Sutures' },
  { key: 'medications', label: 'Medications' },
  { key: 'equipment', label: 'Equipment' },
  { key: 'specialSteps', label: 'Special steps' },
].map((section) => ({ ...section, field: `sections.${section.key}` }));

/** Converts `{ sutures: '…' }` to field values such as `{ 'sections.sutures': '…' }`. */
export function flattenSections(sections) {
  return Object.fromEntries(SECTIONS.map(({ key, field }) => [field, sections[key] ?? '']));
}
