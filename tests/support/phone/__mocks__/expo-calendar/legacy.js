import uniqueId from 'lodash/uniqueId';
import { Platform } from 'react-native';

import { fakeDevice } from '../../fakeDevice';

const isIos = Platform.OS === 'ios';

function assertPermission() {
  if (!fakeDevice.permissions.calendar) throw new Error('CALENDAR permission is required');
}

function assertEventExists(eventId) {
  assertPermission();
  if (fakeDevice.calendarEvents.has(eventId)) return;
  const code = isIos ? 'ERR_EVENT_NOT_FOUND' : 'E_EVENT_NOT_FOUND';
  throw Object.assign(new Error(`Event ${eventId} was not found`), { code });
}

export const getCalendarPermissionsAsync = async () => ({
  granted: fakeDevice.permissions.calendar,
});
export const requestCalendarPermissionsAsync = getCalendarPermissionsAsync;

export async function getCalendarsAsync(entityType) {
  assertPermission();
  if (isIos && entityType !== 'event') throw new Error('REMINDERS permission is required');
  return fakeDevice.calendars;
}

export async function getDefaultCalendarAsync() {
  if (!isIos) throw new Error('getDefaultCalendarAsync is not available on Android');
  return fakeDevice.calendars.find((calendar) => calendar.isPrimary);
}

export async function createEventAsync(calendarId, details) {
  assertPermission();
  const eventId = uniqueId();
  fakeDevice.calendarEvents.set(eventId, { ...details, calendarId });
  return eventId;
}

export async function getEventAsync(eventId) {
  assertEventExists(eventId);
  return fakeDevice.calendarEvents.get(eventId);
}

/** Erases omitted properties. Android does not check that the event exists. */
export async function updateEventAsync(eventId, details) {
  if (isIos) assertEventExists(eventId);
  const event = fakeDevice.calendarEvents.get(eventId);
  if (event) fakeDevice.calendarEvents.set(eventId, { ...details, calendarId: event.calendarId });
  return eventId;
}

export async function deleteEventAsync(eventId) {
  assertEventExists(eventId);
  fakeDevice.calendarEvents.delete(eventId);
}
