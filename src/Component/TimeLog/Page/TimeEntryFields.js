import { formatDuration } from '@kelpie/rules/dates/duration';
import { countMinutes } from '@kelpie/rules/dates/period';
import { MAX_DESCRIPTION_LENGTH } from '@kelpie/rules/time/timeSchemas';
import { StyleSheet, View } from 'react-native';
import AmountRow from '../../../Control/AmountRow';
import Card from '../../../Control/Card';
import DateField from '../../../Control/DateField';
import FormField from '../../../Control/FormField';
import SwitchRow from '../../../Control/SwitchRow';
import Tabs from '../../../Control/Tabs';
import TimeField from '../../../Control/TimeField';
import { spacing } from '../../../Themes';
import OverlapWarning from './OverlapWarning';

const DURATION_OPTIONS = [30, 60, 120, 240].map(minutes => ({
  value: minutes,
  label: formatDuration(minutes),
}));

/** The fields of a useTimeEntryForm `form`. `entry` gives the `id`, `userId` and `ticketId`. */
const TimeEntryFields = ({ form, entry }) => {
  const { control, values, validEntry } = form;
  const minutes = validEntry && countMinutes(validEntry);
  const canEndNextDay =
    values.endsNextDay ||
    (values.endTime !== '' && values.endTime < values.startTime);

  return (
    <>
      <FormField
        as={DateField}
        control={control}
        name="date"
        label="Date"
        onChange={form.validatePeriod}
      />
      <View style={styles.times}>
        <FormField
          as={TimeField}
          control={control}
          name="startTime"
          label="Start"
          onChange={form.handleStartChange}
          style={styles.time}
        />
        <FormField
          as={TimeField}
          control={control}
          name="endTime"
          label="End"
          onChange={form.handleTimeChange}
          style={styles.time}
        />
      </View>
      <Card style={styles.duration}>
        {canEndNextDay && (
          <FormField
            as={SwitchRow}
            control={control}
            name="endsNextDay"
            label="Ends the next day"
            icon="weather-night"
            onChange={form.validatePeriod}
          />
        )}
        <AmountRow
          label="Duration"
          value={minutes ? formatDuration(minutes) : '–'}
          isEmphasised
        />
        <Tabs
          options={DURATION_OPTIONS}
          value={minutes}
          onChange={form.setDuration}
        />
      </Card>
      {validEntry && <OverlapWarning entry={{ ...entry, ...validEntry }} />}
      <FormField
        control={control}
        name="description"
        label="Description"
        placeholder={
          entry.ticketId ? 'What you did' : 'Travel, workshop, training…'
        }
        maxLength={MAX_DESCRIPTION_LENGTH}
        returnKeyType="done"
      />
      {Boolean(entry.ticketId || entry.isTicketHidden) && (
        <Card isList>
          <FormField
            as={SwitchRow}
            control={control}
            name="billable"
            label="Billable"
            hint="Offered on the customer’s invoice"
          />
        </Card>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  times: { flexDirection: 'row', gap: spacing.md },
  time: { flex: 1 },
  duration: { gap: spacing.sm },
});

export default TimeEntryFields;
