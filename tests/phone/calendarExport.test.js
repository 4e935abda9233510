import {
  chooseMenuAction,
  fakeDevice,
  findHeading,
  KNEE_CARD,
  KNEE_CASE,
  launchSignedIn,
  ORTIZ,
  pressButton,
  screen,
  waitFor,
  waitUntilSynced,
} from '../support/phone';

describe('calendar export', () => {
  const listEvents = () => [...fakeDevice.calendarEvents.values()];
  let account;

  beforeEach(async () => {
    account = await launchSignedIn(
      {
        surgeons: [ORTIZ],
        procedures: [KNEE_CARD],
        appointments: [{ ...KNEE_CASE, reminderMin: 30 }],
      },
      'schedule/:case',
    );
  });

  async function exportCase() {
    await pressButton(/^Add to calendar/);
    await screen.findByText('Added to your calendar');
  }

  test('acceptance 9: denied permission is explained, with Open settings', async () => {
    fakeDevice.permissions.calendar = false;

    await pressButton('Add to calendar');
    await findHeading('Calendar access is off');
    await pressButton('Open settings');

    await waitFor(() => expect(fakeDevice.openedUrls).toEqual(['app-settings:']));
  });

  test('acceptance 9: exporting twice leaves one event', async () => {
    await exportCase();

    await pressButton(/^Add to calendar/);
    await screen.findByText('Calendar event updated');

    expect(listEvents()).toMatchObject([
      {
        calendarId: 'personal',
        title: 'Total knee arthroplasty · Dr. Ortiz',
        alarms: [{ relativeOffset: -30 }],
      },
    ]);
  });

  test('creates a removed event again', async () => {
    await exportCase();
    fakeDevice.calendarEvents.clear();

    await exportCase();

    await waitFor(() => expect(listEvents()).toHaveLength(1));
  });

  test('explains that no calendar is writable', async () => {
    fakeDevice.calendars = [];

    await pressButton('Add to calendar');

    expect(await findHeading('No calendar to add to')).toBeVisible();
  });

  test('does not write the event id to the server', async () => {
    await exportCase();
    await waitUntilSynced();

    expect(await account.readRecord('appointments', 'case')).toMatchObject({ version: 1 });
  });

  test('updates the event when the appointment changes', async () => {
    await exportCase();

    await account.updateRecord('appointments', 'case', { location: 'OR 9' });

    await waitFor(() => expect(listEvents()).toMatchObject([{ location: 'OR 9' }]));
  });

  test('removes the event when the appointment is deleted', async () => {
    await exportCase();

    await chooseMenuAction('Delete');
    await pressButton('Delete appointment');

    await waitFor(() => expect(listEvents()).toEqual([]));
  });
});
