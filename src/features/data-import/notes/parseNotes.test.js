import fc from 'fast-check';
import pickBy from 'lodash/pickBy';

import { parseNotes } from './parseNotes';

test.each([
  ['a heading alone', 'SUTURES\n2-0 Vicryl', { sutures: '2-0 Vicryl' }],
  [
    'a subheading right below a heading',
    'Meds:\nOn field:\nMarcaine',
    { medications: 'On field:\nMarcaine' },
  ],
  [
    'a list after a blank line',
    'Instruments:\n\n- Suture scissors',
    { instruments: '- Suture scissors' },
  ],
  [
    'a list that starts on the heading’s line',
    'Instruments: major\nSuture scissors',
    { instruments: 'major\nSuture scissors' },
  ],
  [
    'numbered headings',
    '1. Position: supine\n2. Meds: TXA',
    { positioning: 'supine', medications: 'TXA' },
  ],
  ['a Markdown heading', '## Meds:\nTXA', { medications: 'TXA' }],
  ['a heading that leads a line', 'position: supine', { positioning: 'supine' }],
  [
    'leading headings without colons',
    'Bed turned 90\nPrep Betadine',
    { positioning: 'Bed turned 90', prepDrape: 'Prep Betadine' },
  ],
  ['a synonym, which stays', 'Local: 1% lidocaine', { medications: 'Local: 1% lidocaine' }],
  [
    'another known heading',
    'Meds\nTXA\nRep: Sam',
    { medications: 'TXA', specialSteps: 'Rep: Sam' },
  ],
  [
    'an unknown heading',
    'Meds\nTXA\nQuirks:\nHums',
    { medications: 'TXA', specialSteps: 'Quirks:\nHums' },
  ],
  [
    'an unknown heading among one-line sections',
    'Meds: TXA\nQuirks: hums',
    { medications: 'TXA', specialSteps: 'Quirks: hums' },
  ],
  [
    'an item that starts like a heading',
    'Instruments\nSuture scissors',
    { instruments: 'Suture scissors' },
  ],
  [
    'a bulleted item that reads like a heading',
    'Equipment\n- Table\n- Bovie',
    { equipment: '- Table\n- Bovie' },
  ],
  [
    'the layers of a closure',
    'Sutures\nFascia: 0 PDS\nSkin:\nStaples',
    { sutures: 'Fascia: 0 PDS\nSkin:\nStaples' },
  ],
])('sorts %s', (_name, text, expectedSections) => {
  expect(pickBy(parseNotes(text).sections)).toEqual(expectedSections);
});

test('the first line is the title unless it is a heading', () => {
  expect(parseNotes('Total knee\r\nMeds: TXA').title).toBe('Total knee');
});

test.each(['Gloves: 7.5 ortho', 'glove size 7.5 ortho', 'GLOVES\n7.5 ortho'])(
  'offers the glove size in %j',
  (text) => {
    expect(parseNotes(text).gloveSize).toBe('7.5 ortho');
  },
);

test('no line is dropped or reworded, apart from the sections’ own names', () => {
  const contentArbitrary = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.string(),
    fc.constantFrom(
      'Local: lidocaine',
      'Drapes',
      'Dressings:',
      'Gloves 7',
      'Suture scissors',
      'Meds 王',
      'Sutures?',
      '- 2-0 Vicryl',
    ),
  );
  const lineArbitrary = fc.oneof(
    contentArbitrary.map((content) => ({ typed: content, expected: content })),
    fc.constantFrom('SUTURES', 'Meds:', 'Prep/drape').map((typed) => ({ typed, expected: '' })),
    contentArbitrary.map((content) => ({
      typed: `Equipment: 1 ${content}`,
      expected: `1 ${content}`,
    })),
  );
  const normalizeLines = (lines) =>
    lines
      .map((line) => line.trim())
      .filter(Boolean)
      .sort();

  const property = fc.property(fc.array(lineArbitrary), (lines) => {
    const { title, sections } = parseNotes(lines.map(({ typed }) => typed).join('\n'));
    const actualLines = [title, ...Object.values(sections)].join('\n').split('\n');

    expect(normalizeLines(actualLines)).toEqual(
      normalizeLines(lines.map(({ expected }) => expected)),
    );
  });

  fc.assert(property, { seed: 1, numRuns: 2000 });
});
