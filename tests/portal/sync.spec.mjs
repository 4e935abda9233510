import {
  expect,
  getButton,
  getField,
  getHeading,
  getVisibleText,
  KNEE_CARD,
  openAs,
  openSignedIn,
  ORTIZ,
  signOut,
  test,
} from '../support/portal/index.mjs';

const RECORDS = {
  surgeons: [ORTIZ],
  procedures: [KNEE_CARD],
  journalNotes: [{ id: 'note', title: 'Cement' }],
};

async function saveField(page, name, text) {
  await getField(page, name).fill(text);
  await getField(page, name).blur();
}

test('acceptance 7: an offline edit reaches the portal after reconnecting', async ({
  page,
  phonePage,
}) => {
  const account = await openSignedIn(page, RECORDS, '/surgeons/:ortiz');
  await openAs(phonePage, account, '/surgeons/:ortiz');
  await getHeading(phonePage, 'Dr. Lena Ortiz').waitFor();
  await phonePage.context().setOffline(true);
  await saveField(phonePage, 'General preferences', 'No music.');
  await expect(getVisibleText(phonePage, 'Pending sync')).toBeVisible();

  await phonePage.context().setOffline(false);

  await expect(getField(page, 'General preferences')).toHaveValue('No music.');
});

test('acceptance 8: a note title edited on the portal updates the other client', async ({
  page,
  phonePage,
}) => {
  const account = await openSignedIn(page, RECORDS, '/journal/:note');
  await openAs(phonePage, account, '/journal');

  await getField(page, 'Title').fill('New cement mixer');

  await expect(phonePage.getByText('New cement mixer')).toBeVisible();
});

test.describe('two tabs', () => {
  let account;
  let secondTab;

  test.beforeEach(async ({ page, context }) => {
    account = await openSignedIn(page, RECORDS, '/procedures/:knee');
    secondTab = await context.newPage();
    await secondTab.goto(page.url());
    await getHeading(secondTab, KNEE_CARD.title).waitFor();
  });

  test('send each other’s offline edits once, also after one is closed', async ({
    page,
    context,
  }) => {
    await context.setOffline(true);
    await saveField(page, 'Equipment', 'Bovie');
    await saveField(secondTab, 'Medications', 'TXA');
    await expect(getField(secondTab, 'Equipment')).toHaveValue('Bovie');

    await page.close();
    await context.setOffline(false);
    await getButton(secondTab, 'All changes synced').waitFor();

    expect((await account.readRecord('procedures', 'knee')).sections).toMatchObject({
      equipment: 'Bovie',
      medications: 'TXA',
    });
    expect(await account.listRecords('revisions')).toEqual([]);
  });

  test('are both signed out from one', async ({ page }) => {
    await signOut(page);

    await expect(getField(secondTab, 'E-mail address')).toHaveValue('');
  });
});
