import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import pickBy from 'lodash/pickBy';

import { getEndAt, selectSortedAppointments } from '../../domain/appointments';

// A card's setup state is a device value: `{ baseline, cases }`. `baseline` holds the sections as of
// the last finished setup. `cases` maps a case id to `{ checkedIds, isFinished, updatedAt }`.

export const UNSCHEDULED_CASE_ID = 'unscheduled';
// An abandoned setup without an appointment must not leave its checks to the next day's case.
const UNSCHEDULED_LIFETIME_MS = 12 * millisecondsInHour;
const SCHEDULED_LIFETIME_MS = 30 * millisecondsInDay;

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

/**
 * Chooses the case for a setup started from the card: an unfinished one within a day that already
 * has checks, even if it is running late, or else the next one.
 */
export function findCaseId({ appointments, procedureId, cases, now }) {
  const candidates = selectSortedAppointments(appointments).filter(
    (candidate) =>
      candidate.procedureId === procedureId &&
      Math.abs(candidate.startAt - now) < millisecondsInDay &&
      !cases[candidate.id]?.isFinished,
  );
  const appointment =
    candidates.find(
      ({ id, startAt }) =>
        cases[id]?.checkedIds.length > 0 && now - startAt < UNSCHEDULED_LIFETIME_MS,
    ) ?? candidates.find((candidate) => getEndAt(candidate) > now);
  return appointment?.id ?? UNSCHEDULED_CASE_ID;
}
