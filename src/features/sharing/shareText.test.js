import fc from 'fast-check';
import times from 'lodash/times';

import { formatShareText, formatSmsText } from './shareText';
import { buildPhotos, HIP_CARD, KNEE_CARD, ORTIZ } from '../../../tests/support/fixtures.mjs';
import { buildRecord } from '../../../tests/support/records';

const PHOTOS = buildPhotos(5).map((photo) => buildRecord('photos', photo));
const PHOTO_URLS = Object.fromEntries(
  PHOTOS.map(({ id }) => [id, `https://cards.example.org/p/${'a'.repeat(20)}`]),
);

function buildContent(medications) {
  const knee = buildRecord('procedures', {
    ...KNEE_CARD,
    sections: { medications, equipment: 'Bovie' },
  });
  return {
    surgeons: [buildRecord('surgeons', ORTIZ)],
    cards: [
      { procedure: knee, photos: PHOTOS },
      { procedure: buildRecord('procedures', HIP_CARD), photos: [] },
    ],
    includesContact: true,
    includesPreferences: true,
  };
}

const LONG_CONTENT = buildContent(times(100, () => 'Heparin 5,000 units in 500 mL').join('\n'));

test('a short text message is not cut', () => {
  expect(formatSmsText(buildContent('TXA'))).toBe(formatShareText(buildContent('TXA')));
});

test('a cut text message names what was left out and points to e-mail', () => {
  expect(formatSmsText(LONG_CONTENT).split('\n').at(-1)).toBe(
    'Cut short. Left out: the rest of Medications, Equipment, Total hip, anterior. Ask me to send it all by e-mail.',
  );
});

test('a cut text message keeps its five links', () => {
  expect(formatSmsText(LONG_CONTENT, PHOTO_URLS).match(/https:/g)).toHaveLength(5);
});

test('a text message has at most 1,500 characters, in whole lines', () => {
  const linesArbitrary = fc.array(fc.string({ maxLength: 400, size: 'max' }), { maxLength: 20 });
  const property = fc.property(linesArbitrary, (lines) => {
    const content = buildContent(lines.join('\n'));
    const text = formatSmsText(content, PHOTO_URLS);
    const [keptText] = text.split('\n\nCut short.');

    expect(text.length).toBeLessThanOrEqual(1500);
    expect(`${formatShareText(content, PHOTO_URLS)}\n`.startsWith(`${keptText}\n`)).toBe(true);
  });

  fc.assert(property, { seed: 1 });
});
