import {
  buildPhotos,
  fillField,
  KNEE_CARD,
  launchSignedIn,
  pressButton,
  pressControl,
  screen,
  waitUntilSynced,
} from '../support/phone';

describe('the viewer', () => {
  let account;

  beforeEach(async () => {
    account = await launchSignedIn(
      { procedures: [KNEE_CARD], photos: buildPhotos(2) },
      'photos/:knee-photo-1',
    );
  });

  async function readSyncedPhoto() {
    await waitUntilSynced();
    return account.readRecord('photos', 'knee-photo-1');
  }

  test('saves the caption', async () => {
    await fillField('Caption', 'Saw on the left');

    expect((await readSyncedPhoto()).caption).toBe('Saw on the left');
  });

  test('saves the label', async () => {
    await pressControl('radio', 'Mayo stand');

    expect((await readSyncedPhoto()).label).toBe('mayoStand');
  });

  test('deletes the photo after confirmation', async () => {
    await pressButton('Delete');
    await pressButton('Delete photo');
    await screen.findByText('Photo deleted');

    expect((await readSyncedPhoto()).deleted).toBe(true);
  });
});

test('a deleted photo is not restored to a card that has five', async () => {
  const [firstPhoto, ...otherPhotos] = buildPhotos(6);
  const photos = [{ ...firstPhoto, deleted: true, deletedAt: Date.now() }, ...otherPhotos];
  await launchSignedIn({ procedures: [KNEE_CARD], photos }, 'settings/recently-deleted');

  await pressButton('Restore Setup photo');

  expect(await screen.findByText('Its card is full')).toBeVisible();
});
