import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { getEndAt, selectUpcomingAppointments } from '../../../domain/appointments';
import { formatCount, joinDetails } from '../../../domain/text';
import { formatDay, getRelativeDayName } from '../../../services/dateFormat';
import { GroupedList } from '../../../shared/components/GroupedList';
import { ListRow } from '../../../shared/components/ListRow';
import { buildAgenda, getDayStart } from '../agenda';
import { AppointmentRow } from './AppointmentRow';
import { ReminderPermissionNotice } from './ReminderPermissionNotice';
import { areNotificationsSupported } from '../../../services/device/notifications';
import { spacing } from '../../../shared/theme';

const FREE_DAY_ITEM = { id: 'freeDay' };

function buildGroup({ day, appointments }, today) {
  const isFree = appointments.length === 0;
  return {
    key: day,
    title: joinDetails(getRelativeDayName(day, today), formatDay(day, today)),
    detail: isFree ? undefined : formatCount(appointments.length, 'case'),
    items: isFree ? [FREE_DAY_ITEM] : appointments,
  };
}

export function Agenda({ appointments, firstDay, now, onAdd }) {
  const today = getDayStart(now);
  const upcomingCases = selectUpcomingAppointments(appointments, now);
  const [nextCase] = upcomingCases;
  const hasReminder = upcomingCases.some(({ reminderMin }) => reminderMin !== null);
  const groups = useMemo(
    () => buildAgenda(appointments, firstDay).map((agendaDay) => buildGroup(agendaDay, today)),
    [appointments, firstDay, today],
  );

  function renderItem(item) {
    if (item === FREE_DAY_ITEM) {
      return (
        <ListRow icon={Plus} title="No cases" subtitle="Add one for this day" onPress={onAdd} />
      );
    }
    const nextCaseLabel = item.startAt <= now ? 'Now' : 'Next';
    return (
      <AppointmentRow
        appointment={item}
        statusLabel={item === nextCase ? nextCaseLabel : null}
        hasEnded={getEndAt(item) <= now}
      />
    );
  }

  return (
    <>
      {areNotificationsSupported && hasReminder && (
        <ReminderPermissionNotice style={styles.notice} />
      )}
      <GroupedList key={firstDay} groups={groups} renderItem={renderItem} hasSeparateCards />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginTop: spacing.md },
});
