import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import { is24HourClock } from './device/clockFormat';

const DAY_NAMES_BY_OFFSET = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Formats a time in the device's zone and with its 12- or 24-hour setting. */
export function formatTime(time) {
  return format(time, is24HourClock() ? 'HH:mm' : 'h:mm a');
}

export function formatDate(time) {
  return format(time, 'MMM d, yyyy');
}

/** Returns a day such as "Mon, Jan 11", with the year if it is not that of `now`. */
export function formatDay(time, now) {
  return format(time, isSameYear(time, now) ? 'EEE, MMM d' : 'EEE, MMM d, yyyy');
}

/** Returns "Yesterday", "Today" or "Tomorrow", or undefined for any other day. */
export function getRelativeDayName(time, now) {
  return DAY_NAMES_BY_OFFSET[differenceInCalendarDays(time, now)];
}

/** Returns a phrase such as "today at 7:12 AM" or "Jan 4, 2027 at 7:12 AM". */
export function formatDateTime(time, now) {
  return `${getRelativeDayName(time, now)?.toLowerCase() ?? formatDate(time)} at ${formatTime(time)}`;
}
