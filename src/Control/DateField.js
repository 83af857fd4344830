import DateTimeField from './DateTimeField';

/** A calendar date. `value`, `minimumDate` and `maximumDate` are 'YYYY-MM-DD' strings. */
const DateField = props => (
  <DateTimeField
    mode="date"
    icon="calendar-outline"
    placeholder="Choose a date"
    {...props}
  />
);

export default DateField;
