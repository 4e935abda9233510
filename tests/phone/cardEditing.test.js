import {
  connectNetwork,
  disconnectNetwork,
  fillField,
  getLocalStore,
  KNEE_CARD,
  launchApp,
  launchSignedIn,
  ORTIZ,
  pressButton,
  screen,
  setAppState,
  typeWithoutBlur,
  waitFor,
  waitUntilSynced,
} from '../support/phone';

let account;

beforeEach(async () => {
  account = await launchSignedIn(
    { surgeons: [ORTIZ], procedures: [KNEE_CARD] },
    'procedures/:knee',
  );
});

const getLocalCard = () => getLocalStore().getRecord('procedures', account.getId('knee'));
const readServerSutures = async () =>
  (await account.readRecord('procedures', 'knee')).sections.sutures;
const relaunchOnCard = () => launchApp(account.resolvePath('procedures/:knee'));

describe('a section saves', () => {
  test('on blur', async () => {
    await fillField('Sutures', '0 PDS');
    await waitUntilSynced();

    expect(await readServerSutures()).toBe('0 PDS');
  });

  test('after a pause in typing', async () => {
    await typeWithoutBlur('Sutures', '0 PDS');

    await waitFor(() => expect(getLocalCard().sections.sutures).toBe('0 PDS'));
  });

  test('on leaving the card', async () => {
    await typeWithoutBlur('Sutures', '0 PDS');

    await pressButton('Back');

    expect(getLocalCard().sections.sutures).toBe('0 PDS');
  });

  test('on backgrounding', async () => {
    await typeWithoutBlur('Sutures', '0 PDS');

    setAppState('background');

    expect(getLocalCard().sections.sutures).toBe('0 PDS');
  });
});

test('text over the limit stays as a draft across a restart, with its count', async () => {
  const longText = 'x'.repeat(10_002);
  await fillField('Sutures', longText);

  await relaunchOnCard();

  expect(await screen.findByLabelText('Sutures')).toHaveDisplayValue(longText);
  expect(
    screen.getByText('10,002 of 10,000 characters. Remove 2 characters to save.'),
  ).toBeVisible();
});

test('an incoming change does not replace text that is being typed', async () => {
  await typeWithoutBlur('Sutures', '0 PDS');

  await account.updateRecord('procedures', 'knee', { 'sections.sutures': 'Staples', title: 'TKA' });
  await screen.findByText('TKA');

  expect(screen.getByLabelText('Sutures')).toHaveDisplayValue('0 PDS');
});

test('an offline edit survives a restart while offline', async () => {
  disconnectNetwork();
  await fillField('Sutures', '0 PDS');

  await relaunchOnCard();

  expect(await screen.findByLabelText('Sutures')).toHaveDisplayValue('0 PDS');
});

test('acceptance 7: an offline edit of preferences shows "Pending sync" until it reaches the server', async () => {
  await pressButton(/Dr. Ortiz/);
  disconnectNetwork();

  await fillField('General preferences', 'No music.');
  expect(screen.getByText('Pending sync')).toBeVisible();
  connectNetwork();

  await waitFor(() => expect(screen.queryByText('Pending sync')).not.toBeOnTheScreen());
  expect(await account.readRecord('surgeons', 'ortiz')).toMatchObject({
    generalPreferences: 'No music.',
  });
});
