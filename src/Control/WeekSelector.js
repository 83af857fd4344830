import { addDays, getWeekStart } from '@kelpie/rules/businessTime';
import { formatWeek } from '@kelpie/rules/formatWeek';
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
