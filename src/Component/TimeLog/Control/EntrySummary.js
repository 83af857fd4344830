import { formatDuration } from '@kelpie/rules/dates/duration';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../Control/AppText';
import { selectTimeZone } from '../../../Redux/selectors';
import { spacing } from '../../../Themes';
import { formatPeriod } from '../../../Utils/formatTimeEntry';

/** An entry's times, duration and description, as the lines of a card. */
const EntrySummary = ({ entry }) => {
  const timeZone = useSelector(selectTimeZone);

  return (
    <>
      <View style={styles.row}>
        <AppText style={styles.period}>{formatPeriod(entry, timeZone)}</AppText>
        <AppText variant="bodyStrong">{formatDuration(entry.minutes)}</AppText>
      </View>
      {Boolean(entry.description) && (
        <AppText color="muted">{entry.description}</AppText>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  period: { flex: 1 },
});

export default EntrySummary;
