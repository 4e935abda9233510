import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import StickyNote from 'lucide-react-native/icons/sticky-note';

import { formatDuration, getEndAt } from '../../../domain/appointments';
import { joinDetails } from '../../../domain/text';
import { formatTime } from '../../../services/dateFormat';
import { isCalendarSupported } from '../../../services/device/calendar';
import { areNotificationsSupported } from '../../../services/device/notifications';
import { ListRow } from '../../../shared/components/ListRow';
import { RowGroup } from '../../../shared/components/RowGroup';
import { useMenuAction } from '../../../shared/dialogs/useMenuAction';
import { DetailScreen } from '../../../shared/layout/DetailScreen';
import { ScreenScrollView } from '../../../shared/layout/ScreenScrollView';
import { ConflictNotice } from '../../history/components/ConflictNotice';
import { useHistoryAction } from '../../history/useHistoryAction';
import { LinkedNotes } from '../../journal/components/LinkedNotes';
import { EditableTextCard } from '../../records/components/EditableTextCard';
import { RecordGuard } from '../../records/components/RecordGuard';
import { CalendarExportRow } from '../components/CalendarExportRow';
import { CaseLinks } from '../components/CaseLinks';
import { OverlapNotice } from '../components/OverlapNotice';
import { ReminderPermissionNotice } from '../components/ReminderPermissionNotice';
import { formatReminder } from '../reminders';
import { useAppointmentActions } from '../useAppointmentActions';
import { useAppointmentDescription } from '../useAppointmentDescription';

function AppointmentFacts({ appointment }) {
  const { startAt, durationMin, location, reminderMin } = appointment;
  const endAt = getEndAt(appointment);
  return (
    <RowGroup>
      <ListRow
        icon={Clock}
        title={`${formatTime(startAt)} – ${formatTime(endAt)}`}
        subtitle={joinDetails(
          formatDuration(durationMin),
          !isSameDay(startAt, endAt) && 'ends the next day',
        )}
      />
      {location !== '' && <ListRow icon={MapPin} title={location} />}
      <ListRow
        icon={Bell}
        title={formatReminder(reminderMin)}
        subtitle={reminderMin !== null && 'Reminder on your phone'}
      />
      {isCalendarSupported && <CalendarExportRow appointment={appointment} />}
    </RowGroup>
  );
}

function AppointmentDetail({ appointment }) {
  const navigation = useNavigation();
  const actions = useAppointmentActions(appointment);
  const { title, surgeon, procedure } = useAppointmentDescription(appointment);
  const { id: appointmentId, surgeonId, procedureId } = appointment;
  const historyAction = useHistoryAction('appointments', appointmentId);
  const editAction = {
    label: 'Edit',
    icon: Pencil,
    onPress: () => navigation.navigate('AppointmentEdit', { appointmentId }),
  };
  const setupAction = {
    label: 'Start setup',
    icon: ListChecks,
    onPress: () => navigation.navigate('Checklist', { procedureId, appointmentId }),
  };
  const menuAction = useMenuAction(title, actions);

  return (
    <DetailScreen
      title={title}
      subtitle={format(appointment.startAt, 'EEEE, MMMM d, yyyy')}
      headerActions={[historyAction, menuAction]}
      footerActions={procedure && !procedure.deleted ? [editAction, setupAction] : [editAction]}
    >
      <ScreenScrollView>
        <ConflictNotice collection="appointments" recordId={appointmentId} />
        <OverlapNotice appointment={appointment} />
        {areNotificationsSupported && appointment.reminderMin !== null && (
          <ReminderPermissionNotice />
        )}
        <CaseLinks surgeon={surgeon} procedure={procedure} />
        <AppointmentFacts appointment={appointment} />
        <EditableTextCard
          collection="appointments"
          recordId={appointmentId}
          field="notes"
          icon={StickyNote}
          placeholder="Anything special about this case"
        />
        <LinkedNotes linkField="appointmentId" links={{ appointmentId, surgeonId, procedureId }} />
      </ScreenScrollView>
    </DetailScreen>
  );
}

export function AppointmentDetailScreen({ route }) {
  return (
    <RecordGuard collection="appointments" recordId={route.params.appointmentId}>
      {(appointment) => <AppointmentDetail appointment={appointment} />}
    </RecordGuard>
  );
}
