import { formatDuration } from '@kelpie/rules/dates/duration';
import moment from 'moment';
import { StyleSheet, useWindowDimensions } from 'react-native';
import AppText from '../../../Control/AppText';
import Icon from '../../../Control/Icon';
import StackedBar from '../../../Control/StackedBar';
import Touchable from '../../../Control/Touchable';
import { spacing } from '../../../Themes';
import { formatHours } from '../../../Utils/formatTimeEntry';
import { SERIES } from '../series';

const DAY_COLUMN_WIDTH = 62;
const HOURS_COLUMN_WIDTH = 46;
const MAX_COLUMN_SCALE = 1.5;

const formatCell = minutes => (minutes > 0 ? formatHours(minutes) : '–');

const DayRow = ({ day, scaleMinutes, isToday, onPress }) => {
  const { fontScale } = useWindowDimensions();
  const { date, billableMinutes, nonBillableMinutes } = day;
  // Equal column widths keep every row's bar on one scale.
  const columnScale = Math.min(fontScale, MAX_COLUMN_SCALE);
  const hoursProps = {
    isTabular: true,
    align: 'right',
    style: { minWidth: HOURS_COLUMN_WIDTH * columnScale },
  };

  return (
    <Touchable
      aria-label={`${moment(date).format('dddd D MMMM')}, ${formatDuration(billableMinutes)} billable, ${formatDuration(nonBillableMinutes)} non-billable`}
      onPress={onPress}
      style={styles.row}
    >
      <AppText
        variant={isToday ? 'bodyStrong' : 'body'}
        style={{ minWidth: DAY_COLUMN_WIDTH * columnScale }}
      >
        {moment(date).format('ddd D')}
      </AppText>
      <StackedBar
        series={SERIES}
        values={day}
        scale={scaleMinutes}
        style={styles.bar}
      />
      <AppText variant="bodyStrong" {...hoursProps}>
        {formatCell(billableMinutes)}
      </AppText>
      <AppText color="muted" {...hoursProps}>
        {formatCell(nonBillableMinutes)}
      </AppText>
      <Icon
        name="chevron-right"
        size={20}
        color="muted"
        style={styles.chevron}
      />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  bar: { flex: 1 },
  chevron: { marginRight: -spacing.xs },
});

export default DayRow;
