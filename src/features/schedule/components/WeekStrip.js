import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfWeek } from 'date-fns/endOfWeek';
import { startOfWeek } from 'date-fns/startOfWeek';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../shared/theme';
import { getDayStart } from '../agenda';
import { DayButton } from './DayButton';

/** `dayProps` are those of DayButton. */
export function WeekStrip(dayProps) {
  const week = { start: startOfWeek(dayProps.selectedDay), end: endOfWeek(dayProps.selectedDay) };
  const days = eachDayOfInterval(week).map(getDayStart);
  return (
    <View role="radiogroup" aria-label="Day" style={styles.strip}>
      {days.map((day) => (
        <DayButton key={day} day={day} showsWeekday {...dayProps} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: spacing.xs },
});
