import { PRIORITY_LABELS } from '@kelpie/rules/tickets/ticketPriority';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../Control/AppText';
import Card from '../../../Control/Card';
import Icon from '../../../Control/Icon';
import StatusChip from '../../../Control/StatusChip';
import { useStyles } from '../../../Hooks/useStyles';
import { useTheme } from '../../../Hooks/useTheme';
import { selectTimeZone, selectUserName } from '../../../Redux/selectors';
import { selectTicketSyncState } from '../../../Redux/ticketListSelectors';
import { spacing } from '../../../Themes';
import { formatAge } from '../../../Utils/formatAge';
import { formatTicketNumber } from '../../../Utils/formatTicketNumber';
import { formatVisit } from '../../../Utils/formatVisit';
import SyncMark from '../../TicketDetail/Control/SyncMark';
import CardDetail from '../Control/CardDetail';

/**
 * `ticket` is a held ticket or one of the server's cards. With a boolean
 * `isSelected` the card is a checkbox. The handlers receive the ticket.
 */
const TicketCard = ({
  ticket,
  nowMs,
  showsAssignee,
  isSelected,
  onPress,
  onLongPress,
}) => {
  const styles = useStyles(createStyles);
  const priorityColor = useTheme().palette.priority[ticket.priority];
  const timeZone = useSelector(selectTimeZone);
  const assigneeName = useSelector(state =>
    ticket.assigneeId ? selectUserName(state, ticket.assigneeId) : 'Unassigned',
  );
  const syncState = useSelector(state =>
    selectTicketSyncState(state, ticket.id),
  );
  const isSelectable = isSelected !== undefined;
  const visit = ticket.status === 'scheduled' && formatVisit(ticket, timeZone);

  return (
    <Card
      edgeColor={priorityColor}
      onPress={() => onPress(ticket)}
      onLongPress={onLongPress && (() => onLongPress(ticket))}
      style={isSelected && styles.selected}
      {...(isSelectable && { role: 'checkbox', 'aria-checked': isSelected })}
    >
      <View style={styles.row}>
        {isSelectable && (
          <Icon
            name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={22}
            color={isSelected ? 'link' : 'outline'}
          />
        )}
        <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
          {ticket.customerName ?? ticket.customer.name}
        </AppText>
        <AppText variant="caption" color="muted">
          {formatAge(ticket.lastActivityAt, nowMs, timeZone)}
        </AppText>
      </View>
      <AppText numberOfLines={2}>{ticket.subject}</AppText>
      <View style={[styles.row, styles.wrapping]}>
        <StatusChip status={ticket.status} />
        {ticket.priority !== 'normal' && (
          <AppText variant="captionStrong" color={priorityColor}>
            {PRIORITY_LABELS[ticket.priority]}
          </AppText>
        )}
        <SyncMark syncState={syncState} />
        <CardDetail
          icon="map-marker-outline"
          text={ticket.suburb}
          style={styles.trailing}
        />
      </View>
      <CardDetail icon="calendar-clock-outline" text={visit} />
      {showsAssignee && (
        <View style={styles.row}>
          <CardDetail
            icon="account-outline"
            text={assigneeName}
            style={styles.name}
          />
          <AppText variant="caption" color="muted">
            {formatTicketNumber(ticket.number)}
          </AppText>
        </View>
      )}
    </Card>
  );
};

const createStyles = palette =>
  StyleSheet.create({
    selected: { borderColor: palette.link },
    row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
    wrapping: { flexWrap: 'wrap', rowGap: spacing.xs },
    name: { flex: 1 },
    trailing: { marginLeft: 'auto' },
  });

export default memo(TicketCard);
