import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayButton } from './DayButton';
import { MonthGrid } from './MonthGrid';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { IconButton } from '../../../shared/components/IconButton';
import { DialogBody } from '../../../shared/dialogs/DialogBody';
import { spacing } from '../../../shared/theme';

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

function WeekdayHeader() {
  return (
    <View aria-hidden style={styles.row}>
      {WEEKDAY_NAMES.map((name) => (
        <AppText
          key={name}
          variant="caption"
          color="textSecondary"
          allowFontScaling={false}
          style={styles.centered}
        >
          {name}
        </AppText>
      ))}
    </View>
  );
}

/** `dayProps` are those of DayButton. */
export function MonthPicker(dayProps) {
  const [month, setMonth] = useState(dayProps.selectedDay);

  return (
    <DialogBody>
      <Card style={styles.card}>
        <View style={styles.row}>
          <IconButton
            icon={ChevronLeft}
            label="Previous month"
            onPress={() => setMonth(addMonths(month, -1))}
          />
          <AppText variant="rowTitle" style={styles.centered}>
            {format(month, 'MMMM yyyy')}
          </AppText>
          <IconButton
            icon={ChevronRight}
            label="Next month"
            onPress={() => setMonth(addMonths(month, 1))}
          />
        </View>
        <View style={styles.calendar}>
          <MonthGrid
            month={month}
            Header={WeekdayHeader}
            renderDay={(day) => <DayButton day={day} {...dayProps} />}
          />
        </View>
      </Card>
    </DialogBody>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  centered: { flex: 1, textAlign: 'center' },
  // Tall enough for six weeks, so the arrows stay under the finger from month to month.
  calendar: { minHeight: 296 },
});
