import { toLocalDate } from '@kelpie/rules/dates/businessTime';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../Control/AppText';
import Card from '../../../Control/Card';
import Icon from '../../../Control/Icon';
import StatusChip from '../../../Control/StatusChip';
import { selectTimeZone } from '../../../Redux/selectors';
import { spacing } from '../../../Themes';
import { formatDay } from '../../../Utils/formatDate';
import { formatTicketNumber } from '../../../Utils/formatTicketNumber';

/** One of a customer's tickets. One that the user may not see has no id or subject, and doesn't open. */
const HistoryCard = ({ ticket, onPress }) => {
  const timeZone = useSelector(selectTimeZone);
  const isVisible = Boolean(ticket.id);
  const day = formatDay(toLocalDate(ticket.createdAt, timeZone), timeZone);

  return (
    <Card onPress={isVisible ? onPress : undefined}>
      <View style={styles.row}>
        <AppText
          variant={isVisible ? 'bodyStrong' : 'body'}
          color={isVisible ? 'text' : 'muted'}
          numberOfLines={2}
          style={styles.text}
        >
          {isVisible ? ticket.subject : 'A colleague’s ticket'}
        </AppText>
        <Icon
          name={isVisible ? 'chevron-right' : 'lock-outline'}
          size={20}
          color="muted"
        />
      </View>
      <View style={[styles.row, styles.details]}>
        <AppText variant="caption" color="muted">
          {`${formatTicketNumber(ticket.number)} · ${day}`}
        </AppText>
        <StatusChip status={ticket.status} />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  details: { flexWrap: 'wrap', justifyContent: 'space-between' },
});

export default HistoryCard;
