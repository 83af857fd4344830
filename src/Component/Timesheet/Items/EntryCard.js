import { formatDuration } from '@kelpie/rules/dates/duration';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import AppText from '../../../Control/AppText';
import Card from '../../../Control/Card';
import Chip from '../../../Control/Chip';
import Divider from '../../../Control/Divider';
import ListRow from '../../../Control/ListRow';
import Touchable from '../../../Control/Touchable';
import { spacing } from '../../../Themes';
import { formatEntryTicket } from '../../../Utils/formatTimeEntry';
import SyncMark from '../../TicketDetail/Control/SyncMark';
import EntryChips from '../../TimeLog/Control/EntryChips';
import EntrySummary from '../../TimeLog/Control/EntrySummary';

/** An entry of which `dayMinutes` fall on the listed day. */
const EntryCard = ({ entry, dayMinutes, isOverlapping }) => {
  const navigation = useNavigation();
  const isLinked = Boolean(entry.ticketId) && !entry.isTicketHidden;

  const openTicket = () =>
    navigation.navigate('TicketDetail', { ticketId: entry.ticketId });

  return (
    <Card isList>
      <Touchable
        onPress={() => navigation.navigate('TimeEntry', { entry })}
        style={styles.entry}
      >
        <EntrySummary entry={entry} />
        {dayMinutes !== entry.minutes && (
          <AppText variant="caption" color="muted">
            {formatDuration(dayMinutes)} of this counts on this day
          </AppText>
        )}
        <EntryChips entry={entry}>
          {entry.isLate && (
            <Chip
              label="Late entry"
              tone="warning"
              icon="clock-alert-outline"
            />
          )}
          {entry.isApproved && !entry.isLate && (
            <Chip label="Approved" tone="success" icon="lock-outline" />
          )}
          {isOverlapping && (
            <Chip label="Overlaps" tone="warning" icon="alert-outline" />
          )}
          <SyncMark syncState={entry.syncState} />
        </EntryChips>
      </Touchable>
      {(isLinked || entry.isTicketHidden) && (
        <>
          <Divider />
          <ListRow
            title={formatEntryTicket(entry)}
            titleColor={isLinked ? 'link' : 'muted'}
            onPress={isLinked ? openTicket : undefined}
          />
        </>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  entry: { gap: spacing.xs, paddingVertical: spacing.md },
});

export default EntryCard;
