import {
  expect,
  getButton,
  getField,
  getHeading,
  HIP_CARD,
  KNEE_CARD,
  openSignedIn,
  ORTIZ,
  test,
} from '../support/portal/index.mjs';

const RECORDS = { surgeons: [ORTIZ], procedures: [KNEE_CARD, HIP_CARD] };

test('a card’s URL survives sign-in and a reload, with its page title', async ({ page }) => {
  await openSignedIn(page, RECORDS, '/procedures/:knee');
  await getHeading(page, KNEE_CARD.title).waitFor();

  await page.reload();

  await expect(page).toHaveTitle('Total knee arthroplasty · Scrubfolio');
});

test('the back button retraces sidebar and list clicks', async ({ page }) => {
  await openSignedIn(page, RECORDS, '/procedures/:knee');
  await page.getByRole('button', { name: /^Total hip/ }).click();
  await getButton(page, 'Journal').click();
  await expect(page).toHaveURL('/journal');

  await page.goBack();
  await getHeading(page, HIP_CARD.title).waitFor();
  await page.goBack();

  await expect(getHeading(page, KNEE_CARD.title)).toBeVisible();
});

test('"/" opens Search, whose results stay beside an opened card', async ({ page }) => {
  await openSignedIn(page, RECORDS);
  await getHeading(page, 'Surgeons').waitFor();

  await page.keyboard.press('/');
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('hohm');
  await page.getByRole('button', { name: /Bent Hohmann/ }).click();

  await expect(getHeading(page, KNEE_CARD.title)).toBeVisible();
  await expect(page.getByRole('searchbox')).toHaveValue('hohm');
});

test('a row’s menu clones its card', async ({ page }) => {
  await openSignedIn(page, RECORDS, '/procedures');

  await getButton(page, `Actions for ${HIP_CARD.title}`).click();
  await getButton(page, 'Clone').click();

  await expect(getHeading(page, `${HIP_CARD.title} (copy)`)).toBeVisible();
});

test.describe('a form with a change', () => {
  test.beforeEach(async ({ page }) => {
    await openSignedIn(page, RECORDS);
    await getButton(page, 'Add surgeon').click();
    await getField(page, 'Last name (required)').fill('Chen');
  });

  test('is submitted by Enter', async ({ page }) => {
    await page.keyboard.press('Enter');

    await expect(getHeading(page, 'Dr. Chen')).toBeVisible();
  });

  test('asks before Escape closes it', async ({ page }) => {
    await page.keyboard.press('Escape');

    await expect(getHeading(page, 'Discard your changes?')).toBeVisible();
  });

  test('asks before the back button leaves it', async ({ page }) => {
    await page.goBack();

    await expect(getHeading(page, 'Discard your changes?')).toBeVisible();
  });

  test('warns before its tab closes', async ({ page }) => {
    const [dialog] = await Promise.all([
      page.waitForEvent('dialog'),
      page.close({ runBeforeUnload: true }),
    ]);
    await dialog.dismiss();

    expect(dialog.type()).toBe('beforeunload');
  });
});

test.describe('at a phone’s width', () => {
  test.use({ viewport: { width: 390, height: 700 }, hasTouch: true });

  test('a swipe reveals a row’s Delete action', async ({ page }) => {
    await openSignedIn(page, RECORDS);
    const { y } = await page.getByText('Dr. Lena Ortiz').boundingBox();

    await page.mouse.move(320, y);
    await page.mouse.down();
    await page.mouse.move(120, y, { steps: 10 });
    await page.mouse.up();
    await page.getByText('Delete').click();

    await expect(getHeading(page, 'Delete Dr. Lena Ortiz?')).toBeVisible();
  });

  test('the A–Z index jumps to the tapped letter', async ({ page }) => {
    const surgeons = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZABCDEF'].map((letter, index) => ({
      id: `s${index}`,
      lastName: `${letter}name`,
    }));
    await openSignedIn(page, { surgeons });
    const { x, y } = await page.getByRole('slider').getByText('T').boundingBox();

    await page.touchscreen.tap(x + 4, y + 8);

    await expect(page.getByText('Dr. Tname')).toBeInViewport();
  });

  test('a list behind an open screen stays virtualized', async ({ page }) => {
    const surgeons = Array.from({ length: 200 }, (_, index) => ({
      id: `s${index}`,
      lastName: `Name${index}`,
    }));
    await openSignedIn(page, { surgeons });

    await page.getByText('Dr. Name0').click();
    await getButton(page, 'Edit').hover();

    expect(await page.getByText(/^Dr. Name/).count()).toBeLessThan(50);
  });

  test('a search result opens its card at the matching section', async ({ page }) => {
    await openSignedIn(
      page,
      { procedures: [{ ...KNEE_CARD, sections: { specialSteps: 'Mix cement' } }] },
      '/search',
    );

    await page.getByRole('searchbox').fill('cement');
    await page.getByRole('button', { name: /Special steps/ }).click();

    await expect(getField(page, 'Special steps')).toBeInViewport();
  });
});
