import { format } from 'date-fns/format';

import {
  describeAppointment,
  formatLinkName,
  selectSortedAppointments,
} from '../../domain/appointments';
import { selectSortedProcedures, selectSortedSurgeons } from '../../domain/selectors';
import { formatShortSurgeonName } from '../../domain/surgeonName';
import { joinDetails } from '../../domain/text';
import { formatDate, formatTime } from '../../services/dateFormat';
import { buildProcedureOption, buildSurgeonOption } from '../records/recordOptions';

function buildAppointmentOption(appointment, records) {
  const { title, surgeonName } = describeAppointment(appointment, records);
  const { id, startAt } = appointment;
  return {
    id,
    title,
    subtitle: joinDetails(formatDate(startAt), formatTime(startAt), surgeonName),
  };
}

/** What a note can link to. `listOptions` takes the store's `records`. */
export const NOTE_LINKS = [
  {
    field: 'surgeonId',
    collection: 'surgeons',
    formatName: formatShortSurgeonName,
    listOptions: ({ surgeons }) => selectSortedSurgeons(surgeons).map(buildSurgeonOption),
  },
  {
    field: 'procedureId',
    collection: 'procedures',
    formatName: (procedure) => procedure.title,
    listOptions: ({ procedures, surgeons }) =>
      selectSortedProcedures(procedures).map((procedure) =>
        buildProcedureOption(procedure, surgeons),
      ),
  },
  {
    field: 'appointmentId',
    collection: 'appointments',
    formatName: ({ startAt }) => `${format(startAt, 'MMM d')}, ${formatTime(startAt)}`,
    listOptions: (records) =>
      selectSortedAppointments(records.appointments)
        .map((appointment) => buildAppointmentOption(appointment, records))
        .reverse(),
  },
];

/** Returns the name of the record that `note` points to through `link`, or undefined. */
export function formatNoteLink(note, link, records) {
  const record = records[link.collection].get(note[link.field]);
  return record && formatLinkName(record, link.formatName(record));
}
