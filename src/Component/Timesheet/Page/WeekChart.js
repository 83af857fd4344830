import RowSection from '../../../Control/RowSection';
import DayRow from '../Items/DayRow';

const MIN_SCALE_MINUTES = 8 * 60;

const WeekChart = ({ days, today, onDayPress }) => {
  const scaleMinutes = Math.max(
    MIN_SCALE_MINUTES,
    ...days.map(day => day.billableMinutes + day.nonBillableMinutes),
  );

  return (
    <RowSection
      items={days}
      renderRow={day => (
        <DayRow
          day={day}
          scaleMinutes={scaleMinutes}
          isToday={day.date === today}
          onPress={() => onDayPress(day.date)}
        />
      )}
    />
  );
};

export default WeekChart;
