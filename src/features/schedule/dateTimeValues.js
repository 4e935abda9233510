import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// The form holds a local date and a local time as separate strings, as HTML inputs do.
const INPUT_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
// A time picker needs some day, and no zone changes its clocks on this one.
const TIME_PICKER_DATE = '2025-01-15';

export function formatInputValue(mode, time) {
  return format(time, INPUT_PATTERNS[mode]);
}

export function parseInputValue(mode, value) {
  return parseISO(mode === 'date' ? `${value}T12:00` : `${TIME_PICKER_DATE}T${value}`);
}

/** Returns epoch milliseconds, or NaN if either value is incomplete. */
export function combineDateAndTime({ date, time }) {
  return date && time ? parseISO(`${date}T${time}`).getTime() : NaN;
}
