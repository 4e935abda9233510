import { millisecondsInMinute } from 'date-fns/constants';
import sortBy from 'lodash/sortBy';

import {
  describeAppointment,
  formatDuration,
  selectUpcomingAppointments,
} from '../../domain/appointments';
import { joinDetails } from '../../domain/text';
import { formatDateTime } from '../../services/dateFormat';

export const REMINDER_MINUTES = [0, 15, 30, 60, 120, 720, 1440];
// iOS keeps at most 64 pending notifications. Later ones are scheduled as these are delivered.
const MAX_SCHEDULED_COUNT = 60;

export function formatReminder(reminderMin) {
  if (reminderMin === null) return 'No reminder';
  return reminderMin === 0 ? 'At the start' : `${formatDuration(reminderMin)} before`;
}

/** Returns a notification for each case that has not ended. Each has its appointment's id. */
export function buildReminderNotifications(records, now) {
  const reminders = selectUpcomingAppointments(records.appointments, now)
    .filter(({ reminderMin }) => reminderMin !== null)
    .map((appointment) => ({
      appointment,
      triggerAt: appointment.startAt - appointment.reminderMin * millisecondsInMinute,
    }));

  return sortBy(reminders, 'triggerAt')
    .slice(0, MAX_SCHEDULED_COUNT)
    .map(({ appointment, triggerAt }) => {
      const { title, surgeonName } = describeAppointment(appointment, records);
      const body = joinDetails(
        `Starts ${formatDateTime(appointment.startAt, triggerAt)}`,
        surgeonName,
        appointment.location,
      );
      return { id: appointment.id, title, body, triggerAt };
    });
}
