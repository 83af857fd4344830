import { addDays } from '@kelpie/rules/dates/businessTime';
import moment from 'moment';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { spacing } from '../../../Themes';
import { useSchedule } from '../useSchedule';
import DayButton from './DayButton';
import MonthHeader from './MonthHeader';

const MONDAY = 1;
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

function listMonthDates(date) {
  const firstDay = moment(date).startOf('month');
  return Array.from({ length: firstDay.daysInMonth() }, (_, index) =>
    addDays(firstDay.format('YYYY-MM-DD'), index),
  );
}

const CalendarDay = ({ date, marking, onPress }) => (
  <DayButton
    date={date.dateString}
    onPress={() => onPress(date)}
    {...marking}
  />
);

/** A month to choose a date from, with the days that `userId` has visits marked. */
const MonthCalendar = ({ userId, selectedDate, today, onSelect }) => {
  const [visibleDate, setVisibleDate] = useState(selectedDate);
  const { days } = useSchedule(userId, listMonthDates(visibleDate));

  const markedDates = Object.fromEntries(
    days.map(({ date, appointments }) => [
      date,
      {
        visitCount: appointments.length,
        isSelected: date === selectedDate,
        isToday: date === today,
      },
    ]),
  );

  return (
    <Calendar
      hideExtraDays
      current={selectedDate}
      firstDay={MONDAY}
      markedDates={markedDates}
      customHeader={MonthHeader}
      dayComponent={CalendarDay}
      onDayPress={day => onSelect(day.dateString)}
      onMonthChange={month => setVisibleDate(month.dateString)}
      theme={THEME}
      style={styles.calendar}
    />
  );
};

const styles = StyleSheet.create({
  calendar: {
    // Six weeks high in every month, so the arrows stay under the thumb.
    minHeight: 360,
    marginHorizontal: -spacing.xs,
    paddingLeft: 0,
    paddingRight: 0,
  },
});

export default MonthCalendar;
