import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { operations } from '../../../API/Outbox/operations';
import AppText from '../../../Control/AppText';
import Icon from '../../../Control/Icon';
import { useTicket } from '../../../Hooks/useTicket';
import { selectTimeZone } from '../../../Redux/selectors';
import { spacing } from '../../../Themes';
import { formatTimestamp } from '../../../Utils/formatDate';
import { formatTicketNumber } from '../../../Utils/formatTicketNumber';

/** An outbox item's kind, ticket and whole content, which can be selected and copied. */
const ItemSummary = ({ item }) => {
  const timeZone = useSelector(selectTimeZone);
  const ticketNumber = useTicket(item.ticketId)?.number ?? item.ticketNumber;
  const { icon, title, detail } = operations[item.type].describeItem(
    item,
    timeZone,
  );

  return (
    <>
      <View style={styles.heading}>
        <Icon name={icon} size={20} color="muted" />
        <AppText variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="caption" color="muted">
          {formatTimestamp(item.createdAt, timeZone)}
        </AppText>
      </View>
      {Boolean(item.ticketSubject) && (
        <AppText selectable variant="caption" color="muted">
          {`${formatTicketNumber(ticketNumber)} · ${item.ticketSubject}`}
        </AppText>
      )}
      <AppText selectable>{detail}</AppText>
    </>
  );
};

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: { flexGrow: 1 },
});

export default ItemSummary;
