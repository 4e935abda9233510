import {
  disconnectNetwork,
  fillField,
  findHeading,
  KNEE_CARD,
  launchSignedIn,
  ORTIZ,
  pressButton,
  screen,
} from '../support/phone';

beforeEach(async () => {
  await launchSignedIn(
    {
      surgeons: [{ ...ORTIZ, generalPreferences: 'Calls the Kerrison a punch' }],
      procedures: [{ ...KNEE_CARD, sections: { instruments: 'Major tray\nKerrison 3 mm' } }],
      journalNotes: [
        { id: 'note', title: 'Spine day', body: 'Wipe the Kerrison after every bite' },
      ],
    },
    'search',
  );
  disconnectNetwork();
});

test('acceptance 10: "kerr" gives 3 results grouped by type', async () => {
  await fillField('Search everything', 'kerr');

  expect(await screen.findByText('3 results')).toBeVisible();
  expect(await findHeading('Surgeons · 1')).toBeVisible();
  expect(await findHeading('Procedures · 1')).toBeVisible();
  expect(await findHeading('Journal · 1')).toBeVisible();
});

test('a result names its field and opens its card', async () => {
  await fillField('Search everything', 'kerr');

  await pressButton(/Instruments: Kerrison 3 mm/);

  expect(await findHeading(KNEE_CARD.title)).toBeVisible();
});

test('one character does not start a search', async () => {
  await fillField('Search everything', 'k');

  expect(await findHeading('Find anything')).toBeVisible();
});

test('an unknown word gets "No matches"', async () => {
  await fillField('Search everything', 'rongeur');

  expect(await findHeading("No matches for 'rongeur'")).toBeVisible();
});

test('a misspelled word gets a suggestion that can be tapped', async () => {
  await fillField('Search everything', 'kerison');

  await pressButton('Did you mean kerrison?');

  expect(await screen.findByText('3 results')).toBeVisible();
});
