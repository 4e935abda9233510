import { readFile } from 'node:fs/promises';

import { unzipSync } from 'fflate';

import { readSignInCode } from '../support/inbox.mjs';
import { createOrganization } from '../support/organizations.mjs';
import {
  buildPhotos,
  createEmail,
  expect,
  getButton,
  getField,
  KNEE_CARD,
  openAs,
  openSignedIn,
  test,
} from '../support/portal/index.mjs';
import { addVirtualAuthenticator } from '../support/portal/virtualAuthenticator.mjs';

test('an administrator gets a result for each pasted address', async ({ page }) => {
  const [firstEmail, secondEmail] = [createEmail(), createEmail()];
  await openAs(page, await createOrganization(2), '/organization');

  await getField(page, 'Invite by e-mail').fill(`${firstEmail}, nobody; ${secondEmail}`);
  await getButton(page, 'Send invitations').click();

  await expect(page.getByText(`${firstEmail}: Invited`)).toBeVisible();
  await expect(page.getByRole('alert')).toHaveText([
    'nobody: Not an e-mail address',
    `${secondEmail}: Seat limit reached`,
  ]);
});

test('addresses that were not sent yet survive leaving the screen', async ({ page }) => {
  await openAs(page, await createOrganization(), '/organization');
  await getField(page, 'Invite by e-mail').fill('sam@example.com');

  await getButton(page, 'Back').click();
  await getButton(page, 'Organization').click();

  await expect(getField(page, 'Invite by e-mail')).toHaveValue('sam@example.com');
});

test('an administrator frees a seat by removing a member', async ({ page }) => {
  const admin = await createOrganization(2);
  const member = await admin.addMember();
  await openAs(page, admin, '/organization');

  await getButton(page, `Remove ${member.email}`).click();
  await getButton(page, 'Remove member').click();

  await expect(page.getByText('1 of 2 seats used')).toBeVisible();
});

test('the export downloads a ZIP of the JSON and the photos', async ({ page }) => {
  const account = await openSignedIn(
    page,
    { procedures: [KNEE_CARD], photos: buildPhotos(1) },
    '/settings/export',
  );
  await getButton(page, 'All changes synced').waitFor();
  await page.getByText('hasn’t downloaded everything').waitFor({ state: 'hidden' });

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByText('Everything, with photos').click(),
  ]);

  expect(Object.keys(unzipSync(await readFile(await download.path())))).toEqual([
    'scrubfolio.json',
    `photos/${account.getId('knee-photo-0')}.jpg`,
  ]);
});

test('adding a passkey long after signing in asks for a new code first', async ({
  page,
  context,
}) => {
  await addVirtualAuthenticator(context, page);
  const account = await openSignedIn(page);
  const error = { status: 'FAILED_PRECONDITION', details: { reason: 'recent-sign-in-required' } };
  await page.route(
    /startPasskeyRegistration/,
    (route) => route.fulfill({ status: 400, json: { error } }),
    { times: 1 },
  );

  await getButton(page, 'Add a passkey').click();
  await getField(page, '6-digit code').waitFor();
  await getField(page, '6-digit code').fill(await readSignInCode(account.email));

  await expect(page.getByText('Passkey added')).toBeVisible();
});
