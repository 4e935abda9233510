import {
  MAX_CAPTION_LENGTH,
  MAX_EMAIL_LENGTH,
  MAX_NOTE_BODY_LENGTH,
  MAX_SECTION_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
} from './limits.js';
import { SECTIONS } from './sections.js';

/**
 * The synced collections. `defaults` holds the values of fields that were never set. `textFields`
 * lists the fields that users type; sync keeps a revision when it overwrites one of them.
 */
export const COLLECTIONS = {
  surgeons: {
    defaults: {
      firstName: '',
      lastName: '',
      specialty: '',
      hospital: '',
      phone: '',
      email: '',
      gloveSize: '',
      generalPreferences: '',
      procedureIds: [],
      unlinkedIds: [],
    },
    textFields: {
      firstName: { label: 'First name', maxLength: MAX_TITLE_LENGTH },
      lastName: { label: 'Last name', maxLength: MAX_TITLE_LENGTH },
      specialty: { label: 'Specialty', maxLength: MAX_SHORT_TEXT_LENGTH },
      hospital: { label: 'Hospital', maxLength: MAX_SHORT_TEXT_LENGTH },
      phone: { label: 'Phone', maxLength: MAX_SHORT_TEXT_LENGTH },
      email: { label: 'E-mail', maxLength: MAX_EMAIL_LENGTH },
      gloveSize: { label: 'Glove size', maxLength: MAX_SHORT_TEXT_LENGTH },
      generalPreferences: { label: 'General preferences', maxLength: MAX_SECTION_LENGTH },
    },
  },
  procedures: {
    defaults: {
      title: '',
      code: null,
      sections: Object.fromEntries(SECTIONS.map(({ key }) => [key, ''])),
      surgeonIds: [],
      unlinkedIds: [],
      payability: 'unknown',
      payabilityCheckedAt: null,
      payabilityResult: null,
      clonedFromId: null,
      confirmedAt: null,
    },
    textFields: {
      title: { label: 'Title', maxLength: MAX_TITLE_LENGTH },
      code: { label: 'Procedure code', maxLength: 5 },
      ...Object.fromEntries(
        SECTIONS.map(({ field, label }) => [field, { label, maxLength: MAX_SECTION_LENGTH }]),
      ),
    },
  },
  appointments: {
    defaults: {
      startAt: null,
      durationMin: 60,
      surgeonId: null,
      procedureId: null,
      location: '',
      reminderMin: null,
      notes: '',
    },
    textFields: {
      location: { label: 'Location', maxLength: MAX_SHORT_TEXT_LENGTH },
      notes: { label: 'Notes', maxLength: MAX_SECTION_LENGTH },
    },
  },
  photos: {
    defaults: {
      procedureId: null,
      sourcePhotoId: null,
      storageKey: '',
      url: '',
      label: 'backTable',
      caption: '',
      width: 0,
      height: 0,
      uploadState: 'pending',
    },
    textFields: { caption: { label: 'Caption', maxLength: MAX_CAPTION_LENGTH } },
  },
  journalNotes: {
    defaults: { title: '', body: '', surgeonId: null, procedureId: null, appointmentId: null },
    textFields: {
      title: { label: 'Title', maxLength: MAX_SHORT_TEXT_LENGTH },
      body: { label: 'Note', maxLength: MAX_NOTE_BODY_LENGTH },
    },
  },
  revisions: {
    defaults: {
      recordCollection: null,
      recordId: null,
      field: null,
      text: '',
      reason: null,
      reviewedAt: null,
      expiresAt: null,
    },
    textFields: {},
  },
};

export const COLLECTION_NAMES = Object.keys(COLLECTIONS);

/** Returns the state of a record before its first change. A null `createdAt` marks it as absent. */
export function createBlankRecord(collection, id, ownerId) {
  return {
    id,
    ownerId,
    ...COLLECTIONS[collection].defaults,
    createdAt: null,
    updatedAt: 0,
    deleted: false,
    deletedAt: null,
    purgedAt: null,
    version: 0,
    syncedAt: null,
    fieldUpdatedAt: {},
  };
}

/** Identifies a record across collections. */
export function getRecordKey({ collection, recordId }) {
  return `${collection}/${recordId}`;
}

export function parseRecordKey(recordKey) {
  const [collection, recordId] = recordKey.split('/');
  return { collection, recordId };
}
