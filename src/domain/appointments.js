import { millisecondsInMinute } from 'date-fns/constants';
import sortBy from 'lodash/sortBy.js';

import { memoizeByIdentity } from './memoize.js';
import { selectActiveRecords } from './selectors.js';
import { formatShortSurgeonName } from './surgeonName.js';

export const selectSortedAppointments = memoizeByIdentity((appointments) =>
  sortBy(selectActiveRecords(appointments), 'startAt'),
);

export function getEndAt({ startAt, durationMin }) {
  return startAt + durationMin * millisecondsInMinute;
}

/** Returns the appointments that have not ended at `now`, earliest first. */
export function selectUpcomingAppointments(appointments, now) {
  return selectSortedAppointments(appointments).filter(
    (appointment) => getEndAt(appointment) > now,
  );
}

/** Returns the other appointments that share time with `appointment`. */
export function selectOverlappingAppointments(appointments, appointment) {
  return selectSortedAppointments(appointments).filter(
    (other) =>
      other.id !== appointment.id &&
      other.startAt < getEndAt(appointment) &&
      appointment.startAt < getEndAt(other),
  );
}

/** Returns `name`, marked if the linked `record` has been deleted. */
export function formatLinkName(record, name) {
  return record.deleted ? `${name} (deleted)` : name;
}

/** Resolves an appointment's links. `title` is its procedure, or else its surgeon. */
export function describeAppointment(appointment, { surgeons, procedures }) {
  const surgeon = surgeons.get(appointment.surgeonId);
  const procedure = procedures.get(appointment.procedureId);
  const surgeonName = surgeon && formatLinkName(surgeon, formatShortSurgeonName(surgeon));
  if (!procedure) return { surgeon, title: surgeon ? `Case with ${surgeonName}` : 'Appointment' };
  return { surgeon, procedure, surgeonName, title: formatLinkName(procedure, procedure.title) };
}

export function formatDuration(totalMinutes) {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}
