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

test('a misspelled word gets "No matches" and a suggestion that can be tapped', async () => {
  await fillField('Search everything', 'kerison');
  await findHeading("No matches for 'kerison'");

  await pressButton('Did you mean kerrison?');

  expect(await screen.findByText('3 results')).toBeVisible();
});
