import { format } from 'date-fns/format';
import { subWeeks } from 'date-fns/subWeeks';

import {
  chooseDateTime,
  chooseMenuAction,
  choosePickerValue,
  fakeDevice,
  fillField,
  findHeading,
  KNEE_CARD,
  KNEE_CASE,
  launchSignedIn,
  ORTIZ,
  pressButton,
  pressControl,
  pressTab,
  runRowAction,
  screen,
  waitFor,
} from '../support/phone';

function launchWithCase(overrides, path) {
  return launchSignedIn(
    { surgeons: [ORTIZ], procedures: [KNEE_CARD], appointments: [{ ...KNEE_CASE, ...overrides }] },
    path,
  );
}

describe('the agenda', () => {
  test('the next case opens its card in one tap', async () => {
    await launchWithCase();

    await pressButton(/Next case/);

    expect(await screen.findByLabelText('Sutures')).toBeVisible();
  });

  test('times follow the device’s 24-hour setting', async () => {
    fakeDevice.uses24HourClock = true;

    await launchWithCase({}, 'schedule');

    expect(await screen.findByText('07:30')).toBeVisible();
  });

  test('the previous week shows past cases', async () => {
    await launchWithCase({ startAt: subWeeks(KNEE_CASE.startAt, 1).getTime() }, 'schedule');

    await pressButton('Previous week');

    expect(await screen.findByText(KNEE_CARD.title)).toBeVisible();
  });

  test('the month picker jumps to a day', async () => {
    const nextMonthDay = new Date(new Date().getFullYear(), new Date().getMonth() + 1, 15);
    await launchWithCase({}, 'schedule');

    await pressButton('Choose a day');
    await pressButton('Next month');
    await pressControl('radio', format(nextMonthDay, 'EEEE, MMMM d'));

    expect(await findHeading(new RegExp(format(nextMonthDay, 'EEE, MMM d')))).toBeVisible();
  });

  test('acceptance 12: a deleted surgeon leaves their cards and shows as "(deleted)" in appointments', async () => {
    await launchWithCase();

    await runRowAction(/^Dr. Lena Ortiz/, 'Delete');
    await pressButton('Delete surgeon');

    await pressTab('Procedures');
    expect(await screen.findByText('No surgeon linked')).toBeVisible();
    await pressTab('Schedule');
    expect(await screen.findByText('Dr. Ortiz (deleted) · 2 h')).toBeVisible();
  });
});

describe('the form', () => {
  test('saves the picked date and time', async () => {
    await launchSignedIn({}, 'schedule/edit');

    await chooseDateTime('Date', new Date(2031, 2, 4));
    await chooseDateTime('Start time', new Date(2020, 0, 1, 13, 45));

    await pressButton('Save');

    expect(await screen.findByText('Tuesday, March 4, 2031')).toBeVisible();
    expect(screen.getByText('1:45 PM – 2:45 PM')).toBeVisible();
  });

  test('fills in the surgeon of the picked procedure', async () => {
    const account = await launchSignedIn(
      { surgeons: [ORTIZ], procedures: [KNEE_CARD] },
      'schedule/edit',
    );

    await choosePickerValue('Procedure', account.getId('knee'));
    await pressButton('Save');

    expect(await screen.findByText('Dr. Lena Ortiz')).toBeVisible();
  });

  test('adds a card for the chosen surgeon without leaving the form', async () => {
    const account = await launchSignedIn({ surgeons: [ORTIZ] }, 'schedule/edit');
    await choosePickerValue('Surgeon', account.getId('ortiz'));

    await choosePickerValue('Procedure', 'new');
    await fillField('Title', 'Ankle ORIF');
    await pressButton('Add and link');

    await waitFor(async () =>
      expect(await account.listRecords('procedures')).toMatchObject([
        { title: 'Ankle ORIF', surgeonIds: [account.getId('ortiz')] },
      ]),
    );
  });

  test('points out the overlap of a duplicate and still saves it', async () => {
    const account = await launchWithCase({}, 'schedule/:case');

    await chooseMenuAction('Duplicate');
    await screen.findByText(/Overlaps with/);
    await pressButton('Save');

    await waitFor(async () => expect(await account.listRecords('appointments')).toHaveLength(2));
  });
});
