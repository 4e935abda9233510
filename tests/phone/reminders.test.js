import {
  fakeDevice,
  KNEE_CASE,
  launchApp,
  launchSignedIn,
  screen,
  signOut,
  waitFor,
} from '../support/phone';

describe('a reminder', () => {
  const listTriggerTimes = () =>
    [...fakeDevice.scheduledNotifications.values()].map(({ trigger }) => trigger.date);
  let account;

  beforeEach(async () => {
    account = await launchSignedIn(
      { appointments: [{ ...KNEE_CASE, reminderMin: 30 }] },
      'settings',
    );
    await waitFor(() => fakeDevice.scheduledNotifications.get(account.getId('case')).trigger);
  });

  test('follows an edit made on the portal', async () => {
    await account.updateRecord('appointments', 'case', { reminderMin: 60 });

    await waitFor(() => expect(listTriggerTimes()).toEqual([KNEE_CASE.startAt - 3_600_000]));
  });

  test('is cancelled when the appointment is deleted', async () => {
    await account.updateRecord('appointments', 'case', { deleted: true });

    await waitFor(() => expect(listTriggerTimes()).toEqual([]));
  });

  test('is cancelled at sign-out', async () => {
    await signOut();

    await waitFor(() => expect(listTriggerTimes()).toEqual([]));
  });

  test('opens its appointment when it launches the app', async () => {
    const [request] = fakeDevice.scheduledNotifications.values();
    fakeDevice.lastNotificationResponse = { notification: { request } };

    await launchApp();

    expect(await screen.findByText('30 min before')).toBeVisible();
  });

  test.each(['schedule/:case', 'schedule'])(
    'says on %s that notifications are turned off',
    async (path) => {
      fakeDevice.permissions.notifications = false;

      await launchApp(account.resolvePath(path));

      expect(await screen.findByText(/Notifications are turned off/)).toBeVisible();
    },
  );
});
