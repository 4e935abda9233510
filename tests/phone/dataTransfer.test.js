import {
  buildPhotos,
  createEmail,
  disconnectNetwork,
  fakeDevice,
  fillField,
  findHeading,
  getLocalStore,
  KNEE_CARD,
  launchApp,
  launchSignedIn,
  ORTIZ,
  pressButton,
  pressControl,
  screen,
  signInWithCode,
  signOut,
  waitFor,
  waitUntilSynced,
} from '../support/phone';

async function readSharedFile() {
  await waitFor(() => expect(fakeDevice.sharedFileUris).toHaveLength(1));
  return Buffer.from(fakeDevice.files.get(fakeDevice.sharedFileUris[0]));
}

async function chooseCsv(text) {
  fakeDevice.pickedDocument = { name: 'cards.csv', bytes: Buffer.from(text) };
  await pressButton(/Choose a spreadsheet/);
}

test('an offline export includes pending edits', async () => {
  await launchSignedIn({ surgeons: [ORTIZ] }, 'surgeons/:ortiz');
  disconnectNetwork();
  await fillField('General preferences', 'No music.');
  await launchApp('settings/export');

  await pressButton(/Text only/);

  expect(JSON.parse(await readSharedFile())).toMatchObject({
    version: 1,
    records: { surgeons: [{ generalPreferences: 'No music.' }] },
  });
});

test('a ZIP export restores cards, links and photos into another account', async () => {
  await launchSignedIn(
    { surgeons: [ORTIZ], procedures: [KNEE_CARD], photos: buildPhotos(1) },
    'settings',
  );
  await pressButton('Export all data');
  await pressButton(/Everything, with photos/);
  fakeDevice.pickedDocument = { name: 'export.zip', bytes: await readSharedFile() };
  await pressButton('Back');
  await signOut();
  await signInWithCode(createEmail());

  await pressButton('Import my notes');
  await pressButton(/Restore an export/);
  await findHeading('Photos · 1');
  await pressButton('Import');
  await screen.findByText('Import finished');
  await waitUntilSynced();

  await pressButton(/Dr. Lena Ortiz/);
  expect(await screen.findByText('1 photo')).toBeVisible();
});

describe('pasted notes', () => {
  beforeEach(async () => {
    await launchSignedIn({ surgeons: [ORTIZ] }, 'import/notes');
    await fillField('Notes for one procedure', 'Ortiz knee scope\nGloves: 7\nSUTURES\n3-0 nylon');

    await pressButton('Preview');
  });

  test('become a card', async () => {
    await pressButton('Save');
    await findHeading('Ortiz knee scope');

    expect(screen.getByLabelText('Sutures')).toHaveDisplayValue('3-0 nylon');
  });

  test('can set the surgeon’s glove size', async () => {
    await pressControl('checkbox', /Save “7” as Dr. Ortiz’s glove size/);
    await pressButton('Save');

    expect(await screen.findByText('Dr. Ortiz · gloves 7')).toBeVisible();
  });
});

describe('a spreadsheet, offline', () => {
  beforeEach(async () => {
    await launchSignedIn({}, 'import');
    disconnectNetwork();
  });

  test('lists its invalid rows', async () => {
    await chooseCsv('Surgeon,Phone\nLena Ortiz,12\nWei Chen,');

    expect(await screen.findByText('Row 2')).toBeVisible();
  });

  test('writes nothing before the confirmation', async () => {
    await chooseCsv('Surgeon\nWei Chen');
    await screen.findByText('Dr. Wei Chen');

    expect(getLocalStore().getState().mutations).toEqual([]);
  });

  test('imports a column as the user reassigned it', async () => {
    await chooseCsv('Surgeon,Hands\nLena Ortiz,6.5');

    await pressButton('Column Hands: Keep as text');
    await pressButton('Glove size');
    await screen.findByText('gloves 6.5');
    await pressButton('Import');

    expect(await screen.findByLabelText('Dr. Lena Ortiz · gloves 6.5')).toBeVisible();
  });

  test('is refused with the cause if it is not UTF-8', async () => {
    await chooseCsv(Buffer.from('Surgeon\nSofía Álvarez', 'latin1'));

    expect(await screen.findByText(/isn’t saved as UTF-8/)).toBeVisible();
  });
});
