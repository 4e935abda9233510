import { Calendar } from 'react-native-calendars';

import { useTheme } from '../../../shared/theme';
import { getDayStart } from '../agenda';
import { formatInputValue, parseInputValue } from '../dateTimeValues';

/** Lays out `renderDay(day)` for each day of `month`, below the `Header` component. */
export function MonthGrid({ month, Header, renderDay }) {
  const { colors } = useTheme();
  return (
    <Calendar
      initialDate={formatInputValue('date', month)}
      hideExtraDays
      customHeader={Header}
      dayComponent={({ date }) => renderDay(getDayStart(parseInputValue('date', date.dateString)))}
      theme={{ calendarBackground: colors.surface, weekVerticalMargin: 0 }}
    />
  );
}
