import { buildChecklist } from './buildChecklist';
import { COLLECTIONS } from '../../domain/collections';

const EMPTY_SECTIONS = COLLECTIONS.procedures.defaults.sections;

function buildRows(sections, baseline = sections) {
  return buildChecklist(
    { ...EMPTY_SECTIONS, ...sections },
    { ...EMPTY_SECTIONS, ...baseline },
  ).flatMap(({ rows }) => rows);
}

test.each([
  ['- Major tray', 'Major tray'],
  ['•Major tray', 'Major tray'],
  ['  * [ ] Major tray', 'Major tray'],
  ['-20 °C slush', '-20 °C slush'],
  ['#10 blade', '#10 blade'],
  ['0.25% Marcaine', '0.25% Marcaine'],
])('the line "%s" is shown as "%s"', (line, expectedText) => {
  expect(buildRows({ instruments: line })).toMatchObject([{ text: expectedText }]);
});

test('a line that ends in a colon is a subheading without a checkbox', () => {
  expect(buildRows({ instruments: 'Ports:' })).toMatchObject([
    { isSubheading: true, isCheckable: false },
  ]);
});

test.each([
  ['instruments', 'Revision set, Have Available', true],
  ['sutures', '0 PDS, do not open', true],
  ['equipment', 'Suction irrigator PRN', true],
  ['medications', 'Heparin PRN', false],
  ['medications', 'Hold heparin', false],
])('in %s, "%s" has the "Don’t open" badge: %s', (sectionKey, line, staysUnopened) => {
  expect(buildRows({ [sectionKey]: line })).toMatchObject([{ staysUnopened }]);
});

test('lines are marked as removed, changed or added since the baseline', () => {
  const rows = buildRows({ sutures: 'B\nC2\nD\nE' }, { sutures: 'A\nB\nC\nD' });

  expect(rows.map(({ text, change }) => `${text} ${change ?? 'same'}`)).toEqual([
    'A removed',
    'B same',
    'C2 changed',
    'D same',
    'E added',
  ]);
});

test('two identical lines are checked separately', () => {
  const [firstRow, secondRow] = buildRows({ sutures: '0 PDS\n0 PDS' });

  expect(firstRow.id).not.toBe(secondRow.id);
});
