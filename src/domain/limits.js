// firestore.rules enforces the same limits; tests/rules/fieldLimits.test.js compares the two.
export const MAX_TITLE_LENGTH = 120;
export const MAX_SHORT_TEXT_LENGTH = 200;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_CAPTION_LENGTH = 500;
export const MAX_SECTION_LENGTH = 10_000;
export const MAX_NOTE_BODY_LENGTH = 50_000;
export const MAX_DURATION_MINUTES = 24 * 60;
export const MAX_PHOTO_COUNT = 5;
