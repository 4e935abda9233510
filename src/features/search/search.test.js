import { findSnippet, splitByMatches } from './highlighting';
import { searchDocuments } from './searchDocuments';
import { createSearchIndex } from './searchIndex';
import { suggestQuery } from './suggestQuery';
import { CHEN, KNEE_CARD, ORTIZ } from '../../../tests/support/fixtures.mjs';
import { buildRecord, buildRecords } from '../../../tests/support/records';

async function findIds(values, query) {
  const documents = await createSearchIndex().indexRecords(buildRecords(values));
  return searchDocuments(documents, query).flatMap(({ records }) => records.map(({ id }) => id));
}

const findInNote = (body, query) => findIds({ journalNotes: [{ id: 'note', body }] }, query);

test.each([
  ['BERGSTROM', 'Bergström'],
  ['álv', 'Alvarez'],
  ['vic 2-0', '2-0 Vicryl'],
  ['3-0', '3/0 silk'],
  ['3/0', '3.0 silk'],
  ['3.0', '3-0 silk'],
  ['3-0', 'Monocryl-3-0'],
  ['CT1', 'Vicryl CT-1'],
  ['ct-1', 'Vicryl CT1'],
  ['#10', '10 blade'],
  ['10', '#10 blade'],
  ['7.5', 'gloves 7 1/2'],
  ['7 1/2', 'gloves 7½'],
  ['7½', 'gloves 7.5'],
  ['.25', '0.25% Marcaine'],
  ['30ml', '30 mL'],
  ['obrien', 'O’Brien'],
  ['c arm', 'C-arm'],
  ['5550104471', '(555) 010-4471'],
  ['(555) 010-4471', '5550104471'],
  ['555.010.4471', '555-010-4471'],
  ['+1 555 010 4471', '555-010-4471'],
  ['tray (big', 'tray (big)'],
  ['**', 'count **twice**'],
  ['\\(', 'a \\( b'],
])('"%s" finds "%s"', async (query, text) => {
  expect(await findInNote(text, query)).toEqual(['note']);
});

test.each([
  ['#2 vicryl', '2-0 Vicryl'],
  ['0 vicryl', '2-0 Vicryl'],
  ['#1 vicryl', '2-0 Vicryl CT-1 x1'],
  ['2-0 vicryl', '#2 Vicryl'],
  ['1-0', '11-0 nylon'],
  ['10', '10-0 nylon'],
  ['#1', '#10 blade'],
  ['rison', 'Kerrison'],
  ['.*', 'anything'],
])('"%s" does not find "%s"', async (query, text) => {
  expect(await findInNote(text, query)).toEqual([]);
});

test('a surname plus a word finds that surgeon’s card', async () => {
  const procedures = [KNEE_CARD, { ...KNEE_CARD, id: 'other', surgeonIds: ['chen'] }];

  expect(await findIds({ surgeons: [ORTIZ, CHEN], procedures }, 'knee ortiz')).toEqual(['knee']);
});

test('a card is found by its code', async () => {
  expect(await findIds({ procedures: [KNEE_CARD] }, '274')).toEqual(['knee']);
});

test('a photo is found by its caption', async () => {
  const photos = [{ id: 'photo', procedureId: 'knee', caption: 'Saw on the left' }];

  expect(await findIds({ procedures: [KNEE_CARD], photos }, 'saw')).toEqual(['photo']);
});

test('deleted records are not found', async () => {
  expect(await findIds({ surgeons: [{ ...ORTIZ, deleted: true }] }, 'ortiz')).toEqual([]);
});

test('title matches come first', async () => {
  const procedures = [
    { id: 'acl', title: 'ACL', sections: { positioning: 'Knee flexed' } },
    KNEE_CARD,
  ];

  expect(await findIds({ procedures }, 'knee')).toEqual(['knee', 'acl']);
});

test('an edit re-indexes only its own record', async () => {
  const searchIndex = createSearchIndex();
  const records = buildRecords({ surgeons: [CHEN, ORTIZ] });
  const before = await searchIndex.indexRecords(records);

  const surgeons = new Map(records.surgeons).set('ortiz', buildRecord('surgeons', ORTIZ));
  const after = await searchIndex.indexRecords({ ...records, surgeons });

  expect(after.surgeons.map((document, index) => document === before.surgeons[index])).toEqual([
    true,
    false,
  ]);
});

test.each([
  ['homan', 'hohmann'],
  ['2-0 vycril', '2-0 vicryl'],
  ['3-0 vicryl', null],
  ['rongeur', null],
])('the suggestion for "%s" is %j', async (query, expectedSuggestion) => {
  const searchIndex = createSearchIndex();
  const documents = await searchIndex.indexRecords(buildRecords({ procedures: [KNEE_CARD] }));

  expect(suggestQuery(query, documents, searchIndex.vocabulary)).toBe(expectedSuggestion);
});

test.each([
  ['kerr', 'a Kerrison', ['Kerr']],
  ['3-0 ct1', '3/0 silk CT-1', ['3/0', 'CT-1']],
])('"%s" highlights the right parts of "%s"', (query, text, expectedMatches) => {
  const matches = splitByMatches(text, query).filter(({ isMatch }) => isMatch);

  expect(matches.map((segment) => segment.text)).toEqual(expectedMatches);
});

test('the snippet is the matching line of the matching section', () => {
  expect(findSnippet('procedures', buildRecord('procedures', KNEE_CARD), 'hohm')).toEqual({
    field: 'sections.instruments',
    label: 'Instruments',
    text: 'Bent Hohmann x2',
  });
});
