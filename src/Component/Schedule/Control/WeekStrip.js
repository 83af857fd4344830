import { StyleSheet, View } from 'react-native';
import DayButton from './DayButton';

const WeekStrip = ({ days, selectedDate, today, onSelect }) => (
  <View role="radiogroup" style={styles.strip}>
    {days.map(({ date, appointments }) => (
      <DayButton
        key={date}
        hasWeekday
        date={date}
        visitCount={appointments.length}
        isSelected={date === selectedDate}
        isToday={date === today}
        onPress={() => onSelect(date)}
        style={styles.day}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  day: { flex: 1 },
});

export default WeekStrip;
