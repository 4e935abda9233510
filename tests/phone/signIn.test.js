import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  connectNetwork,
  createEmail,
  disconnectNetwork,
  fillField,
  findHeading,
  launchApp,
  launchSignedIn,
  ORTIZ,
  pressButton,
  readSignInCode,
  requestCode,
  screen,
  signInWithCode,
  signOut,
  stallNetwork,
  waitFor,
  waitUntilSynced,
} from '../support/phone';

async function launchWithOfflineEdit() {
  const account = await launchSignedIn({ surgeons: [ORTIZ] }, 'surgeons/:ortiz');
  disconnectNetwork();
  await fillField('General preferences', 'No music.');
  await pressButton('Back');
  return account;
}

test('acceptance 1: a new account opens on the empty Surgeons list', async () => {
  await launchApp();

  await signInWithCode(createEmail());

  expect(await screen.findByText('Start with a surgeon')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Add surgeon' })).toBeVisible();
});

test('accepts a pasted code that contains spaces', async () => {
  const email = createEmail();
  await launchApp();
  await requestCode(email);
  const code = await readSignInCode(email);

  await fillField('6-digit code', ` ${code.slice(0, 3)} ${code.slice(3)}\n`);

  expect(await findHeading('Surgeons')).toBeVisible();
});

test('disables Resend during its countdown', async () => {
  await launchApp();

  await requestCode(createEmail());

  expect(screen.getByRole('button', { name: /Resend in \d+ s/ })).toBeDisabled();
});

test('keeps the typed address when the server is unreachable', async () => {
  await launchApp();
  disconnectNetwork();

  await fillField('E-mail address', 'sam@example.com');
  await pressButton('E-mail me a code');

  expect(await screen.findByText(/couldn’t reach Scrubfolio/)).toBeVisible();
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('sam@example.com');
});

test('opens saved surgeons at launch while no request gets a reply', async () => {
  await launchSignedIn({ surgeons: [ORTIZ] });
  stallNetwork();

  await launchApp();

  expect(await screen.findByText('Dr. Lena Ortiz')).toBeVisible();
});

test('data from a newer version of the app leads to the error screen', async () => {
  const { uid } = await launchSignedIn();
  await AsyncStorage.setItem(`users/${uid}/formatVersion`, '2');

  await launchApp();

  expect(await findHeading('Something went wrong')).toBeVisible();
});

test('syncs the edits of an expired sign-in after the same user signs in again', async () => {
  const account = await launchWithOfflineEdit();
  await account.setDisabled(true);
  stallNetwork();
  await launchApp();
  disconnectNetwork();
  connectNetwork();
  await screen.findByText(/Your sign-in has expired/);
  await account.setDisabled(false);

  await signInWithCode(account.email);
  await waitUntilSynced();

  expect(await account.readRecord('surgeons', 'ortiz')).toMatchObject({
    generalPreferences: 'No music.',
  });
});

test('sign-out removes the device’s copy and its cursors', async () => {
  await launchSignedIn({ surgeons: [ORTIZ] }, 'settings');

  await signOut();

  await waitFor(async () =>
    expect((await AsyncStorage.getAllKeys()).join()).not.toMatch(/record|cursor/),
  );
});

test('sign-out names the changes that exist only on this device', async () => {
  await launchWithOfflineEdit();

  await pressButton('Settings');
  await pressButton('Sign out');

  expect(await screen.findByText(/Only this device has 1 change/)).toBeVisible();
});

describe('after an account switch', () => {
  let firstAccount;

  beforeEach(async () => {
    firstAccount = await launchWithOfflineEdit();
    await pressButton('Settings');
    await signOut();
    connectNetwork();
    await signInWithCode(createEmail());
  });

  test('the second user neither sees nor uploads the first user’s edits', async () => {
    expect(await screen.findByText('No surgeons yet')).toBeVisible();
    expect(await firstAccount.readRecord('surgeons', 'ortiz')).toMatchObject({ version: 1 });
  });

  test('the first user’s edits sync when that user returns', async () => {
    await pressButton('Settings');
    await signOut();

    await signInWithCode(firstAccount.email);
    await waitUntilSynced();

    expect(await firstAccount.readRecord('surgeons', 'ortiz')).toMatchObject({
      generalPreferences: 'No music.',
    });
  });
});
