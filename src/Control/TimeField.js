import DateTimeField from './DateTimeField';

/** A time of day. `value` is an 'HH:mm' string. */
const TimeField = props => (
  <DateTimeField mode="time" icon="clock-outline" {...props} />
);

export default TimeField;
