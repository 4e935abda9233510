import { DRAFT_PREFIX } from '../../../services/store/storageLayout';

/** The device value that holds pasted notes until they are imported. */
export const PASTED_TEXT_NAME = `${DRAFT_PREFIX}pastedNotes`;
export const PREVIEW_FORM_ID = 'pastedNotes';
