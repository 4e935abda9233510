import { format } from 'date-fns/format';
import { View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { Touchable } from '../../../shared/components/Touchable';
import { createThemedStyles, radii, spacing } from '../../../shared/theme';

/** One day of the week strip or, without `showsWeekday`, of the month picker. */
export function DayButton({
  day,
  selectedDay,
  today,
  bookedDays,
  onSelectDay,
  showsWeekday = false,
}) {
  const styles = useStyles();
  const isSelected = day === selectedDay;
  const isBooked = bookedDays.has(day);
  const textProps = { color: isSelected ? 'onAccent' : 'text', allowFontScaling: false };

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${format(day, 'EEEE, MMMM d')}${isBooked ? ', has cases' : ''}`}
      onPress={() => onSelectDay(day)}
      style={[
        styles.day,
        showsWeekday && styles.weekday,
        day === today && styles.today,
        isSelected && styles.selectedDay,
      ]}
    >
      {showsWeekday && (
        <AppText variant="caption" {...textProps}>
          {format(day, 'EEE')}
        </AppText>
      )}
      <AppText variant={showsWeekday ? 'heading' : 'body'} {...textProps}>
        {format(day, 'd')}
      </AppText>
      <View style={[styles.dot, isSelected && styles.selectedDot, !isBooked && styles.hiddenDot]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  day: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: 14,
  },
  weekday: { flex: 1, backgroundColor: colors.accentTint },
  today: { boxShadow: `inset 0 0 0 1.5px ${colors.accent}` },
  selectedDay: { backgroundColor: colors.accent },
  dot: { width: 5, height: 5, borderRadius: radii.pill, backgroundColor: colors.accent },
  selectedDot: { backgroundColor: colors.onAccent },
  hiddenDot: { opacity: 0 },
}));
