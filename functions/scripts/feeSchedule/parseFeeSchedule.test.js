import { parseFeeSchedule } from './parseFeeSchedule.js';
import { buildFeeScheduleCsv, CODE_LINES } from '../../../tests/support/feeSchedule.js';

const NOW = Date.UTC(2026, 7, 1);
const CSV = buildFeeScheduleCsv();

test('reads the release and each code’s payability and assistant policy', () => {
  expect(parseFeeSchedule(CSV, NOW)).toMatchObject({
    release: 'July 2026',
    effectiveFrom: '2026-07-01',
    entries: [
      { code: '00100', payable: true, assistantPolicy: 'notApplicable' },
      {
        code: '27447',
        payable: true,
        assistantPolicy: 'payable',
        description: 'Knee example, total',
      },
      { code: '20930', payable: false },
    ],
  });
});

test.each([
  ['a byte order mark', `\uFEFF${CSV}`],
  ['semicolons', CSV.replace(/,(?! )/g, ';')],
  ['carriage returns', CSV.replaceAll('\r\n', '\r')],
  ['blank rows', CSV.replaceAll('\r\n', '\n,,,,,,\n\n')],
  ['dropped leading zeros', CSV.replace('00100', '100')],
  ['a final end-of-file row', `${CSV}\r\n\x1A,,,,,,`],
])('a file with %s gives the same result', (_name, text) => {
  expect(parseFeeSchedule(text, NOW)).toEqual(parseFeeSchedule(CSV, NOW));
});

test.each([
  [
    'the row without a modifier',
    ['71046,26,Part,N,0,9,0', '71046,,Whole,A,0,0,0', '71046,TC,Part,N,0,9,0'],
    'Whole',
  ],
  ['a modifier row if there is no other', ['86153,26,Part,A,0,0,0'], 'Part'],
])('a code is described by %s', (_name, lines, expectedDescription) => {
  const { entries } = parseFeeSchedule(buildFeeScheduleCsv([...CODE_LINES, ...lines]), NOW);

  expect(entries.at(-1).description).toBe(expectedDescription);
});

test.each([
  ['the QPP file', buildFeeScheduleCsv(CODE_LINES.slice(0, 2)), 'looks like the QPP file'],
  ['another CSV', 'Surgeon,Procedure\nOrtiz,Knee', 'has no HCPCS column'],
  ['an unknown status', CSV.replace(',B,', ',Z,'), 'Row 7 (20930) has the unknown status "Z"'],
  ['a future release', CSV.replace('July', 'October'), 'not in effect until 2026-10-01'],
  ['a missing column', CSV.replace('ASST', 'OTHER'), 'The column "ASST SURG" is missing'],
  ['a file that ends inside a row', CSV.slice(0, -8), 'Row 7 is incomplete'],
])('refuses %s', (_name, text, expectedMessage) => {
  expect(() => parseFeeSchedule(text, NOW)).toThrow(expectedMessage);
});
