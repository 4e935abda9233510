import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { useCollection } from '../../../services/hooks';
import { useDialog } from '../../../shared/dialogs/useDialog';
import { useNow } from '../../../shared/hooks/useNow';
import { TabScreen } from '../../../shared/layout/TabScreen';
import { CollectionEmptyState } from '../../records/components/CollectionEmptyState';
import { getDayStart, selectBookedDays } from '../agenda';
import { Agenda } from '../components/Agenda';
import { MonthPicker } from '../components/MonthPicker';
import { WeekNavigation } from '../components/WeekNavigation';
import { WeekStrip } from '../components/WeekStrip';
import { formatInputValue } from '../dateTimeValues';

export function ScheduleScreen() {
  const navigation = useNavigation();
  const { showDialog } = useDialog();
  const appointments = useCollection('appointments');
  const now = useNow();
  // Null follows today, also across midnight.
  const [chosenDay, setChosenDay] = useState(null);
  const today = getDayStart(now);
  const selectedDay = chosenDay ?? today;
  const dayProps = {
    selectedDay,
    today,
    bookedDays: selectBookedDays(appointments),
    onSelectDay: setChosenDay,
  };
  const isEmpty = dayProps.bookedDays.size === 0;

  function addAppointment() {
    navigation.navigate('AppointmentEdit', { date: formatInputValue('date', selectedDay) });
  }

  async function showMonthPicker() {
    const day = await showDialog({
      title: 'Go to a day',
      renderContent: (closeDialog) => <MonthPicker {...dayProps} onSelectDay={closeDialog} />,
    });
    if (day) setChosenDay(day);
  }

  const addAction = { label: 'Add appointment', icon: Plus, onPress: addAppointment };
  return (
    <TabScreen
      title="Schedule"
      subtitle={format(selectedDay, 'MMMM yyyy')}
      headerActions={[{ label: 'Choose a day', icon: CalendarRange, onPress: showMonthPicker }]}
      headerContent={
        <>
          <WeekStrip {...dayProps} />
          <WeekNavigation {...dayProps} />
        </>
      }
      addAction={isEmpty ? null : addAction}
    >
      {isEmpty ? (
        <CollectionEmptyState
          collection="appointments"
          icon={CalendarDays}
          title="Plan your cases"
          message="Add a case, and its card is one tap away when it’s time to set up."
          actions={[addAction]}
        />
      ) : (
        <Agenda
          appointments={appointments}
          firstDay={selectedDay}
          now={now}
          onAdd={addAppointment}
        />
      )}
    </TabScreen>
  );
}
