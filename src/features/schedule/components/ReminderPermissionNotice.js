import BellOff from 'lucide-react-native/icons/bell-off';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { openSystemSettings } from '../../../services/device/externalLinks';
import {
  hasNotificationPermission,
  requestNotificationPermission,
} from '../../../services/device/notifications';
import { reportError } from '../../../services/errorReporting';
import { useLocalStore } from '../../../services/hooks';
import { Notice } from '../../../shared/components/Notice';
import { syncReminders } from '../useScheduleDeviceSync';

/** Asks for the permission that a reminder needs, and says so for as long as it is denied. */
export function ReminderPermissionNotice({ style }) {
  const store = useLocalStore();
  const [isGranted, setIsGranted] = useState(true);

  useEffect(() => {
    requestNotificationPermission()
      .then(setIsGranted)
      .then(() => syncReminders(store))
      .catch(reportError);
    const subscription = AppState.addEventListener('change', () =>
      hasNotificationPermission().then(setIsGranted, reportError),
    );
    return () => subscription.remove();
  }, [store]);

  return isGranted ? null : <NotificationsOffNotice style={style} />;
}

export function NotificationsOffNotice({ style }) {
  return (
    <Notice
      style={style}
      tone="warning"
      icon={BellOff}
      title="Reminders can’t reach you."
      message="Notifications are turned off for Scrubfolio."
      actions={[{ label: 'Open settings', onPress: openSystemSettings }]}
    />
  );
}
