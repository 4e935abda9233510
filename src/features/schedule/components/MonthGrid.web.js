import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { StyleSheet, View } from 'react-native';

/** A CSS grid, because react-native-calendars would add about 90 KB to the portal. */
export function MonthGrid({ month, Header, renderDay }) {
  const dates = eachDayOfInterval({ start: startOfMonth(month), end: endOfMonth(month) });
  return (
    <>
      <Header />
      <View style={styles.grid}>
        {dates.map((date) => (
          <View key={date.getDate()} style={{ gridColumnStart: date.getDay() + 1 }}>
            {renderDay(date.getTime())}
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { display: 'grid', gridTemplateColumns: 'repeat(7, 1fr)' },
});
