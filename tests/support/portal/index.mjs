import { test as baseTest, expect } from '@playwright/test';

import { getAdminClient } from '../../../dev/seed/adminClient.mjs';
import { hashKey } from '../../../functions/src/hashKey.js';
import { createAccount, deleteCreatedRecords } from '../accounts.mjs';
import { removeTrackedListeners, trackListenRequest } from '../firestoreListeners.mjs';
import { readSignInCode } from '../inbox.mjs';

export { expect } from '@playwright/test';
export { createAccount, createEmail } from '../accounts.mjs';
export * from '../fixtures.mjs';

async function trackListeners(context) {
  // WebChannel's closing beacon is dropped, so that removeTrackedListeners can still use the session.
  await context.addInitScript(() => Object.assign(navigator, { sendBeacon: () => true }));
  context.on('request', (request) => trackListenRequest(request.url(), request.postData()));
}

export const test = baseTest.extend({
  async context({ context }, provideFixture) {
    await trackListeners(context);
    await provideFixture(context);
    await context.close();
    await removeTrackedListeners();
    await deleteCreatedRecords();
  },

  /** A phone-sized page in a second browser profile. */
  async phonePage({ browser }, provideFixture) {
    const page = await browser.newPage({ viewport: { width: 390, height: 844 } });
    await trackListeners(page.context());
    await provideFixture(page);
    await page.close();
  },
});

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

export function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true });
}

/** Signs in with an e-mailed code on the Sign-in screen that `page` shows. */
export async function signInWithCode(page, email) {
  // Every test browser has the same client address, and together they would exceed its limit.
  await getAdminClient()
    .firestore.doc(`rateLimits/${hashKey('sendsPerClient:unknown')}`)
    .delete();

  await getField(page, 'E-mail address').fill(email);
  await getButton(page, 'E-mail me a code').click();
  const codeField = getField(page, '6-digit code');
  await codeField.waitFor();
  await codeField.fill(await readSignInCode(email));
  await expect(codeField).toBeHidden();
}

export async function signOut(page) {
  await getButton(page, 'Settings').click();
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Yes, sign out').click();
}

export async function openAs(page, account, path = '/') {
  await page.goto(account.resolvePath(path));
  await signInWithCode(page, account.email);
}

/** Opens `path` signed in to a new account that holds `records`. Returns the account. */
export async function openSignedIn(page, records, path) {
  const account = await createAccount(records);
  await openAs(page, account, path);
  return account;
}
