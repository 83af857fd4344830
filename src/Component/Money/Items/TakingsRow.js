import { formatCents } from '@kelpie/rules/billing/money';
import { formatWeek } from '@kelpie/rules/dates/businessTime';
import moment from 'moment';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import AppText from '../../../Control/AppText';
import StackedBar from '../../../Control/StackedBar';
import { spacing } from '../../../Themes';

const DATE_COLUMN_WIDTH = 58;
const DIGIT_WIDTH = 10;

const TakingsRow = ({ week, series, scaleCents }) => {
  const { fontScale } = useWindowDimensions();
  const totalCents = week.cashCents + week.electronicCents;
  // Equal column widths keep every row's bar on one scale.
  const amountColumnWidth = formatCents(scaleCents).length * DIGIT_WIDTH;

  return (
    <View
      accessible
      role="img"
      aria-label={`${formatWeek(week.weekStart)}: ${formatCents(totalCents)}, with ${formatCents(week.cashCents)} in cash`}
      style={styles.row}
    >
      <AppText style={{ minWidth: DATE_COLUMN_WIDTH * fontScale }}>
        {moment(week.weekStart).format('D MMM')}
      </AppText>
      <StackedBar
        series={series}
        values={week}
        scale={scaleCents}
        style={styles.bar}
      />
      <AppText
        variant="bodyStrong"
        align="right"
        isTabular
        style={{ minWidth: amountColumnWidth * fontScale }}
      >
        {totalCents === 0 ? '–' : formatCents(totalCents)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 28,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  bar: { flex: 1 },
});

export default TakingsRow;
