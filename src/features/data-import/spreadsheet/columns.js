import { COLLECTIONS } from '../../../domain/collections';
import { SECTIONS } from '../../../domain/sections';
import { findHeading, normalizeHeading } from '../headings';

export const SURGEON_FIELDS = Object.keys(COLLECTIONS.surgeons.textFields);
export const SECTION_KEYS = SECTIONS.map(({ key }) => key);

export const NAME_TARGETS = ['surgeonName', 'firstName', 'lastName'];
export const IDENTIFYING_TARGETS = [...NAME_TARGETS, 'title'];

/** What a column can be imported as. */
export const COLUMN_TARGETS = [
  { id: 'surgeonName', title: 'Surgeon’s name' },
  ...SURGEON_FIELDS.map((id) => ({ id, title: COLLECTIONS.surgeons.textFields[id].label })),
  { id: 'title', title: 'Procedure' },
  { id: 'code', title: 'Procedure code' },
  ...SECTIONS.map(({ key, label }) => ({ id: key, title: label })),
  { id: 'item', title: 'Item' },
  { id: 'category', title: 'Item’s category' },
  { id: 'quantity', title: 'Item’s quantity' },
  { id: 'text', title: 'Keep as text' },
  { id: 'ignored', title: 'Don’t import' },
];

// Several columns can fill one of these; a second column for any other target is kept as text.
const REPEATABLE_TARGETS = [...SECTION_KEYS, 'generalPreferences', 'text'];

const HEADERS_BY_TARGET = {
  surgeonName: [
    'surgeon',
    'surgeon name',
    'doctor',
    'dr',
    'physician',
    'provider',
    'attending',
    'name',
    'full name',
  ],
  firstName: ['first name', 'firstname', 'first', 'given name'],
  lastName: ['last name', 'lastname', 'last', 'surname'],
  specialty: ['specialty', 'speciality', 'service'],
  hospital: ['hospital', 'facility'],
  phone: ['phone', 'phone number', 'telephone', 'cell', 'mobile'],
  email: ['email', 'e mail', 'email address'],
  gloveSize: ['glove', 'glove size'],
  generalPreferences: ['general preferences', 'preferences'],
  title: ['procedure', 'procedure name', 'case', 'surgery', 'operation', 'card', 'title'],
  code: ['code', 'procedure code', 'cpt', 'cpt code', 'hcpcs'],
  item: ['item', 'item name', 'item description', 'description'],
  category: ['category', 'section', 'type', 'item type'],
  quantity: ['quantity', 'qty', 'count'],
};

const TARGETS_BY_HEADER = new Map(
  Object.entries(HEADERS_BY_TARGET).flatMap(([target, headers]) =>
    headers.map((header) => [normalizeHeading(header), target]),
  ),
);

export function findColumnTarget(header) {
  const heading = findHeading(header);
  // A column such as "Dressings" is kept as text, so that it keeps its name under Special steps.
  const isSection = heading && (heading.isSectionName || heading.sectionKey !== 'specialSteps');
  return (
    TARGETS_BY_HEADER.get(normalizeHeading(header)) ?? (isSection ? heading.sectionKey : 'text')
  );
}

export function matchColumns(headers) {
  const targets = headers.map(findColumnTarget);
  return targets.map((target, index) =>
    REPEATABLE_TARGETS.includes(target) || targets.indexOf(target) === index ? target : 'text',
  );
}
