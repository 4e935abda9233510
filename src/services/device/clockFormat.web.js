const { hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();

export function is24HourClock() {
  return !hour12;
}
