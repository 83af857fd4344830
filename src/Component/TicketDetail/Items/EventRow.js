import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../Control/AppText';
import Icon from '../../../Control/Icon';
import { describeEvent } from '../../../Controller/Tickets/describeEvent';
import { selectTimeZone } from '../../../Redux/selectors';
import { spacing } from '../../../Themes';
import { formatTimestamp } from '../../../Utils/formatDate';

const FIELD_ICONS = {
  status: 'swap-horizontal',
  priority: 'flag-outline',
  assigneeId: 'account-arrow-right-outline',
  booking: 'calendar-clock-outline',
  contact: 'phone-outline',
  deleted: 'delete-restore',
};

const EventRow = ({ record }) => {
  const description = useSelector(state => describeEvent(state, record));
  const timeZone = useSelector(selectTimeZone);

  return (
    <View style={styles.row}>
      <Icon
        name={FIELD_ICONS[record.field] ?? 'pencil-outline'}
        size={18}
        color="muted"
      />
      <AppText variant="caption" color="muted" style={styles.text}>
        {`${description} · ${formatTimestamp(record.createdAt, timeZone)}`}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs, paddingHorizontal: spacing.md },
  text: { flex: 1 },
});

export default EventRow;
