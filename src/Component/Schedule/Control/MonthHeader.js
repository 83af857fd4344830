import { StyleSheet, View } from 'react-native';
import AppText from '../../../Control/AppText';
import PeriodStepper from '../../../Control/PeriodStepper';

const WEEKDAY_INITIALS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];

/** A Calendar's `customHeader`. `month` is an XDate. */
const MonthHeader = ({ month, addMonth }) => (
  <>
    <PeriodStepper
      unit="month"
      label={month.toString('MMMM yyyy')}
      onPrevious={() => addMonth(-1)}
      onNext={() => addMonth(1)}
    />
    <View aria-hidden style={styles.weekdays}>
      {WEEKDAY_INITIALS.map(initials => (
        <AppText
          key={initials}
          variant="caption"
          color="muted"
          align="center"
          style={styles.weekday}
        >
          {initials}
        </AppText>
      ))}
    </View>
  </>
);

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row' },
  weekday: { flex: 1 },
});

export default MonthHeader;
