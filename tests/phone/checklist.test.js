import {
  fakeDevice,
  KNEE_CARD,
  KNEE_CASE,
  launchApp,
  launchSignedIn,
  ORTIZ,
  pressButton,
  pressControl,
  screen,
} from '../support/phone';

const findRow = (name) => screen.findByRole('checkbox', { name });

describe('with one line checked', () => {
  let account;

  beforeEach(async () => {
    account = await launchSignedIn(
      { surgeons: [ORTIZ], procedures: [KNEE_CARD], appointments: [KNEE_CASE] },
      'procedures/:knee',
    );
    await pressButton('Start setup');
    await pressControl('checkbox', 'Major ortho tray');
  });

  async function finishSetup() {
    await pressButton('Finish setup');
    await pressButton('Yes, it’s still right');
  }

  test('the checklist shows progress', () => {
    expect(screen.getByText('1 of 3')).toBeVisible();
  });

  test('the phone has given a haptic', () => {
    expect(fakeDevice.hapticCount).toBe(1);
  });

  test('the check survives a restart', async () => {
    await launchApp(account.resolvePath('procedures/:knee/setup'));

    expect(await findRow('Major ortho tray')).toBeChecked();
  });

  test('the check survives an edit to another line', async () => {
    await account.updateRecord('procedures', 'knee', {
      'sections.instruments': 'Saw\nMajor ortho tray',
    });
    await findRow('Saw');

    expect(await findRow('Major ortho tray')).toBeChecked();
  });

  test('another case of the same card starts unchecked', async () => {
    await launchApp(account.resolvePath('schedule/:case'));

    await pressButton('Start setup');

    expect(await findRow('Major ortho tray')).not.toBeChecked();
  });

  test('finishing confirms the card', async () => {
    await finishSetup();

    expect(await screen.findByText(/^Confirmed /)).toBeVisible();
  });

  test('a line that changed since the finished setup is marked', async () => {
    await finishSetup();
    await account.updateRecord('procedures', 'knee', { 'sections.sutures': '0 PDS' });

    await pressButton('Start setup');

    expect(await findRow(/0 PDS/)).toHaveTextContent(/Was: 2-0 Vicryl CT-1.*Changed/);
  });
});

test('a card untouched for six months says that it may be out of date', async () => {
  await launchSignedIn(
    { procedures: [{ ...KNEE_CARD, createdAt: Date.now() - 190 * 86_400_000 }] },
    'procedures/:knee',
  );

  expect(screen.getByText(/This card may be out of date/)).toBeVisible();
});
