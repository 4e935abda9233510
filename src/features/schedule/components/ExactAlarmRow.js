import AlarmClock from 'lucide-react-native/icons/alarm-clock';

import {
  openExactAlarmSettings,
  setScheduledNotifications,
} from '../../../services/device/notifications';
import { useLocalStore } from '../../../services/hooks';
import { ListRow } from '../../../shared/components/ListRow';
import { useTask } from '../../records/useTask';
import { syncReminders } from '../useScheduleDeviceSync';

export function ExactAlarmRow() {
  const store = useLocalStore();
  const { runTask } = useTask('Couldn’t open the setting');

  async function allowExactAlarms() {
    await openExactAlarmSettings();
    // A reminder stays inexact until it is scheduled again.
    await setScheduledNotifications([]);
    await syncReminders(store);
  }

  return (
    <ListRow
      icon={AlarmClock}
      title="On-time reminders"
      subtitle="Allow alarms, or Android may deliver reminders late."
      onPress={() => runTask(allowExactAlarms)}
    />
  );
}
