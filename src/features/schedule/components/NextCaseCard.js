import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { View } from 'react-native';

import { selectUpcomingAppointments } from '../../../domain/appointments';
import { joinDetails } from '../../../domain/text';
import { formatDay, formatTime, getRelativeDayName } from '../../../services/dateFormat';
import { useCollection } from '../../../services/hooks';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import { useNow } from '../../../shared/hooks/useNow';
import { createThemedStyles, MAX_COMPACT_FONT_SCALE, radii, spacing } from '../../../shared/theme';
import { useOpenRecord } from '../../records/useOpenRecord';
import { useAppointmentDescription } from '../useAppointmentDescription';

/** Returns the props of NextCaseCard for the case in progress or the next one, or null. */
export function useNextCase() {
  const now = useNow();
  const [appointment] = selectUpcomingAppointments(useCollection('appointments'), now);
  return appointment ? { appointment, now } : null;
}

function formatCaseTime({ startAt }, now) {
  const dayName = getRelativeDayName(startAt, now) ?? formatDay(startAt, now);
  return joinDetails(
    startAt <= now ? 'Now' : 'Next case',
    dayName !== 'Today' && dayName,
    formatTime(startAt),
  );
}

export function NextCaseCard({ appointment, now }) {
  const styles = useStyles();
  const openRecord = useOpenRecord();
  const { title, surgeon, surgeonName, procedure } = useAppointmentDescription(appointment);
  const details = joinDetails(
    surgeonName,
    surgeon?.gloveSize && `gloves ${surgeon.gloveSize}`,
    appointment.location,
  );
  const textProps = { numberOfLines: 2, maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE };

  function openCase() {
    if (procedure && !procedure.deleted) openRecord('procedures', procedure.id);
    else openRecord('appointments', appointment.id);
  }

  return (
    <Card isPadded={false} isRaised>
      <Touchable onPress={openCase} style={styles.row}>
        <View style={styles.text}>
          <AppText variant="label" color="accent" {...textProps}>
            {formatCaseTime(appointment, now)}
          </AppText>
          <AppText variant="rowTitle" {...textProps}>
            {title}
          </AppText>
          {details !== '' && (
            <AppText variant="secondary" color="textSecondary" {...textProps}>
              {details}
            </AppText>
          )}
        </View>
        <View style={styles.arrow}>
          <Icon icon={ArrowRight} color="onAccent" />
        </View>
      </Touchable>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    outlineOffset: -4,
  },
  text: { flex: 1, gap: 2 },
  arrow: { padding: spacing.md, borderRadius: radii.pill, backgroundColor: colors.accent },
}));
