import { PRIORITY_LABELS } from '@kelpie/rules/ticketPriority';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../Control/AppText';
import Card from '../../../Control/Card';
import StatusChip from '../../../Control/StatusChip';
import { useTheme } from '../../../Hooks/useTheme';
import { selectTimeZone } from '../../../Redux/selectors';
import { spacing } from '../../../Themes';
import { formatAge } from '../../../Utils/formatAge';

const TicketCard = ({ ticket, onPress }) => {
  const color = useTheme().palette.priority[ticket.priority];
  const timeZone = useSelector(selectTimeZone);

  return (
    <Card edgeColor={color} onPress={() => onPress(ticket)}>
      <AppText variant="bodyStrong">{ticket.customer.name}</AppText>
      <AppText>{ticket.subject}</AppText>
      <View style={styles.row}>
        <StatusChip status={ticket.status} />
        <AppText variant="captionStrong" color={color}>
          {PRIORITY_LABELS[ticket.priority]}
        </AppText>
        <AppText variant="caption" color="muted">
          {formatAge(ticket.lastActivityAt, Date.now(), timeZone)}
        </AppText>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});

export default TicketCard;
