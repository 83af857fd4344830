import { toLocalDate } from '@kelpie/rules/dates/businessTime';
import { formatDuration } from '@kelpie/rules/dates/duration';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../Control/AppText';
import Card from '../../../Control/Card';
import StatusChip from '../../../Control/StatusChip';
import { selectTimeZone } from '../../../Redux/selectors';
import { spacing } from '../../../Themes';
import { formatCount } from '@kelpie/rules/formatCount';
import { formatDay } from '../../../Utils/formatDate';
import { formatTicketNumber } from '../../../Utils/formatTicketNumber';
import Amount from '../../Invoice/Control/Amount';

function describeWork(
  { quotedCents, minutes, partCount, lastWorkedAt },
  timeZone,
) {
  return [
    quotedCents && 'Quoted',
    minutes && formatDuration(minutes),
    partCount && formatCount(partCount, 'part'),
    lastWorkedAt && formatDay(toLocalDate(lastWorkedAt, timeZone), timeZone),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** A finished job opens at its invoice, and an active one at its ticket. */
const UninvoicedTicketCard = ({ ticket }) => {
  const navigation = useNavigation();
  const timeZone = useSelector(selectTimeZone);

  const openTicket = () =>
    ticket.isActive
      ? navigation.navigate('TicketDetail', { ticketId: ticket.id })
      : navigation.navigate('Payment', { ticketId: ticket.id, tab: 'invoice' });

  return (
    <Card onPress={openTicket}>
      <View style={styles.heading}>
        <AppText variant="bodyStrong" style={styles.name}>
          {ticket.customerName}
        </AppText>
        <Amount cents={ticket.subtotalCents} />
      </View>
      <AppText numberOfLines={2}>
        {formatTicketNumber(ticket.number)} {ticket.subject}
      </AppText>
      <View style={styles.details}>
        <StatusChip status={ticket.status} />
        <AppText variant="caption" color="muted">
          {describeWork(ticket, timeZone)}
        </AppText>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: spacing.md },
  name: { flex: 1 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});

export default UninvoicedTicketCard;
