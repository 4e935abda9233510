import { createAccount, getButton, signInWithCode } from './index.mjs';
import { createScenarioAccount } from './scenarioAccount.mjs';
import {
  CARD_STEPS,
  EMPTY_ACCOUNT_STEPS,
  FAILURE_STEPS,
  OTHER_STEPS,
  PHONE_PREVIEW_STEPS,
} from './screenSteps.mjs';
import { createClick, createFill, failStorageWrites, stallFirestore } from './stepActions.mjs';
import { removeTrackedListeners } from '../firestoreListeners.mjs';

async function runSteps(page, account, steps, onScreen) {
  for (const [name, path, readyText, ...actions] of steps) {
    if (path) {
      await removeTrackedListeners();
      await page.goto(account.resolvePath(path));
    }
    for (const runAction of actions) await runAction(page, account);
    await page.getByText(readyText).filter({ visible: true }).first().waitFor();
    await onScreen(name);
  }
}

function createDataScenario(steps, prepareSignIn) {
  return async (page, onScreen) => {
    page.on('dialog', (dialog) => dialog.accept());
    const account = await createScenarioAccount();
    await page.goto('/');
    await prepareSignIn?.(page);
    await signInWithCode(page, account.email);
    await runSteps(page, account, steps, onScreen);
  };
}

async function runNewAccountScenario(page, onScreen) {
  page.on('dialog', (dialog) => dialog.accept());
  const account = await createAccount();
  const signInSteps = [
    ['sign-in', '/', 'E-mail me a code'],
    [
      'sign-in-code',
      null,
      'isn’t right',
      createFill('E-mail address', account.email),
      createClick('E-mail me a code'),
      createFill('6-digit code', '000000'),
    ],
  ];
  await runSteps(page, account, [...PHONE_PREVIEW_STEPS, ...signInSteps], onScreen);
  await getButton(page, 'Change address').click();
  await stallFirestore(page);
  await signInWithCode(page, account.email);
  await runSteps(page, account, EMPTY_ACCOUNT_STEPS, onScreen);
}

/** Together the scenarios show every screen and state. Each calls `onScreen(name)` on each of its own. */
export const SCREEN_SCENARIOS = {
  'a new account': runNewAccountScenario,
  'surgeons and cards': createDataScenario(CARD_STEPS),
  'the other tabs and settings': createDataScenario(OTHER_STEPS),
  failures: createDataScenario(FAILURE_STEPS, failStorageWrites),
};
