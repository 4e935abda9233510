import { readFileSync } from 'node:fs';

import pickBy from 'lodash/pickBy';

import { splitFullName } from './surgeonMatching';
import { createOfflineStore, importFile, readFileContent } from '../../../../tests/support/imports';
import { buildCreateChanges, buildUpdateChanges } from '../../../domain/changes';
import { buildDeleteChanges } from '../../../domain/deletion';
import { selectSortedProcedures, selectSortedSurgeons } from '../../../domain/selectors';

const CARD_CSV =
  'Surgeon,Procedure,CPT,Sutures,Dressing\nSofía Álvarez,Knee,27447,"2-0 Vicryl\nStaples",Aquacel';
const EXPECTED_CARDS = [
  {
    title: 'Knee',
    code: '27447',
    surgeons: ['Álvarez'],
    sutures: '2-0 Vicryl\nStaples',
    specialSteps: 'Dressing: Aquacel',
  },
];

let store;

beforeEach(() => {
  store = createOfflineStore();
});

const importCsv = (text) => importFile(store, 'cards.csv', text);
const listSurgeons = () => selectSortedSurgeons(store.getState().records.surgeons);
const listProcedures = () => selectSortedProcedures(store.getState().records.procedures);

function listCards() {
  return listProcedures().map(({ title, code, sections, surgeonIds }) =>
    pickBy({
      title,
      code,
      surgeons: surgeonIds.map((id) => store.getRecord('surgeons', id).lastName),
      ...sections,
    }),
  );
}

test.each([
  ['a clean file', CARD_CSV],
  ['semicolons', CARD_CSV.replaceAll(',', ';')],
  ['tabs', CARD_CSV.replaceAll(',', '\t')],
  ['a byte order mark and CRLF', `\uFEFF${CARD_CSV.replaceAll('\n', '\r\n')}`],
  ['title and blank rows', `Surgeons\nMy cards, 2026\n\n${CARD_CSV.replaceAll(',', ';')}\n;;;\n`],
  ['a rule and a total row', `${CARD_CSV}\n---\nTotal,1`],
  ['a code formatted as a number', CARD_CSV.replace('27447', '"27,447.0"')],
  ['upper-case headers', CARD_CSV.replace(/^.*/, (header) => header.toUpperCase())],
])('a row per card is imported from %s', async (_name, text) => {
  await importCsv(text);

  expect(listCards()).toEqual(EXPECTED_CARDS);
});

test('a workbook gives the same cards as its CSV', async () => {
  await importFile(store, 'Cards.XLSX', readFileSync('tests/support/files/cards.xlsx'));

  expect(listCards()).toEqual(EXPECTED_CARDS);
});

test('a row per surgeon keeps an unmatched column in the preferences', async () => {
  await importCsv('Last name,First name,Gloves,Music\nOrtiz,Lena,6.5,Motown');

  expect(listSurgeons()).toMatchObject([
    { firstName: 'Lena', gloveSize: '6.5', generalPreferences: 'Music: Motown' },
  ]);
});

test('rows per item are grouped into cards, however the surgeon is written', async () => {
  await importCsv(
    'Surgeon,Procedure,Suture,Quantity\n"Ortiz, Lena",Knee,0 PDS,2\nDr. Lena Ortiz,knee,Staples,\n,,3-0 nylon,1\nORTIZ,Hip,Silk,1',
  );

  expect(listSurgeons()).toHaveLength(1);
  expect(listCards().map(({ sutures }) => sutures)).toEqual([
    'Silk x1',
    '0 PDS x2\nStaples\n3-0 nylon x1',
  ]);
});

test('an item goes to the section of its category', async () => {
  await importCsv('Procedure,Category,Item\nKnee,Meds,TXA\nKnee,Implants,Size 4');

  expect(listCards()).toMatchObject([{ medications: 'TXA', specialSteps: 'Implants: Size 4' }]);
});

test('a surgeon named once applies to the cards below, as with merged cells', async () => {
  await importCsv(
    'Surgeon,Procedure,Meds\nOrtiz,Knee,\n,Hip,Heparin\nNovak,Knee,\n,Hip,No heparin',
  );

  expect(listCards().slice(0, 2)).toMatchObject([
    { surgeons: ['Ortiz'], medications: 'Heparin' },
    { surgeons: ['Novak'], medications: 'No heparin' },
  ]);
});

test('a dose stays on the line of its drug', async () => {
  await importCsv('Procedure,Medication,Dose\nKnee,Lidocaine,10 mL\nKnee,Marcaine,10 mL');

  expect(listCards()).toMatchObject([
    { medications: 'Lidocaine (Dose: 10 mL)\nMarcaine (Dose: 10 mL)' },
  ]);
});

test('a workbook’s percentages and times are imported as they are shown', async () => {
  await importFile(store, 'formats.xlsx', readFileSync('tests/support/files/formats.xlsx'));

  expect(listCards()).toMatchObject([{ medications: 'Marcaine (Strength: 0.25%) (Time: 07:30)' }]);
});

test('a suture size that became a date is reported', async () => {
  const { problems } = await importCsv('Procedure,Suture,Size\nKnee,Vicryl,Mar-00');

  expect(problems).toMatchObject([{ reason: expect.stringContaining('turned into a date') }]);
});

test('one surgeon’s row does not change a card that is shared with another', async () => {
  store.commitChanges([
    ...buildCreateChanges('surgeons', 'ortiz', { lastName: 'Ortiz' }),
    ...buildCreateChanges('procedures', 'knee', { title: 'Knee', surgeonIds: ['ortiz', 'novak'] }),
  ]);

  const { items } = await importCsv('Surgeon,Procedure,Meds\nOrtiz,Knee,Heparin');

  expect(items.at(-1)).toMatchObject({ changes: [], keptLabels: ['Medications'] });
});

test('a data row is not mistaken for unfamiliar column names', async () => {
  const { sheets } = await readFileContent(
    'a.csv',
    'Who,What,Group\nOrtiz,Knee,Saw\nOrtiz,Knee,Suture',
  );

  expect(sheets[0].table.headers).toEqual(['Who', 'What', 'Group']);
});

test('an existing surgeon is reused', async () => {
  store.commitChanges(
    buildCreateChanges('surgeons', 'existing', { firstName: 'Sofia', lastName: 'Alvarez' }),
  );

  await importCsv(CARD_CSV);

  expect(listProcedures()).toMatchObject([{ surgeonIds: ['existing'] }]);
});

test('a second import duplicates nothing', async () => {
  await importCsv(CARD_CSV);

  await importCsv(CARD_CSV);

  expect(listCards()).toEqual(EXPECTED_CARDS);
});

test('a second import keeps a newer edit', async () => {
  await importCsv(CARD_CSV);
  store.commitChanges(
    buildUpdateChanges('procedures', listProcedures()[0], { title: 'TKA', 'sections.sutures': '' }),
  );

  await importCsv(CARD_CSV);

  expect(listProcedures()).toMatchObject([{ title: 'TKA', sections: { sutures: '' } }]);
});

test('a card that was imported and deleted can be imported again', async () => {
  await importCsv(CARD_CSV);
  store.commitChanges(buildDeleteChanges('procedures', listProcedures()[0]));

  await importCsv(CARD_CSV);

  expect(listCards()).toEqual(EXPECTED_CARDS);
});

test('invalid rows are listed with their number and reason, and the others are imported', async () => {
  const { problems } = await importCsv(
    'Surgeon,Procedure,Code\nKim,Hip,\n\nAmy Kim,Knee,\nBo Kim,,\nAmy Kim,Toe,27447-AS',
  );

  expect(problems).toMatchObject([
    { title: 'Row 2', reason: 'More than one surgeon is named Kim. Add the first name.' },
    { title: 'Row 6', reason: 'Leave out the modifier and enter just 27447.' },
  ]);
  expect(listCards()).toMatchObject([{ title: 'Knee' }]);
});

test.each([
  ['Dr. Lena Ortiz, MD', 'Lena', 'Ortiz'],
  ['Maria de la Cruz', 'Maria', 'de la Cruz'],
  ['Ortiz L.', 'L.', 'Ortiz'],
  ['Lena Ortiz DO, FAAOS (hand)', 'Lena', 'Ortiz'],
  ['Minh Do', 'Minh', 'Do'],
  ['Al Smith, Jr.', 'Al', 'Smith Jr.'],
  ['Dr Ortiz', '', 'Ortiz'],
])('"%s" is split into "%s" and "%s"', (fullName, firstName, lastName) => {
  expect(splitFullName(fullName)).toMatchObject({ firstName, lastName });
});

test.each([
  [
    'an unclosed quote',
    'a.csv',
    'Surgeon,Notes\nOrtiz,"cold\nChen,warm',
    'Row 2 has a quotation mark',
  ],
  ['an empty file', 'a.csv', '', 'no rows'],
  ['20,001 rows', 'a.csv', `Surgeon\n${'Ortiz\n'.repeat(20_001)}`, 'more than 20,000 rows'],
  ['more than 10 MB', 'a.csv', Buffer.alloc(10 * 1024 * 1024 + 1), 'over 10 MB'],
  ['a damaged workbook', 'a.xlsx', 'text', 'damaged'],
  ['another file type', 'a.pdf', 'text', 'Choose a CSV or Excel'],
])('refuses %s', async (_name, fileName, content, expectedMessage) => {
  await expect(readFileContent(fileName, content)).rejects.toThrow(expectedMessage);
});
