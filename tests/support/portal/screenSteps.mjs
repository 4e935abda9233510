import {
  blockFirestore,
  createClick,
  createCsvChoice,
  createFill,
  expireSignIn,
  failStorageWrites,
  enableOfflineMode,
  disableOfflineMode,
  queueInvalidChange,
  reloadPage,
  storeNewerFormat,
  unblockFirestore,
} from './stepActions.mjs';

const CSV_TEXT =
  'Surgeon,Procedure,Suture,Quantity\nLena Ortiz,Ankle ORIF,2-0 Vicryl,2\nAda Byrne,Bunionectomy,3-0 nylon,1\nKim,,0 PDS,1';

// A step is [name, path to load or null to stay, text that shows it is ready, ...actions].
export const EMPTY_ACCOUNT_STEPS = [
  ['first-sync', null, 'Loading…'],
  ['first-sync-offline', null, 'You’re offline', enableOfflineMode],
  [
    'surgeons-empty',
    null,
    'Start with a surgeon',
    unblockFirestore,
    disableOfflineMode,
    reloadPage,
  ],
  ['procedures-empty', '/procedures', 'Write your first card'],
  ['schedule-empty', '/schedule', 'Plan your cases'],
  ['journal-empty', '/journal', 'Keep what you learn'],
  ['card-not-found', '/procedures/missing', 'We can’t find this card'],
  ['organization-none', '/organization', 'not in an organization'],
  ['passkeys', '/settings/passkeys', 'No passkeys yet'],
  ['recently-deleted-empty', '/settings/recently-deleted', 'Nothing deleted'],
  ['surgeon-form', '/surgeons/edit', 'Last name'],
  ['discard-dialog', null, 'Keep editing', createFill('First name', 'Lena'), createClick('Cancel')],
  [
    'error',
    null,
    'Something went wrong',
    createClick('Discard changes'),
    storeNewerFormat,
    reloadPage,
  ],
];

export const CARD_STEPS = [
  ['surgeons', null, 'Next case', createClick('No thanks')],
  ['surgeon', '/surgeons/:ortiz', 'Link procedure'],
  ['surgeon-link-menu', null, 'Existing card', createClick('Link procedure')],
  ['surgeon-deleted', '/surgeons/:weiss', 'was deleted'],
  ['procedures', '/procedures', 'Carotid'],
  ['procedures-filter', null, 'Dr. Wei Chen', createClick('Filter by surgeon')],
  ['procedures-no-match', null, 'No cards match', createClick('Dr. Mara Costa')],
  ['card', '/procedures/:total-knee', 'Back table'],
  ['card-menu', null, 'Clone', createClick('More actions')],
  ['card-edit', null, 'Edit procedure', createClick('Edit title and code')],
  ['card-long-title', '/procedures/:long', 'On its way'],
  ['add-photo', null, 'Gallery', createClick('Add photo')],
  ['card-shared', '/procedures/:lap-chole', 'Compare them'],
  ['conflict', null, 'Keep both', createClick('Compare them')],
  ['history', '/history/procedures/:total-knee', 'Staples'],
  [
    'checklist',
    '/procedures/:total-knee/setup',
    '2 of 2',
    createClick('Supine', 'checkbox'),
    createClick('Thigh', 'checkbox'),
  ],
  ['photo', '/photos/:total-knee-photo-0', 'Caption'],
  ['payability', '/procedures/:knee-scope/payability', 'Only with documentation'],
  ['share', '/share?surgeonId=:ortiz', 'Knee washout'],
  ['share-preview', null, 'Gloves: 7', createClick('Preview')],
  [
    'surgeon-form-error',
    '/surgeons/edit/:ortiz',
    '7 to 15 digits',
    createFill('Phone', '12'),
    createClick('Save'),
  ],
];

export const OTHER_STEPS = [
  ['schedule', '/schedule', 'Total hip'],
  ['schedule-month', null, 'Go to a day', createClick('Choose a day')],
  ['appointment', '/schedule/:case-1', 'First spine day'],
  ['appointment-form', null, 'Duration in minutes', createClick(/^Edit$/)],
  ['journal', '/journal', 'Vascular call tips'],
  ['note', '/journal/:spine-day', 'Dr. Bergström'],
  ['search', '/search', 'Find anything'],
  ['search-results', null, '3 results', createFill('Search everything', 'kerr')],
  ['search-no-match', null, 'Did you mean', createFill('Search everything', 'kerison')],
  ['settings', '/settings', 'Mercy General'],
  ['account', null, 'Display name', createClick('Jordan Reyes')],
  ['organization', '/organization', 'Open invitations'],
  ['export', '/settings/export', 'Text only'],
  ['recently-deleted', '/settings/recently-deleted', 'Dr. Weiss'],
  ['delete-account', '/settings/delete-account', 'can’t be undone'],
  ['import-error', '/import', 'UTF-8', createCsvChoice('Surgeon\nÁlvarez')],
  ['import-preview', null, 'Row 4', createCsvChoice(CSV_TEXT)],
  ['paste', '/import/notes', 'Notes for one procedure'],
  [
    'paste-preview',
    null,
    'glove size',
    createFill('Notes for one procedure', 'Ortiz ankle\nGloves 7\nPosition: supine'),
    createClick('Preview'),
  ],
];

/** These start with failing storage writes. */
export const FAILURE_STEPS = [
  ['first-sync-failed', null, 'Couldn’t download'],
  [
    'section-over-limit',
    '/procedures/:carotid',
    'Remove 2 characters',
    createFill('Positioning', 'x'.repeat(10_002)),
    createClick('Done'),
  ],
  ['sync-refused', '/settings/sync', 'Copy text', queueInvalidChange, reloadPage],
  [
    'offline-edit',
    '/surgeons/:chen',
    'Saved',
    blockFirestore,
    createFill('General preferences', 'Quiet room.'),
  ],
  ['sync-status', '/settings/sync', 'Changed: General preferences'],
  ['sign-out-dialog', '/settings', 'Only this device has', createClick('Sign out')],
  [
    'storage-failure',
    '/surgeons/:chen',
    'Couldn’t save to this device',
    failStorageWrites,
    createFill('General preferences', 'No music.'),
  ],
  ['sign-in-expired', null, 'has expired', expireSignIn, reloadPage],
];

/** These states exist only on phones; dev/PhonePreviews.js shows their components in a browser. */
export const PHONE_PREVIEW_STEPS = [
  ['notifications-denied', '/previews', 'Notifications are turned off'],
  ['camera-denied', null, 'Camera access is off', createClick('Camera')],
  ['calendar-denied', '/previews', 'Calendar access is off', createClick('Calendar')],
];
