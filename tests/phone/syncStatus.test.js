import { buildUpdateChanges } from '../../src/domain/changes';
import {
  createAccount,
  disconnectNetwork,
  fakeDevice,
  fillField,
  findHeading,
  fireEvent,
  getLocalStore,
  KNEE_CARD,
  launchApp,
  launchSignedIn,
  ORTIZ,
  pressButton,
  screen,
  signInWithCode,
  waitFor,
} from '../support/phone';

const launchOnCard = () => launchSignedIn({ procedures: [KNEE_CARD] }, 'procedures/:knee');

describe('an offline edit that storage cannot hold', () => {
  beforeEach(async () => {
    await launchOnCard();
    disconnectNetwork();
    fakeDevice.failingKeyPattern = /./;
    await fillField('Sutures', '0 PDS');
    await screen.findByText(/Couldn’t save to this device/);
  });

  test('is reported until a retry succeeds', async () => {
    fakeDevice.failingKeyPattern = null;

    await pressButton('Try again');

    await waitFor(() =>
      expect(screen.queryByText(/Couldn’t save to this device/)).not.toBeOnTheScreen(),
    );
  });

  test('makes sign-out warn that it would be lost', async () => {
    await pressButton('Back');
    await pressButton('Settings');

    await pressButton('Sign out');

    expect(await screen.findByText(/signing out loses/)).toBeVisible();
  });
});

describe('a change that the rules refuse', () => {
  let getLocalCard;

  beforeEach(async () => {
    const account = await launchSignedIn({ procedures: [KNEE_CARD] }, 'settings/sync');
    getLocalCard = () => getLocalStore().getRecord('procedures', account.getId('knee'));
    const values = { title: '', 'sections.sutures': '0 PDS' };
    getLocalStore().commitChanges(buildUpdateChanges('procedures', getLocalCard(), values));
  });

  test('can be copied', async () => {
    await pressButton('Copy text');

    expect(fakeDevice.clipboardText).toBe('Sutures:\n0 PDS');
  });

  test('can be discarded', async () => {
    await pressButton('Discard');
    await pressButton('Discard change');

    await waitFor(() => expect(getLocalCard().title).toBe(KNEE_CARD.title));
  });
});

describe('text over its limit', () => {
  beforeEach(async () => {
    await launchOnCard();
    await fillField('Sutures', 'x'.repeat(10_001));
    await launchApp('settings/sync');
    await screen.findByText('Sutures: too long to save');
  });

  test('is listed as a draft that opens its card', async () => {
    await pressButton('Open');

    expect(await screen.findByText(/^10,001 of 10,000 characters/)).toBeVisible();
  });

  test('can be discarded', async () => {
    await pressButton('Discard');
    await pressButton('Discard draft');

    expect(await findHeading('All changes synced')).toBeVisible();
  });
});

test('a display name saved offline is pending', async () => {
  await launchSignedIn({}, 'settings/account');
  disconnectNetwork();

  await fillField('Display name', 'Jordan Reyes');
  await pressButton('Save');

  expect(await screen.findByText('Pending sync')).toBeVisible();
});

describe('a first sync that fails', () => {
  beforeEach(async () => {
    const account = await createAccount({ surgeons: [ORTIZ] });
    fakeDevice.failingKeyPattern = /\/record\//;
    await launchApp();
    await signInWithCode(account.email);
    await findHeading('Couldn’t download your data');
  });

  test('can be retried', async () => {
    fakeDevice.failingKeyPattern = null;
    fireEvent.press(screen.getByText('Download again'));

    expect(await screen.findByText('Dr. Lena Ortiz')).toBeVisible();
  });

  test('says so when the device is offline', async () => {
    disconnectNetwork();

    expect(await findHeading('You’re offline')).toBeVisible();
  });
});
