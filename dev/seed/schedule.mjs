import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

// Day offset from today, hour, minute, duration, surgeon, procedure, location.
const APPOINTMENT_ROWS = [
  [-3, 9, 0, 120, 'ortiz', 'total-knee', 'Mercy General, OR 4'],
  [-1, 8, 0, 180, 'bergstrom', 'laminectomy', 'Mercy General, OR 7'],
  [0, 7, 30, 120, 'ortiz', 'total-knee', 'Mercy General, OR 4'],
  [0, 10, 15, 150, 'ortiz', 'total-hip', 'Mercy General, OR 4'],
  [0, 14, 0, 60, 'novak', 'lap-chole', 'Lakeside ASC, OR 2'],
  [1, 7, 30, 120, 'ortiz', 'total-knee', 'OR 4'],
  [1, 11, 0, 180, 'bergstrom', 'laminectomy', 'Mercy General, OR 7'],
  [3, 7, 30, 150, 'chen', 'carotid', 'St. Anne’s, OR 1'],
  [4, 8, 0, 30, 'ito', 'carpal-tunnel', 'Lakeside ASC, OR 3'],
  [4, 9, 0, 45, 'dunn', 'knee-scope', 'Lakeside ASC, OR 3'],
  [8, 7, 30, 120, 'alvarez', 'hysterectomy', 'Mercy General, OR 2'],
];

export function buildAppointments(now) {
  return APPOINTMENT_ROWS.map(
    ([dayOffset, hours, minutes, durationMin, surgeonId, procedureId, location], rowIndex) => ({
      id: `case-${rowIndex}`,
      startAt: set(addDays(now, dayOffset), {
        hours,
        minutes,
        seconds: 0,
        milliseconds: 0,
      }).getTime(),
      durationMin,
      surgeonId,
      procedureId,
      location,
      reminderMin: dayOffset > 0 ? 30 : null,
    }),
  );
}
