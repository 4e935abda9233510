import {
  CHEN,
  expect,
  getButton,
  getField,
  getVisibleText,
  HIP_CARD,
  KNEE_CARD,
  openSignedIn,
  ORTIZ,
  test,
} from '../support/portal/index.mjs';

test.use({ timezoneId: 'America/New_York' });

test.beforeEach(async ({ page }) => {
  await openSignedIn(
    page,
    { surgeons: [ORTIZ, CHEN], procedures: [KNEE_CARD, { ...HIP_CARD, surgeonIds: ['chen'] }] },
    '/schedule/edit',
  );
});

async function saveAppointment(page, { date, time, minutes = '60' }) {
  await page.getByLabel('Date', { exact: true }).fill(date);
  await page.getByLabel('Start time').fill(time);
  await getField(page, 'Duration in minutes').fill(minutes);
  await getButton(page, 'Save').click();
}

test('a case across midnight and the start of daylight saving ends at the right local time', async ({
  page,
}) => {
  await saveAppointment(page, { date: '2031-03-08', time: '23:30', minutes: '240' });

  await expect(getVisibleText(page, '11:30 PM – 4:30 AM')).toBeVisible();
});

test('a time that daylight saving skips is refused', async ({ page }) => {
  await saveAppointment(page, { date: '2031-03-09', time: '02:30' });

  await expect(page.getByRole('alert')).toHaveText('The clocks skip this time on that day.');
});

test('the chosen surgeon’s procedures come first', async ({ page }) => {
  await page
    .getByRole('combobox', { name: 'Surgeon' })
    .selectOption({ label: 'Dr. Lena Ortiz · Orthopedics · Mercy General' });

  await expect(page.getByRole('combobox', { name: 'Procedure' }).getByRole('option')).toHaveText([
    'None',
    'New card…',
    /knee/,
    /hip/,
  ]);
});

test('the portal has no calendar export', async ({ page }) => {
  await saveAppointment(page, { date: '2031-03-10', time: '07:30' });
  await getButton(page, 'Edit').waitFor();

  await expect(page.getByText('Add to calendar')).toHaveCount(0);
});
