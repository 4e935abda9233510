import {
  CHEN,
  chooseMenuAction,
  fakeDevice,
  fillField,
  findHeading,
  HIP_CARD,
  KNEE_CARD,
  KNEE_CASE,
  launchSignedIn,
  ORTIZ,
  pressButton,
  runRowAction,
  screen,
  waitFor,
  waitUntilSynced,
} from '../support/phone';

const RECORDS = { surgeons: [ORTIZ, CHEN], procedures: [KNEE_CARD] };

describe('linking from a surgeon', () => {
  let account;

  beforeEach(async () => {
    account = await launchSignedIn(RECORDS, 'surgeons/:chen');
    await pressButton('Link procedure');
  });

  test('links an existing card on both sides', async () => {
    await pressButton(/Existing card/);
    await pressButton(/Total knee/);
    await screen.findByText('Procedures · 1');
    await waitUntilSynced();

    expect((await account.readRecord('surgeons', 'chen')).procedureIds).toEqual([
      account.getId('knee'),
    ]);
    expect((await account.readRecord('procedures', 'knee')).surgeonIds).toContain(
      account.getId('chen'),
    );
  });

  test('creates a new card for the surgeon', async () => {
    await pressButton(/New card/);
    await fillField('Title (required)', 'Carotid endarterectomy');
    await pressButton('Save');

    expect(await findHeading('Carotid endarterectomy')).toBeVisible();
    expect(screen.getByText('Dr. Chen')).toBeVisible();
  });

  test('copies another surgeon’s card for this surgeon only', async () => {
    await pressButton(/Copy of another card/);
    await pressButton(/Total knee/);

    expect(await screen.findByLabelText('Sutures')).toHaveDisplayValue(KNEE_CARD.sections.sutures);
    expect(screen.queryByText(/Dr. Ortiz/)).not.toBeOnTheScreen();
  });
});

test('unlinks a card from the surgeon’s side', async () => {
  await launchSignedIn(RECORDS, 'surgeons/:ortiz');

  await runRowAction(/Total knee/, 'Unlink');

  expect(await screen.findByText('Procedures · 0')).toBeVisible();
});

test('links a surgeon from the card’s side', async () => {
  await launchSignedIn(RECORDS, 'procedures/:knee');

  await chooseMenuAction('Link to surgeon');
  await pressButton(/Dr. Wei Chen/);

  expect(await screen.findByText('Dr. Chen')).toBeVisible();
});

test('unlinks a surgeon from the card’s side', async () => {
  const account = await launchSignedIn(RECORDS, 'procedures/:knee');

  await chooseMenuAction('Unlink a surgeon');
  await pressButton(/Dr. Lena Ortiz/);

  await waitFor(async () =>
    expect(await account.readRecord('surgeons', 'ortiz')).toMatchObject({ procedureIds: [] }),
  );
});

test('the card shows its surgeon’s gloves and general preferences', async () => {
  await launchSignedIn(RECORDS, 'procedures/:knee');

  expect(screen.getByText('Dr. Ortiz · gloves 6.5')).toBeVisible();
  expect(screen.getByText(ORTIZ.generalPreferences)).toBeVisible();
});

test('a shared card can be split off for one of its surgeons', async () => {
  const sharedCard = { ...KNEE_CARD, surgeonIds: ['ortiz', 'chen'] };
  const account = await launchSignedIn(
    { ...RECORDS, procedures: [sharedCard] },
    'procedures/:knee',
  );

  await pressButton('Make a separate card for one');
  await pressButton(/Dr. Wei Chen/);
  await screen.findByText(/This is the copy/);
  await waitUntilSynced();

  const surgeonIdLists = (await account.listRecords('procedures')).map(
    ({ surgeonIds }) => surgeonIds,
  );
  expect(surgeonIdLists.sort()).toEqual([[account.getId('chen')], [account.getId('ortiz')]]);
});

test('splitting a card off moves that surgeon’s upcoming case to the copy', async () => {
  const procedures = [{ ...KNEE_CARD, surgeonIds: ['ortiz', 'chen'] }];
  const account = await launchSignedIn(
    { ...RECORDS, procedures, appointments: [KNEE_CASE] },
    'procedures/:knee',
  );

  await pressButton('Make a separate card for one');
  await pressButton(/Dr. Lena Ortiz/);
  await screen.findByText(/This is the copy/);
  await waitUntilSynced();

  const [copyId] = (await account.readRecord('surgeons', 'ortiz')).procedureIds;
  expect(await account.readRecord('appointments', 'case')).toMatchObject({ procedureId: copyId });
});

test('the screen stays awake only while the card is in front', async () => {
  await launchSignedIn(RECORDS, 'procedures/:knee');
  await waitFor(() => expect(fakeDevice.wakeLockTags.size).toBe(1));

  await pressButton(/Dr. Ortiz/);

  await waitFor(() => expect(fakeDevice.wakeLockTags.size).toBe(0));
});

describe('the list, filtered by surgeon', () => {
  let account;

  beforeEach(async () => {
    account = await launchSignedIn(
      { ...RECORDS, procedures: [KNEE_CARD, { ...HIP_CARD, surgeonIds: ['chen'] }] },
      'procedures',
    );
    await pressButton(/Filter by surgeon/);
    await pressButton(/Dr. Wei Chen/);
    await screen.findByLabelText('Filter by surgeon: Dr. Wei Chen');
  });

  test('shows only that surgeon’s cards', () => {
    expect(screen.getByText(/^Total/)).toHaveTextContent(HIP_CARD.title);
  });

  test('shows every card again once that surgeon is deleted', async () => {
    await account.updateRecord('surgeons', 'chen', { deleted: true });

    expect(await screen.findByText(KNEE_CARD.title)).toBeVisible();
  });
});
