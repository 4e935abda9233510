import {
  buildPhotos,
  connectNetwork,
  disconnectNetwork,
  fillField,
  fireEvent,
  KNEE_CARD,
  launchSignedIn,
  ORTIZ,
  pressButton,
  screen,
  setAppState,
  typeWithoutBlur,
  waitFor,
  waitUntilSynced,
} from '../support/phone';

const ORIGINAL_TEXT = KNEE_CARD.sections.sutures;

describe('on a card', () => {
  let account;

  beforeEach(async () => {
    account = await launchSignedIn({ procedures: [KNEE_CARD] }, 'procedures/:knee');
  });

  test('several autosaves between focus and blur keep one revision', async () => {
    await typeWithoutBlur('Sutures', '0');
    setAppState('background');
    fireEvent.changeText(screen.getByLabelText('Sutures'), '0 PDS');
    fireEvent(screen.getByLabelText('Sutures'), 'blur');
    await waitUntilSynced();

    expect(await account.listRecords('revisions')).toMatchObject([
      { text: ORIGINAL_TEXT, reason: 'edit' },
    ]);
  });

  describe('after an offline edit', () => {
    beforeEach(async () => {
      disconnectNetwork();
      await fillField('Sutures', '0 PDS');
    });

    test('History shows the removed and added lines', async () => {
      await pressButton('History');

      expect(await screen.findByText(`− ${ORIGINAL_TEXT}`)).toBeVisible();
      expect(screen.getByText('+ 0 PDS')).toBeVisible();
    });

    async function restoreEarlierText() {
      await pressButton('History');
      await pressButton('Restore earlier text');
      await pressButton('Close');
    }

    test('Restore brings the earlier text back', async () => {
      await restoreEarlierText();

      expect(await screen.findByDisplayValue(ORIGINAL_TEXT)).toBeVisible();
    });

    test('a restore can be undone', async () => {
      await restoreEarlierText();

      await pressButton('Undo');

      expect(screen.getByLabelText('Sutures')).toHaveDisplayValue('0 PDS');
    });

    test('both texts of a concurrent edit can be kept', async () => {
      await account.updateRecord('procedures', 'knee', { 'sections.sutures': 'Staples' });
      connectNetwork();

      await pressButton('Compare them');
      await pressButton('Keep both');

      expect(await screen.findByLabelText('Sutures')).toHaveDisplayValue('Staples\n\n0 PDS');
      expect(screen.queryByText(/Changed on two devices/)).not.toBeOnTheScreen();
    });
  });
});

describe('Recently deleted', () => {
  const deletion = { deleted: true, deletedAt: Date.now() };
  const deletedCard = { ...KNEE_CARD, ...deletion, surgeonIds: [], unlinkedIds: ['ortiz'] };
  const launchWithPhotos = (photos) =>
    launchSignedIn(
      { surgeons: [ORTIZ], procedures: [deletedCard], photos },
      'settings/recently-deleted',
    );

  test('restores a card with its link', async () => {
    const account = await launchWithPhotos(buildPhotos(2));
    await screen.findByText(/Comes back with 1 link and 2 photos/);

    await pressButton('Restore Total knee arthroplasty');

    await waitFor(async () =>
      expect((await account.readRecord('surgeons', 'ortiz')).procedureIds).toHaveLength(1),
    );
  });

  test('says when a card’s photos are already purged', async () => {
    await launchWithPhotos(
      buildPhotos(2).map((photo) => ({ ...photo, ...deletion, purgedAt: Date.now() })),
    );

    expect(await screen.findByText(/2 photos have been erased/)).toBeVisible();
  });
});
