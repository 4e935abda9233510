import { isSameDay } from 'date-fns/isSameDay';
import pickBy from 'lodash/pickBy';

import { selectUpcomingAppointments } from '../../domain/appointments';

// A card's setup state is a device value: `{ baseline, cases }`. `baseline` holds the sections as of
// the last finished setup. `cases` maps a case id to `{ checkedIds, isFinished, updatedAt }`.

export const UNSCHEDULED_CASE_ID = 'unscheduled';
const HOUR_MS = 3_600_000;
// An abandoned setup without an appointment must not leave its checks to the next day's case.
const UNSCHEDULED_LIFETIME_MS = 12 * HOUR_MS;
const SCHEDULED_LIFETIME_MS = 30 * 24 * HOUR_MS;

export function getSetupStateName(procedureId) {
  return `setup/${procedureId}`;
}

export function selectCurrentCases(setupState, now) {
  return pickBy(
    setupState?.cases,
    ({ updatedAt }, caseId) =>
      now - updatedAt <
      (caseId === UNSCHEDULED_CASE_ID ? UNSCHEDULED_LIFETIME_MS : SCHEDULED_LIFETIME_MS),
  );
}

/** A setup started from the card belongs to today's next case with that card that is not set up yet. */
export function findCaseId({ appointments, procedureId, cases, now }) {
  const appointment = selectUpcomingAppointments(appointments, now).find(
    (candidate) =>
      candidate.procedureId === procedureId &&
      isSameDay(candidate.startAt, now) &&
      !cases[candidate.id]?.isFinished,
  );
  return appointment?.id ?? UNSCHEDULED_CASE_ID;
}
