import { addHours } from 'date-fns/addHours';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfHour } from 'date-fns/startOfHour';
import maxBy from 'lodash/maxBy';

import { combineDateAndTime } from './dateTimeValues';
import { getEndAt, selectUpcomingAppointments } from '../../domain/appointments';
import { COLLECTIONS } from '../../domain/collections';

const FIRST_CASE_TIME = '07:30';

/** Returns the usual first case of `date`, or the next full hour for today or no valid date. */
function getDefaultStartAt(date, now) {
  const firstCaseAt = combineDateAndTime({ date, time: FIRST_CASE_TIME });
  const isOtherDay = !Number.isNaN(firstCaseAt) && !isSameDay(firstCaseAt, now);
  return isOtherDay || firstCaseAt > now ? firstCaseAt : startOfHour(addHours(now, 1)).getTime();
}

/** Returns the initial values of a new appointment on `date`: it follows that day's last case. */
export function suggestAppointment(appointments, date, now) {
  const startAt = getDefaultStartAt(date, now);
  const sameDayCases = selectUpcomingAppointments(appointments, now).filter((appointment) =>
    isSameDay(appointment.startAt, startAt),
  );
  const lastCase = maxBy(sameDayCases, getEndAt);
  const canFollow = lastCase && isSameDay(getEndAt(lastCase), startAt);
  return {
    ...COLLECTIONS.appointments.defaults,
    startAt,
    ...(canFollow && { startAt: getEndAt(lastCase), location: lastCase.location }),
  };
}
