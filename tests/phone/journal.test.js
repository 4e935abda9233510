import {
  fillField,
  findHeading,
  KNEE_CARD,
  KNEE_CASE,
  launchSignedIn,
  ORTIZ,
  pressButton,
  screen,
  typeWithoutBlur,
  waitUntilSynced,
} from '../support/phone';

const NOTE = { id: 'note', title: 'First spine day', body: 'Bone wax on a Penfield 4.' };

test('an untouched new note is discarded', async () => {
  await launchSignedIn({}, 'journal');

  await pressButton('Add note');
  await pressButton('Back');

  expect(await screen.findByText('No notes yet')).toBeVisible();
});

test('a new note is saved when the user leaves while typing', async () => {
  await launchSignedIn({}, 'journal');
  await pressButton('Add note');

  await typeWithoutBlur('Note', 'Ask for the C-arm early.');
  await pressButton('Back');

  expect(await screen.findByText('Ask for the C-arm early.')).toBeVisible();
});

describe('a note added from a card', () => {
  beforeEach(async () => {
    await launchSignedIn({ surgeons: [ORTIZ], procedures: [KNEE_CARD] }, 'procedures/:knee');
    await pressButton('Add note');
    await fillField('Title', 'New cement mixer');
    await pressButton('Back');
  });

  test('appears on that card', async () => {
    expect(await screen.findByText('New cement mixer')).toBeVisible();
  });

  test('appears with the card’s only surgeon', async () => {
    await pressButton(/^Dr. Ortiz · gloves/);
    await findHeading('Dr. Lena Ortiz');

    expect(screen.getByText('New cement mixer')).toBeVisible();
  });
});

test.each([
  ['Surgeon', /Dr. Lena Ortiz/, 'Surgeon: Dr. Ortiz'],
  ['Appointment', /Case with Dr. Ortiz/, /^Appointment: .* 7:30 AM/],
])('a note can be linked through its %s chip', async (label, optionName, expectedName) => {
  await launchSignedIn(
    { surgeons: [ORTIZ], appointments: [KNEE_CASE], journalNotes: [NOTE] },
    'journal/:note',
  );

  await pressButton(`Link ${label}`);
  await pressButton(optionName);

  expect(await screen.findByRole('button', { name: expectedName })).toBeVisible();
});

test('a link to a deleted card shows as "(deleted)"', async () => {
  const records = {
    procedures: [{ ...KNEE_CARD, deleted: true }],
    journalNotes: [{ ...NOTE, procedureId: 'knee' }],
  };

  await launchSignedIn(records, 'journal');

  expect(await screen.findByText('Total knee arthroplasty (deleted)')).toBeVisible();
});

test('a body of 50,000 characters syncs whole', async () => {
  const account = await launchSignedIn({ journalNotes: [NOTE] }, 'journal/:note');

  await fillField('Note', 'é'.repeat(50_000));
  await waitUntilSynced();

  expect((await account.readRecord('journalNotes', 'note')).body).toHaveLength(50_000);
});

test('acceptance 8: a title edited elsewhere appears without a refresh', async () => {
  const account = await launchSignedIn({ journalNotes: [NOTE] }, 'journal/:note');

  await account.updateRecord('journalNotes', 'note', { title: 'Second spine day' });

  expect(await screen.findByDisplayValue('Second spine day')).toBeVisible();
});
