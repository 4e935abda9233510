import { format } from 'date-fns/format';

import { formatSurgeonName } from './surgeonName.js';

const TITLE_FORMATTERS = {
  surgeons: formatSurgeonName,
  procedures: (procedure) => procedure.title,
  appointments: (appointment) => `Appointment on ${format(appointment.startAt, 'MMM d, yyyy')}`,
  photos: (photo) => photo.caption || 'Setup photo',
  journalNotes: (note) => note.title.trim() || 'Untitled note',
  revisions: () => 'Earlier version',
};

/** Returns the name under which users see `record`. */
export function formatRecordTitle(collection, record) {
  return TITLE_FORMATTERS[collection](record);
}
