import MapPin from 'lucide-react-native/icons/map-pin';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDuration, selectOverlappingAppointments } from '../../../domain/appointments';
import { joinDetails } from '../../../domain/text';
import { formatTime } from '../../../services/dateFormat';
import { useCollection } from '../../../services/hooks';
import { ActionRow } from '../../../shared/components/ActionRow';
import { AppText } from '../../../shared/components/AppText';
import { Badge } from '../../../shared/components/Badge';
import { Icon } from '../../../shared/components/Icon';
import { MAX_COMPACT_FONT_SCALE, spacing, useTheme } from '../../../shared/theme';
import { useOpenRecord } from '../../records/useOpenRecord';
import { useAppointmentActions } from '../useAppointmentActions';
import { useAppointmentDescription } from '../useAppointmentDescription';

function StartTime({ startAt }) {
  const [clockTime, dayPeriod] = formatTime(startAt).split(' ');
  return (
    <View style={styles.time}>
      <AppText variant="heading" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {clockTime}
      </AppText>
      {dayPeriod && (
        <AppText
          variant="secondary"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {dayPeriod}
        </AppText>
      )}
    </View>
  );
}

/** `statusLabel` marks the next or current case. */
export const AppointmentRow = memo(function AppointmentRow({ appointment, statusLabel, hasEnded }) {
  const { colors } = useTheme();
  const openRecord = useOpenRecord();
  const actions = useAppointmentActions(appointment);
  const { title, surgeonName } = useAppointmentDescription(appointment);
  const hasOverlap =
    selectOverlappingAppointments(useCollection('appointments'), appointment).length > 0;
  const upcomingColor = statusLabel ? colors.success : colors.accent;

  return (
    <ActionRow
      itemId={appointment.id}
      leading={<StartTime startAt={appointment.startAt} />}
      title={title}
      subtitle={joinDetails(surgeonName, formatDuration(appointment.durationMin))}
      trailing={statusLabel ? <Badge label={statusLabel} tone="success" /> : null}
      actions={actions}
      onPress={() => openRecord('appointments', appointment.id)}
      style={[styles.row, { borderLeftColor: hasEnded ? colors.controlBorder : upcomingColor }]}
    >
      {appointment.location !== '' && (
        <View style={styles.location}>
          <Icon icon={MapPin} color="textSecondary" size={14} />
          <AppText variant="secondary" color="textSecondary" style={styles.locationText}>
            {appointment.location}
          </AppText>
        </View>
      )}
      {hasOverlap && (
        <Badge icon={TriangleAlert} label="Overlaps" tone="warning" style={styles.overlap} />
      )}
    </ActionRow>
  );
});

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.md, borderLeftWidth: 4 },
  time: { minWidth: 54, alignItems: 'center' },
  location: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  locationText: { flex: 1 },
  overlap: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
