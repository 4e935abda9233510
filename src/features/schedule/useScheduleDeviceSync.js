import { useEffect } from 'react';
import { AppState } from 'react-native';

import { syncExportedEvents } from './calendarExport';
import { buildReminderNotifications } from './reminders';
import {
  areNotificationsSupported,
  clearNotifications,
  setScheduledNotifications,
  subscribeToOpenedNotifications,
} from '../../services/device/notifications';
import { reportError } from '../../services/errorReporting';
import { useLocalStore, useSignOutListener } from '../../services/hooks';
import { createSerialRunner } from '../../services/serialRunner';
import { subscribeToCollections } from '../../services/store/subscribeToCollections';
import { useOpenRecord } from '../records/useOpenRecord';

const REMINDER_LOCK = 'reminders';

export function syncReminders(store) {
  return store.runExclusive(REMINDER_LOCK, () =>
    setScheduledNotifications(buildReminderNotifications(store.getState().records, Date.now())),
  );
}

function startDeviceSync(store) {
  const requestSync = createSerialRunner(
    () => Promise.all([syncReminders(store), syncExportedEvents(store)]),
    reportError,
  );
  const unsubscribe = subscribeToCollections(
    store,
    ['appointments', 'surgeons', 'procedures'],
    requestSync,
  );
  // Permissions can change while the app is in the background.
  const subscription = AppState.addEventListener('change', requestSync);
  requestSync();

  return () => {
    unsubscribe();
    subscription.remove();
  };
}

/** On a phone, keeps reminders and exported calendar events synchronized with the appointments. */
export function useScheduleDeviceSync() {
  const store = useLocalStore();
  const openRecord = useOpenRecord();

  useEffect(() => (areNotificationsSupported ? startDeviceSync(store) : undefined), [store]);

  useEffect(() => {
    if (!areNotificationsSupported) return undefined;
    return subscribeToOpenedNotifications((appointmentId) =>
      openRecord('appointments', appointmentId),
    );
  }, [openRecord]);

  useSignOutListener(
    () => areNotificationsSupported && store.runExclusive(REMINDER_LOCK, clearNotifications),
  );
}
