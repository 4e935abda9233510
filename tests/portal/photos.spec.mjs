import {
  buildPhotos,
  expect,
  getButton,
  getHeading,
  KNEE_CARD,
  openAs,
  openSignedIn,
  ORTIZ,
  test,
} from '../support/portal/index.mjs';

// 3,000 by 2,250 pixels, with an EXIF orientation that turns it upright and a GPS position.
const CAMERA_JPEG_PATH = 'tests/support/files/rotated.jpg';

async function addPhoto(page) {
  await getButton(page, 'Add photo').click();
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Gallery').click(),
  ]);
  await fileChooser.setFiles(CAMERA_JPEG_PATH);
}

test.describe('a real JPEG added in one browser', () => {
  let account;

  test.beforeEach(async ({ page }) => {
    account = await openSignedIn(page, { procedures: [KNEE_CARD] }, '/procedures/:knee');
    await addPhoto(page);
    await expect.poll(() => account.listRecords('photos')).toMatchObject([{ uploadState: 'done' }]);
  });

  test('appears upright and resized in another', async ({ phonePage }) => {
    await openAs(phonePage, account, '/procedures/:knee');

    const image = getButton(phonePage, 'Photo. Back table').locator('img');
    await expect
      .poll(() => image.evaluate((element) => [element.naturalWidth, element.naturalHeight]))
      .toEqual([1536, 2048]);
  });

  test('is stored without its EXIF data', async () => {
    const [photo] = await account.listRecords('photos');

    expect((await account.readPhotoFile(photo.id)).bytes.includes('Exif')).toBe(false);
  });
});

test('an upload that keeps failing offers Retry on the card and in Sync', async ({ page }) => {
  const account = await openSignedIn(page, { procedures: [KNEE_CARD] }, '/procedures/:knee');
  await page.route(/photoFile/, (route) => route.fulfill({ status: 500 }));
  await addPhoto(page);
  await getButton(page, 'Upload failed. Retry').waitFor({ timeout: 40_000 });
  await page.unrouteAll();

  await getButton(page, 'Sync needs attention').click();
  await getButton(page, 'Retry upload').click();

  await expect.poll(() => account.listRecords('photos')).toMatchObject([{ uploadState: 'done' }]);
});

test('the viewer moves to the next photo', async ({ page }) => {
  await openSignedIn(
    page,
    { procedures: [KNEE_CARD], photos: buildPhotos(2) },
    '/photos/:knee-photo-0',
  );

  await getButton(page, 'Next photo').click();

  await expect(getHeading(page, '2 of 2')).toBeVisible();
});

test('a card too long for a mailto: link is copied whole', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const instruments = 'Bent Hohmann\n'.repeat(300).trim();
  await openSignedIn(
    page,
    { procedures: [{ ...KNEE_CARD, sections: { instruments } }] },
    '/share?procedureId=:knee',
  );

  await getButton(page, 'Open e-mail').click();
  await getButton(page, 'Copy and open').click();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain(instruments);
});

test('a printed card shows users’ markup as text', async ({ page }) => {
  const markup = '<img src=x> & <b>bold</b>';
  await page.addInitScript(() =>
    Object.assign(window, { print: () => document.body.setAttribute('data-printed', '') }),
  );
  await openSignedIn(
    page,
    { surgeons: [ORTIZ], procedures: [{ ...KNEE_CARD, sections: { sutures: markup } }] },
    '/procedures/:knee',
  );

  await getButton(page, 'Print or save as PDF').click();

  await expect(page.frameLocator('iframe').locator('[data-printed]')).toContainText(markup);
});
