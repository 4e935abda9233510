import { getAdminClient } from '../../dev/seed/adminClient.mjs';
import { startPasskeyRegistration } from '../../functions/src/passkeys/registration.js';
import { TEST_PORTS } from '../support/backend.mjs';
import { callFunction } from '../support/functions.mjs';
import {
  createEmail,
  expect,
  getButton,
  getField,
  getHeading,
  openSignedIn,
  signOut,
  test,
} from '../support/portal/index.mjs';
import { addVirtualAuthenticator } from '../support/portal/virtualAuthenticator.mjs';

const { firestore } = getAdminClient();
let account;
let setUserVerified;

test.beforeEach(async ({ page, context }) => {
  setUserVerified = await addVirtualAuthenticator(context, page);

  account = await openSignedIn(page);
  await getButton(page, 'Add a passkey').click();
  await page.getByText('Passkey added').waitFor();
});

/** Signs a fresh challenge on the page's current origin. Returns the input of finishPasskeySignIn. */
async function signChallenge(page) {
  const { challengeId, options } = await callFunction('startPasskeySignIn');
  const credential = await page.evaluate(async (json) => {
    const publicKey = window.PublicKeyCredential.parseRequestOptionsFromJSON(json);
    return (await navigator.credentials.get({ publicKey })).toJSON();
  }, options);
  return { challengeId, credential };
}

const finishSignIn = (input) => callFunction('finishPasskeySignIn', input);

test('a passkey signs in without an address, straight to Surgeons', async ({ page }) => {
  await signOut(page);

  await getButton(page, 'Sign in with a passkey').click();

  await expect(getHeading(page, 'Surgeons')).toBeVisible();
});

test('a passkey is refused for another typed address', async ({ page }) => {
  await signOut(page);

  await getField(page, 'E-mail address').fill(createEmail());
  await getButton(page, 'Sign in with a passkey').click();

  await expect(page.getByRole('alert')).toHaveText(
    'That passkey belongs to a different e-mail address.',
  );
});

test('a cancelled prompt shows no error', async ({ page }) => {
  await signOut(page);
  await setUserVerified(false);

  await getButton(page, 'Sign in with a passkey').click();

  await expect(getButton(page, 'Sign in with a passkey')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a replayed response is refused', async ({ page }) => {
  const input = await signChallenge(page);
  await finishSignIn(input);

  await expect(finishSignIn(input)).rejects.toThrow('challenge-expired');
});

test('an expired challenge is refused', async ({ page }) => {
  const input = await signChallenge(page);
  await firestore.doc(`passkeyChallenges/${input.challengeId}`).update({ expiresAt: new Date() });

  await expect(finishSignIn(input)).rejects.toThrow('challenge-expired');
});

test('a response from another origin is refused', async ({ page }) => {
  await page.goto(`http://localhost:${TEST_PORTS.inbox}/messages`);

  await expect(finishSignIn(await signChallenge(page))).rejects.toThrow('passkey-invalid');
});

test('a response with an older signature counter is refused', async ({ page }) => {
  const earlierInput = await signChallenge(page);
  await finishSignIn(await signChallenge(page));

  await expect(finishSignIn(earlierInput)).rejects.toThrow('passkey-invalid');
});

test('a removed passkey is refused', async ({ page }) => {
  await page.goto('/settings/passkeys');
  await getButton(page, 'Remove Web browser').click();
  await getButton(page, 'Remove passkey').click();
  await getHeading(page, 'No passkeys yet').waitFor();

  await expect(finishSignIn(await signChallenge(page))).rejects.toThrow('passkey-unknown');
});

test('adding a passkey needs a recent sign-in', async () => {
  const request = { auth: { token: { auth_time: Date.now() / 1000 - 3600 } } };

  const call = startPasskeyRegistration(getAdminClient(), {
    profile: await account.readProfile(),
    request,
  });

  await expect(call).rejects.toThrow('recent-sign-in-required');
});
