import { addWeeks } from 'date-fns/addWeeks';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { IconButton } from '../../../shared/components/IconButton';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../../../shared/theme';

export function WeekNavigation({ selectedDay, today, onSelectDay }) {
  const moveByWeeks = (weekCount) => onSelectDay(addWeeks(selectedDay, weekCount).getTime());
  return (
    <View style={styles.row}>
      <IconButton
        isPlain
        icon={ChevronLeft}
        label="Previous week"
        onPress={() => moveByWeeks(-1)}
      />
      {selectedDay === today ? (
        <AppText
          variant="secondary"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          This week
        </AppText>
      ) : (
        <Button
          variant="text"
          label="Back to today"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          onPress={() => onSelectDay(null)}
        />
      )}
      <IconButton isPlain icon={ChevronRight} label="Next week" onPress={() => moveByWeeks(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
});
