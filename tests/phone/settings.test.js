import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  connectNetwork,
  createOrganization,
  disconnectNetwork,
  fillField,
  findHeading,
  launchApp,
  launchSignedIn,
  ORTIZ,
  pressButton,
  pressControl,
  screen,
  waitFor,
} from '../support/phone';

async function listStoredKeys({ uid }) {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.includes(uid));
}

test('a display name saved offline reaches the server later', async () => {
  const account = await launchSignedIn({}, 'settings');
  disconnectNetwork();
  await pressButton(/Add your name/);
  await fillField('Display name', 'Jordan Reyes');
  await pressButton('Save');
  await screen.findByText('Jordan Reyes');

  connectNetwork();

  await waitFor(async () => expect((await account.readProfile()).displayName).toBe('Jordan Reyes'));
});

test('the chosen appearance survives a restart', async () => {
  await launchSignedIn({}, 'settings');
  await pressControl('radio', 'Dark');

  await launchApp('settings');

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('without the passkey module, Sign-in says to use a code', async () => {
  await launchApp();

  await pressButton('Sign in with a passkey');

  expect(
    await screen.findByText('Passkeys aren’t available here. Use an e-mailed code.'),
  ).toBeVisible();
});

test('an invitee accepts a seat in the app', async () => {
  const [admin, account] = [await createOrganization(), await launchSignedIn()];
  await admin.inviteMember(account.email);
  await launchApp();

  await pressButton('Accept');
  await screen.findByText('You joined Mercy General');

  expect((await account.readProfile()).orgId).toBe(admin.orgId);
});

test('deleting the account removes the device’s copy', async () => {
  const account = await launchSignedIn({ surgeons: [ORTIZ] }, 'settings/delete-account');

  await pressButton('Delete my account');
  await pressButton('Delete everything');
  await findHeading('Scrubfolio');

  await waitFor(async () => expect(await listStoredKeys(account)).toEqual([]));
});

test('a deletion requested on another device removes this device’s queue too', async () => {
  const account = await launchSignedIn({ surgeons: [ORTIZ] }, 'surgeons/:ortiz');
  disconnectNetwork();
  await fillField('General preferences', 'No music.');
  await account.updateProfile({ deletionRequestedAt: Date.now() });

  connectNetwork();

  await waitFor(async () => expect(await listStoredKeys(account)).toEqual([]));
});
