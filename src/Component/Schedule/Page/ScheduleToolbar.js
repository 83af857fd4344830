import { addDays } from '@kelpie/rules/dates/businessTime';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../../Control/IconButton';
import Tabs from '../../../Control/Tabs';
import { spacing } from '../../../Themes';
import WeekStrip from '../Control/WeekStrip';

const VIEW_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
];

const ScheduleToolbar = ({
  view,
  days,
  date,
  today,
  onViewChange,
  onDateChange,
}) => (
  <>
    <View style={styles.row}>
      <IconButton
        isRepeatable
        icon="chevron-left"
        label="Previous week"
        onPress={() => onDateChange(addDays(date, -7))}
      />
      <Tabs
        options={VIEW_OPTIONS}
        value={view}
        onChange={onViewChange}
        style={styles.tabs}
      />
      <IconButton
        isRepeatable
        icon="chevron-right"
        label="Next week"
        onPress={() => onDateChange(addDays(date, 7))}
      />
    </View>
    {view === 'day' && (
      <WeekStrip
        days={days}
        selectedDate={date}
        today={today}
        onSelect={onDateChange}
      />
    )}
  </>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  tabs: { flex: 1, flexWrap: 'nowrap' },
});

export default ScheduleToolbar;
