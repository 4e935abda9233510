import { createAccount, getButton, signInWithCode } from './index.mjs';
import { createScenarioAccount } from './scenarioAccount.mjs';

const FIRESTORE_URL_PATTERN = /google\.firestore/;
const CSV_TEXT =
  'Surgeon,Procedure,Suture,Quantity\nLena Ortiz,Ankle ORIF,2-0 Vicryl,2\nAda Byrne,Bunionectomy,3-0 nylon,1\nKim,,0 PDS,1';

const clickOn =
  (name, role = 'button') =>
  (page) =>
    page.getByRole(role, { name }).first().click();
const fillIn = (name, text) => (page) => page.getByLabel(name, { exact: true }).fill(text);
const blockFirestore = (page) => page.route(FIRESTORE_URL_PATTERN, (route) => route.abort());
const unblockFirestore = (page) => page.unroute(FIRESTORE_URL_PATTERN);

const chooseCsv = (text) => async (page) => {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickOn('Choose a spreadsheet')(page),
  ]);
  await fileChooser.setFiles({
    name: 'cards.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(text, 'latin1'),
  });
};

// A step is [name, path to load or null to stay, text that shows it is ready, ...actions].
const EMPTY_ACCOUNT_STEPS = [
  ['first-sync', null, 'Loading…'],
  ['surgeons-empty', null, 'Start with a surgeon', unblockFirestore, (page) => page.reload()],
  ['procedures-empty', '/procedures', 'Write your first card'],
  ['schedule-empty', '/schedule', 'Plan your cases'],
  ['journal-empty', '/journal', 'Keep what you learn'],
  ['card-not-found', '/procedures/missing', 'We can’t find this card'],
  ['organization-none', '/organization', 'not in an organization'],
  ['passkeys', '/settings/passkeys', 'No passkeys yet'],
];

const CARD_STEPS = [
  ['surgeons', null, 'Next case', clickOn('No thanks')],
  ['surgeon', '/surgeons/:ortiz', 'Link procedure'],
  ['surgeon-link-menu', null, 'Existing card', clickOn('Link procedure')],
  ['surgeon-deleted', '/surgeons/:weiss', 'was deleted'],
  ['procedures', '/procedures', 'Carotid'],
  ['procedures-filter', null, 'Dr. Wei Chen', clickOn('Filter by surgeon')],
  ['procedures-no-match', null, 'No cards match', clickOn('Dr. Mara Costa')],
  ['card', '/procedures/:total-knee', 'Back table'],
  ['card-menu', null, 'Clone', clickOn('More actions')],
  ['card-edit', null, 'Edit procedure', clickOn('Edit title and code')],
  ['card-long-title', '/procedures/:long', 'On its way'],
  ['add-photo', null, 'Gallery', clickOn('Add photo')],
  ['card-shared', '/procedures/:lap-chole', 'Compare them'],
  ['conflict', null, 'Keep both', clickOn('Compare them')],
  ['history', '/history/procedures/:total-knee', 'Staples'],
  [
    'checklist',
    '/procedures/:total-knee/setup',
    '2 of 2',
    clickOn('Supine', 'checkbox'),
    clickOn('Thigh', 'checkbox'),
  ],
  ['photo', '/photos/:total-knee-photo-0', 'Caption'],
  ['payability', '/procedures/:knee-scope/payability', 'Only with documentation'],
  ['share', '/share?surgeonId=:ortiz', 'Knee washout'],
  ['share-preview', null, 'Gloves: 7', clickOn('Preview')],
  [
    'surgeon-form-error',
    '/surgeons/edit/:ortiz',
    '7 to 15 digits',
    fillIn('Phone', '12'),
    clickOn('Save'),
  ],
];

const OTHER_STEPS = [
  ['schedule', '/schedule', 'Total hip'],
  ['schedule-month', null, 'Go to a day', clickOn('Choose a day')],
  ['appointment', '/schedule/:case-1', 'First spine day'],
  ['appointment-form', null, 'Duration in minutes', clickOn(/^Edit$/)],
  ['journal', '/journal', 'Vascular call tips'],
  ['note', '/journal/:spine-day', 'Dr. Bergström'],
  ['search', '/search', 'Find anything'],
  ['search-results', null, '3 results', fillIn('Search everything', 'kerr')],
  ['search-no-match', null, 'Did you mean', fillIn('Search everything', 'kerison')],
  ['settings', '/settings', 'Mercy General'],
  ['account', null, 'Display name', clickOn('Jordan Reyes')],
  ['organization', '/organization', 'Open invitations'],
  ['export', '/settings/export', 'Text only'],
  ['recently-deleted', '/settings/recently-deleted', 'Dr. Weiss'],
  ['delete-account', '/settings/delete-account', 'can’t be undone'],
  ['import-error', '/import', 'UTF-8', chooseCsv('Surgeon\nÁlvarez')],
  ['import-preview', null, 'Row 4', chooseCsv(CSV_TEXT)],
  ['paste', '/import/notes', 'Notes for one procedure'],
  [
    'paste-preview',
    null,
    'glove size',
    fillIn('Notes for one procedure', 'Ortiz ankle\nGloves 7\nPosition: supine'),
    clickOn('Preview'),
  ],
  [
    'offline-edit',
    '/surgeons/:chen',
    'Pending sync',
    blockFirestore,
    fillIn('General preferences', 'Quiet room.'),
  ],
  ['sync-status', '/settings/sync', 'Changed: General preferences'],
];

async function runSteps(page, account, steps, onScreen) {
  for (const [name, path, readyText, ...actions] of steps) {
    if (path) await page.goto(account.resolvePath(path));
    for (const runAction of actions) await runAction(page);
    await page.getByText(readyText).filter({ visible: true }).first().waitFor();
    await onScreen(name);
  }
}

function createDataScenario(steps) {
  return async (page, onScreen) => {
    const account = await createScenarioAccount();
    await page.goto('/');
    await signInWithCode(page, account.email);
    await runSteps(page, account, steps, onScreen);
  };
}

/** Together the scenarios show every screen and state. Each calls `onScreen(name)` on each of its own. */
export const SCREEN_SCENARIOS = {
  async 'a new account'(page, onScreen) {
    const account = await createAccount();
    const signInSteps = [
      ['sign-in', '/', 'E-mail me a code'],
      [
        'sign-in-code',
        null,
        'isn’t right',
        fillIn('E-mail address', account.email),
        clickOn('E-mail me a code'),
        fillIn('6-digit code', '000000'),
      ],
    ];
    await runSteps(page, account, signInSteps, onScreen);
    await getButton(page, 'Change address').click();
    await blockFirestore(page);
    await signInWithCode(page, account.email);
    await runSteps(page, account, EMPTY_ACCOUNT_STEPS, onScreen);
  },
  'surgeons and cards': createDataScenario(CARD_STEPS),
  'the other tabs and settings': createDataScenario(OTHER_STEPS),
};
