import { startOfDay } from 'date-fns/startOfDay';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { selectSortedAppointments, selectUpcomingAppointments } from '../../domain/appointments';
import { memoizeByIdentity } from '../../domain/memoize';

/** A day is identified by the epoch milliseconds of its local start. */
export function getDayStart(time) {
  return startOfDay(time).getTime();
}

export const selectBookedDays = memoizeByIdentity(
  (appointments) =>
    new Set(selectSortedAppointments(appointments).map(({ startAt }) => getDayStart(startAt))),
);

/**
 * Groups the appointments from `firstDay` on by the day they start. It includes a case that runs
 * into `firstDay` from the night before, and `firstDay` itself even if it is free.
 */
export function buildAgenda(appointments, firstDay) {
  const appointmentsByDay = groupBy(
    selectUpcomingAppointments(appointments, firstDay),
    ({ startAt }) => getDayStart(startAt),
  );
  const days = Object.entries({ [firstDay]: [], ...appointmentsByDay });
  return sortBy(
    days.map(([day, dayAppointments]) => ({ day: Number(day), appointments: dayAppointments })),
    'day',
  );
}
