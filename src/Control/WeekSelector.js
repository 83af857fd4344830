import {
  addDays,
  formatWeek,
  getWeekStart,
} from '@kelpie/rules/dates/businessTime';
import PeriodStepper from './PeriodStepper';

/** Names the week that holds `date`, and moves `date` a week at a time. */
const WeekSelector = ({ date, onChange }) => (
  <PeriodStepper
    label={formatWeek(getWeekStart(date))}
    onPrevious={() => onChange(addDays(date, -7))}
    onNext={() => onChange(addDays(date, 7))}
  />
);

export default WeekSelector;
