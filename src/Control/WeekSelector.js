import {
  addDays,
  formatWeek,
  getWeekStart,
} from '@kelpie/rules/dates/businessTime';
import WeekStepper from './WeekStepper';

/** Names the week that holds `date`, and moves `date` a week at a time. */
const WeekSelector = ({ date, onChange }) => (
  <WeekStepper
    label={formatWeek(getWeekStart(date))}
    onPrevious={() => onChange(addDays(date, -7))}
    onNext={() => onChange(addDays(date, 7))}
  />
);

export default WeekSelector;
