// The package's root exports a newer API that Expo Go lacks.
import * as Calendar from 'expo-calendar/legacy';
import orderBy from 'lodash/orderBy';
import { Platform } from 'react-native';

const EVENT_NOT_FOUND_CODES = ['ERR_EVENT_NOT_FOUND', 'E_EVENT_NOT_FOUND'];

export const isCalendarSupported = true;

export async function hasCalendarPermission() {
  return (await Calendar.getCalendarPermissionsAsync()).granted;
}

export async function requestCalendarPermission() {
  return (await Calendar.requestCalendarPermissionsAsync()).granted;
}

async function findWritableCalendar() {
  const calendars = (await Calendar.getCalendarsAsync('event')).filter(
    (calendar) => calendar.allowsModifications,
  );
  if (calendars.length === 0) return null;
  if (Platform.OS === 'ios') return Calendar.getDefaultCalendarAsync();
  return orderBy(calendars, ['isVisible', 'isPrimary'], ['desc', 'desc'])[0];
}

/** An update erases whatever it omits, so every write sends every property. */
function buildEventDetails({ title, location, notes, startAt, endAt, reminderMin }) {
  return {
    title,
    location,
    notes,
    startDate: new Date(startAt),
    endDate: new Date(endAt),
    alarms: reminderMin === null ? [] : [{ relativeOffset: -reminderMin, method: 'alert' }],
  };
}

async function hasCalendarEvent(eventId) {
  try {
    await Calendar.getEventAsync(eventId);
    return true;
  } catch (error) {
    if (EVENT_NOT_FOUND_CODES.includes(error.code)) return false;
    throw error;
  }
}

/** Resolves to the new event's id, or to null if the device has no writable calendar. */
export async function createCalendarEvent(event) {
  const calendar = await findWritableCalendar();
  return calendar && Calendar.createEventAsync(calendar.id, buildEventDetails(event));
}

/** Resolves to false if the event no longer exists. Android's update alone would not tell. */
export async function updateCalendarEvent(eventId, event) {
  if (!(await hasCalendarEvent(eventId))) return false;
  await Calendar.updateEventAsync(eventId, buildEventDetails(event));
  return true;
}

export async function deleteCalendarEvent(eventId) {
  if (await hasCalendarEvent(eventId)) await Calendar.deleteEventAsync(eventId);
}
