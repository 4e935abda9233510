import { getCalendars } from 'expo-localization';

export function is24HourClock() {
  return getCalendars()[0].uses24hourClock;
}
