import isEqual from 'lodash/isEqual';

import { describeAppointment, getEndAt } from '../../domain/appointments';
import { joinDetails } from '../../domain/text';
import {
  createCalendarEvent,
  deleteCalendarEvent,
  hasCalendarPermission,
  updateCalendarEvent,
} from '../../services/device/calendar';
import { PERSISTENT_PREFIX, selectEntries } from '../../services/store/storageLayout';

// An export is `{ deviceEventId }`. It stays on this device, where alone that id has a meaning, and
// outlives sign-out. The id is null while the appointment is deleted.
const EXPORT_PREFIX = `${PERSISTENT_PREFIX}calendarExport/`;
const LAST_EVENT_PREFIX = 'lastCalendarEvent/';
const CALENDAR_LOCK = 'calendar';

export function getExportName(appointmentId) {
  return EXPORT_PREFIX + appointmentId;
}

function buildEvent(appointment, records) {
  const { title, surgeonName } = describeAppointment(appointment, records);
  const { startAt, location, notes, reminderMin } = appointment;
  return {
    title: joinDetails(title, surgeonName),
    startAt,
    endAt: getEndAt(appointment),
    location,
    notes,
    reminderMin,
  };
}

function storeExport(store, appointmentId, deviceEventId, event) {
  store.setDeviceValue(getExportName(appointmentId), { deviceEventId });
  store.setDeviceValue(LAST_EVENT_PREFIX + appointmentId, event);
}

async function writeEvent(store, appointment) {
  const { deviceValues, records } = store.getState();
  const event = buildEvent(appointment, records);
  const existingId = deviceValues[getExportName(appointment.id)]?.deviceEventId;
  const isUpdated = Boolean(existingId) && (await updateCalendarEvent(existingId, event));
  const deviceEventId = isUpdated ? existingId : await createCalendarEvent(event);
  if (!deviceEventId) return 'noCalendar';
  storeExport(store, appointment.id, deviceEventId, event);
  return isUpdated ? 'updated' : 'created';
}

/** Updates the appointment's event or creates one. Resolves to "updated", "created" or "noCalendar". */
export function exportAppointment(store, appointment) {
  return store.runExclusive(CALENDAR_LOCK, () => writeEvent(store, appointment));
}

async function syncEvent(store, appointmentId, { deviceEventId }) {
  const { deviceValues, records } = store.getState();
  const appointment = records.appointments.get(appointmentId);
  if (!appointment || (appointment.deleted && !deviceEventId)) return;

  if (appointment.deleted) {
    await deleteCalendarEvent(deviceEventId);
    storeExport(store, appointmentId, null, null);
  } else if (!deviceEventId) {
    await writeEvent(store, appointment);
  } else {
    const event = buildEvent(appointment, records);
    if (isEqual(event, deviceValues[LAST_EVENT_PREFIX + appointmentId])) return;
    // An event that the user removed comes back only through an explicit export.
    if (await updateCalendarEvent(deviceEventId, event)) {
      storeExport(store, appointmentId, deviceEventId, event);
    } else store.setDeviceValue(getExportName(appointmentId), null);
  }
}

/** Applies edits, deletions and restores of exported appointments to their events. */
export function syncExportedEvents(store) {
  return store.runExclusive(CALENDAR_LOCK, async () => {
    const exportEntries = selectEntries(
      Object.entries(store.getState().deviceValues),
      EXPORT_PREFIX,
    );
    if (exportEntries.length === 0 || !(await hasCalendarPermission())) return;
    for (const entry of exportEntries) await syncEvent(store, ...entry);
  });
}
