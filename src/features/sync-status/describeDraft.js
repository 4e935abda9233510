import { COLLECTIONS } from '../../domain/collections';
import { formatRecordTitle } from '../../domain/recordTitle';
import { RECORD_TYPES } from '../records/recordTypes';

const UNSAVED_FORM_MESSAGE = 'Not saved yet';

/** The drafts that belong to no record, by the first segment of their name. */
const STANDALONE_DRAFTS = {
  pastedNotes: { title: 'Pasted notes', subtitle: 'Not imported yet', routeName: 'PasteNotes' },
  profile: { title: 'Your name', subtitle: UNSAVED_FORM_MESSAGE, routeName: 'Profile' },
};

/** Any other new record's form has the id "new-<id>", after the surgeon or template it started from. */
const BLANK_FORM_IDS = ['new', 'new-unlinked', 'new-blank'];

const FORMS = {
  surgeons: { routeName: 'SurgeonEdit' },
  procedures: { routeName: 'ProcedureEdit', sourceParam: 'surgeonId' },
  appointments: { routeName: 'AppointmentEdit', sourceParam: 'templateId' },
};

function describeNewRecordDraft(collection, formId) {
  const { routeName, sourceParam } = FORMS[collection];

  return {
    title: `New ${RECORD_TYPES[collection].noun}`,
    subtitle: UNSAVED_FORM_MESSAGE,
    routeName,
    params: BLANK_FORM_IDS.includes(formId)
      ? undefined
      : { [sourceParam]: formId.slice('new-'.length) },
  };
}

/**
 * Returns `{ title, subtitle, routeName, params }` for a draft. A record's draft is named
 * "<collection>/<recordId>/<field>", with the field "form" for a whole form.
 */
export function describeDraft(draftName, records) {
  const [collection, recordId, field] = draftName.split('/');
  if (collection in STANDALONE_DRAFTS) return STANDALONE_DRAFTS[collection];
  if (recordId.startsWith('new')) return describeNewRecordDraft(collection, recordId);

  const { label, routeName, idParam } = RECORD_TYPES[collection];
  const record = records[collection].get(recordId);
  const isForm = field === 'form';
  return {
    title: record ? formatRecordTitle(collection, record) : label,
    subtitle: isForm
      ? UNSAVED_FORM_MESSAGE
      : `${COLLECTIONS[collection].textFields[field].label}: too long to save`,
    routeName: isForm ? FORMS[collection].routeName : routeName,
    params: { [idParam]: recordId },
  };
}
