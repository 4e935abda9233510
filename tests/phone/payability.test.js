import { format } from 'date-fns/format';

import {
  chooseMenuAction,
  connectNetwork,
  disconnectNetwork,
  fillField,
  findHeading,
  HIP_CARD,
  KNEE_CARD,
  launchSignedIn,
  ORTIZ,
  pressButton,
  screen,
  stallNetwork,
  waitFor,
  waitUntilSynced,
} from '../support/phone';

const RESULT = {
  code: '27447',
  state: 'payable',
  checkedAt: Date.now(),
  description: 'Total knee replacement',
  status: 'A',
  assistantPolicy: 'payable',
  source: 'a test table',
  release: 'July 2026',
};
const CHECKED_VALUES = { payability: 'payable', payabilityResult: RESULT };

function launchWithCard(values, path = 'procedures/:knee') {
  return launchSignedIn(
    { surgeons: [ORTIZ], procedures: [{ ...KNEE_CARD, ...values }, HIP_CARD] },
    path,
  );
}

test('acceptance 5: checking 27447 shows a "Payable" badge with today’s date', async () => {
  await launchWithCard();

  await pressButton(/Not checked/);
  await findHeading('Payable');
  await pressButton('Back');
  await waitUntilSynced();

  expect(screen.getByText(`Payable · ${format(Date.now(), 'MMM d, yyyy')}`)).toBeVisible();
});

test('acceptance 6: an offline check fails, and a retry online shows the right state', async () => {
  await launchWithCard({}, 'procedures/:knee');
  disconnectNetwork();
  await pressButton(/Not checked/);
  await pressButton('Check');
  await pressButton('Back');

  connectNetwork();
  await pressButton(/Check failed — retry/);

  expect(await findHeading('Payable')).toBeVisible();
});

test('a stalled check fails, and the previous result stays on the screen', async () => {
  await launchWithCard(CHECKED_VALUES, 'procedures/:knee/payability');
  stallNetwork();

  await pressButton('Check');

  expect(await screen.findByText(/We didn’t get an answer/)).toBeVisible();
  expect(await findHeading('Payable')).toBeVisible();
});

test('saving a new code checks it', async () => {
  await launchWithCard(CHECKED_VALUES);

  await chooseMenuAction('Edit title and code');
  await fillField('Procedure code', ' 20930 ');
  await pressButton('Save');

  expect(await screen.findByText(/^Not payable/)).toBeVisible();
});

test('the card says when an assistant is not paid', async () => {
  await launchWithCard({
    payability: 'payable',
    payabilityResult: { ...RESULT, assistantPolicy: 'notPayable' },
  });

  expect(screen.getByText('Assistant not paid')).toBeVisible();
});

test('an unknown code is not worded as unpayable', async () => {
  await launchWithCard({}, 'procedures/:knee/payability');

  await fillField('Procedure code', '99999');
  await pressButton('Check');
  await findHeading('Code not found');
  await waitUntilSynced();

  expect(screen.getByText(/we can’t tell either way/)).toBeVisible();
});

test('a result is not shown for another code than its own', async () => {
  await launchWithCard({ ...CHECKED_VALUES, code: '20930' });

  expect(screen.getByText('Not checked')).toBeVisible();
});

test('a result older than 90 days may be outdated', async () => {
  await launchWithCard({
    payability: 'payable',
    payabilityResult: { ...RESULT, checkedAt: Date.now() - 91 * 86_400_000 },
  });

  expect(screen.getByText('Payable · may be outdated')).toBeVisible();
});

test('the list filters by payability', async () => {
  await launchWithCard(CHECKED_VALUES, 'procedures');

  await pressButton(/Filter by payability/);
  await pressButton('Not checked');

  await waitFor(() => expect(screen.getAllByText(/^Total/)).toHaveLength(1));
  expect(screen.getByText(HIP_CARD.title)).toBeVisible();
});
