import { Fragment } from 'react';
import Card from '../../../Control/Card';
import Divider from '../../../Control/Divider';
import DayRow from '../Items/DayRow';

const MIN_SCALE_MINUTES = 8 * 60;

const WeekChart = ({ days, today, onDayPress }) => {
  const scaleMinutes = Math.max(
    MIN_SCALE_MINUTES,
    ...days.map(day => day.billableMinutes + day.nonBillableMinutes),
  );

  return (
    <Card isList>
      {days.map((day, index) => (
        <Fragment key={day.date}>
          {index > 0 && <Divider />}
          <DayRow
            day={day}
            scaleMinutes={scaleMinutes}
            isToday={day.date === today}
            onPress={() => onDayPress(day.date)}
          />
        </Fragment>
      ))}
    </Card>
  );
};

export default WeekChart;
