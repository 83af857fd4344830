import { countDaysBetween } from '@kelpie/rules/dates/businessTime';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Card from '../../../Control/Card';
import Chip from '../../../Control/Chip';
import Divider from '../../../Control/Divider';
import ListRow from '../../../Control/ListRow';
import { selectTimeZone } from '../../../Redux/selectors';
import { MIN_TARGET_SIZE, spacing } from '../../../Themes';
import { formatCount } from '@kelpie/rules/formatCount';
import { getToday } from '../../../Utils/formatDate';
import Amount from '../../Invoice/Control/Amount';
import RemindButton from '../Control/RemindButton';
import ReminderStatus from '../Control/ReminderStatus';
import RestoreTicketButton from '../Control/RestoreTicketButton';

function getDueChipProps(dueDate, today) {
  const overdueDayCount = countDaysBetween(dueDate, today);
  const days = formatCount(Math.abs(overdueDayCount), 'day');
  if (overdueDayCount === 0) {
    return { label: 'Due today', tone: 'warning' };
  }
  return overdueDayCount > 0
    ? { label: `${days} overdue`, tone: 'danger' }
    : { label: `Due in ${days}`, tone: 'neutral' };
}

/** `invoice.ticketId` is null when its ticket was deleted. */
const UnpaidInvoiceCard = ({ invoice }) => {
  const navigation = useNavigation();
  const timeZone = useSelector(selectTimeZone);
  const { id: invoiceId, ticketId } = invoice;

  const openInvoice = () =>
    navigation.navigate('Invoice', { ticketId, invoiceId });

  return (
    <Card isList>
      <ListRow
        title={invoice.buyerName}
        titleVariant="bodyStrong"
        subtitle={`${invoice.number}\n${invoice.subject ?? 'Deleted ticket'}`}
        trailing={<Amount cents={invoice.balanceCents} />}
        onPress={ticketId ? openInvoice : undefined}
      />
      <Divider />
      <View style={styles.footer}>
        <View style={styles.status}>
          <Chip {...getDueChipProps(invoice.dueDate, getToday(timeZone))} />
          {invoice.remindedAt && <ReminderStatus invoice={invoice} />}
        </View>
        {/* The key keeps a recycled row from showing another invoice's progress. */}
        {ticketId ? (
          <RemindButton key={invoiceId} invoice={invoice} />
        ) : (
          <RestoreTicketButton key={invoiceId} invoice={invoice} />
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  footer: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  status: { flexShrink: 1, gap: spacing.xs, paddingVertical: spacing.sm },
});

export default UnpaidInvoiceCard;
