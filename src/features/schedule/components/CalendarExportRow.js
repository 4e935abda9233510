import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';

import { requestCalendarPermission } from '../../../services/device/calendar';
import { useDeviceValue, useLocalStore } from '../../../services/hooks';
import { ListRow } from '../../../shared/components/ListRow';
import { useDialog } from '../../../shared/dialogs/useDialog';
import { useToast } from '../../../shared/toasts/ToastProvider';
import { usePermissionDialog } from '../../records/usePermissionDialog';
import { useTask } from '../../records/useTask';
import { exportAppointment, getExportName } from '../calendarExport';

export function CalendarExportRow({ appointment }) {
  const store = useLocalStore();
  const dialog = useDialog();
  const showToast = useToast();
  const showPermissionDialog = usePermissionDialog();
  const { runTask } = useTask('Couldn’t update your calendar');
  const isExported = Boolean(useDeviceValue(getExportName(appointment.id)));

  async function addToCalendar() {
    if (!(await requestCalendarPermission())) {
      return showPermissionDialog('calendar');
    }
    const outcome = await exportAppointment(store, appointment);
    if (outcome === 'noCalendar') {
      return dialog.showMessage({
        title: 'No calendar to add to',
        message:
          'None of this phone’s calendars can be changed. Add one in your calendar app, then try again.',
      });
    }
    return showToast({
      message: outcome === 'created' ? 'Added to your calendar' : 'Calendar event updated',
    });
  }

  return (
    <ListRow
      icon={isExported ? CalendarCheck : CalendarPlus}
      title="Add to calendar"
      subtitle={isExported && 'Added. Your edits update the event.'}
      onPress={() => runTask(addToCalendar)}
    />
  );
}
