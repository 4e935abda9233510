import {
  buildPhotos,
  chooseMenuAction,
  connectNetwork,
  disconnectNetwork,
  fakeDevice,
  fillField,
  findHeading,
  HIP_CARD,
  KNEE_CARD,
  KNEE_CASE,
  launchApp,
  launchSignedIn,
  ORTIZ,
  pressButton,
  screen,
  signOut,
  waitFor,
  waitUntilSynced,
} from '../support/phone';

const LARGE_IMAGE = 'file:///4032x3024.heic';

const launchOnCard = (photos) =>
  launchSignedIn({ surgeons: [ORTIZ], procedures: [KNEE_CARD], photos }, 'procedures/:knee');
const listStoredFiles = () =>
  [...fakeDevice.files.keys()].filter((uri) => uri.startsWith('file:///documents'));
const getThumbnails = () => screen.getAllByLabelText(/^Photo\./);

async function addPhotos(source, uris) {
  fakeDevice.pickedImageUris = uris;
  await pressButton('Add photo');
  await pressButton(source);
}

function waitForUploads(account, photoCount) {
  return waitFor(async () => {
    const photos = await account.listRecords('photos');
    expect(photos.filter(({ uploadState }) => uploadState === 'done')).toHaveLength(photoCount);
    return photos;
  });
}

test('acceptance 3: with 4 photos, picking 3 adds 1, reports 2 skipped and disables Add photo', async () => {
  await launchOnCard(buildPhotos(4));

  await addPhotos('Gallery', [LARGE_IMAGE, LARGE_IMAGE, LARGE_IMAGE]);
  await screen.findByText('A card holds 5 photos, so 2 were skipped.');
  await pressButton('OK');

  expect(getThumbnails()).toHaveLength(5);
  expect(screen.getByLabelText('Add photo')).toBeDisabled();
});

test('acceptance 4: a clone has the same sections, link and 5 photo copies, and is edited separately', async () => {
  const account = await launchOnCard(buildPhotos(5));

  await chooseMenuAction('Clone');
  await findHeading('Total knee arthroplasty (copy)');
  await fillField('Sutures', '0 PDS');
  await waitForUploads(account, 10);

  expect(getThumbnails()).toHaveLength(5);
  expect(screen.getByText(/Dr. Ortiz/)).toBeVisible();
  expect(screen.getByLabelText('Instruments')).toHaveDisplayValue(KNEE_CARD.sections.instruments);
  expect((await account.readRecord('procedures', 'knee')).sections).toMatchObject(
    KNEE_CARD.sections,
  );
});

test('a camera photo is resized to 2,048 px and uploaded', async () => {
  const account = await launchOnCard([]);

  await addPhotos('Camera', [LARGE_IMAGE]);

  expect(await waitForUploads(account, 1)).toMatchObject([{ width: 2048, height: 1536 }]);
});

test('a photo is saved as a JPEG of quality 0.8', async () => {
  await launchOnCard([]);

  await addPhotos('Camera', [LARGE_IMAGE]);

  await waitFor(() =>
    expect(fakeDevice.imageSaveOptions).toEqual({ format: 'jpeg', compress: 0.8 }),
  );
});

test('a small image keeps its size', async () => {
  const account = await launchOnCard([]);

  await addPhotos('Gallery', ['file:///640x480.png']);

  expect(await waitForUploads(account, 1)).toMatchObject([{ width: 640 }]);
});

test('an unreadable image is the only one left out', async () => {
  await launchOnCard([]);

  await addPhotos('Gallery', ['file:///broken.heic', LARGE_IMAGE]);
  await screen.findByText(/1 image couldn’t be read/);
  await pressButton('OK');

  expect(getThumbnails()).toHaveLength(1);
});

test('denied camera permission is explained', async () => {
  await launchOnCard([]);
  fakeDevice.permissions.camera = false;

  await addPhotos('Camera', []);

  expect(await findHeading('Camera access is off')).toBeVisible();
});

test('a photo is recovered when the process was terminated while the camera was open', async () => {
  const account = await launchOnCard([]);
  await addPhotos('Camera', new Promise(() => {}));
  await waitFor(() => expect(screen.getByLabelText('Add photo')).toBeDisabled());
  fakeDevice.pendingImageUris = [LARGE_IMAGE];

  await launchApp();

  expect(await waitForUploads(account, 1)).toMatchObject([{ procedureId: account.getId('knee') }]);
});

describe('a photo taken offline', () => {
  let account;

  beforeEach(async () => {
    account = await launchOnCard([]);
    disconnectNetwork();
    await addPhotos('Camera', [LARGE_IMAGE]);
    await screen.findByText('Pending');
  });

  test('survives a restart and uploads when the network returns', async () => {
    await launchApp();

    connectNetwork();

    const [photo] = await waitForUploads(account, 1);
    expect(await account.readPhotoFile(photo.id)).not.toBeNull();
  });

  test('keeps its file at sign-out', async () => {
    await launchApp('settings');

    await signOut();

    expect(listStoredFiles()).toHaveLength(1);
  });
});

test('a card that two devices filled past 5 shows every photo and asks to remove some', async () => {
  await launchOnCard(buildPhotos(7));

  expect(getThumbnails()).toHaveLength(7);
  expect(screen.getByText(/Remove 2 to get back to 5/)).toBeVisible();
});

test('a photo that another device has not uploaded yet is on its way', async () => {
  await launchOnCard([{ ...buildPhotos(1)[0], uploadState: 'pending' }]);

  expect(await screen.findByText('On its way')).toBeVisible();
});

test('on a cellular network only the photos of upcoming cases are prefetched', async () => {
  fakeDevice.networkType = 'CELLULAR';

  await launchSignedIn({
    procedures: [HIP_CARD, KNEE_CARD],
    appointments: [KNEE_CASE],
    photos: [...buildPhotos(1, 'hip'), ...buildPhotos(1)],
  });

  await waitFor(() => expect(listStoredFiles()).toEqual([expect.stringContaining('knee-photo-0')]));
});

describe('when the server purges the photo of a deleted card', () => {
  let account;
  const purgePhoto = () =>
    account.updateRecord('photos', 'knee-photo-0', { deleted: true, purgedAt: Date.now() });

  beforeEach(async () => {
    account = await launchOnCard(buildPhotos(1));
    await waitFor(() => listStoredFiles()[0].length);
    await chooseMenuAction('Delete');
    await pressButton('Delete card');
    await screen.findByText('Card deleted');
    await waitUntilSynced();
  });

  test('the local file is removed', async () => {
    await purgePhoto();

    await waitFor(() => expect(listStoredFiles()).toEqual([]));
  });

  test('a device that restored the card offline uploads its file again', async () => {
    disconnectNetwork();
    await pressButton('Undo');
    await purgePhoto();

    connectNetwork();

    expect(await waitForUploads(account, 2)).toContainEqual(
      expect.objectContaining({ deleted: false }),
    );
  });
});
