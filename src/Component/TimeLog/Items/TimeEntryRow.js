import { useNavigation } from '@react-navigation/native';
import Icon from '../../../Control/Icon';
import { getTicketFields } from '../../../Controller/Time/timeEntries';
import TimelineCard from '../../TicketDetail/Control/TimelineCard';
import EntryChips from '../Control/EntryChips';
import EntrySummary from '../Control/EntrySummary';

/** A time entry on a ticket's timeline. */
const TimeEntryRow = ({ ticket, record }) => {
  const navigation = useNavigation();

  // The server has no entry to correct while its creation is refused.
  const openEntry = () =>
    record.syncState === 'failed'
      ? navigation.navigate('Sync')
      : navigation.navigate('TimeEntry', {
          entry: { ...record, ...getTicketFields(ticket) },
        });

  return (
    <TimelineCard
      record={record}
      icon="clock-outline"
      title="Time"
      userId={record.userId}
      trailing={<Icon name="chevron-right" size={20} color="muted" />}
      onPress={openEntry}
    >
      <EntrySummary entry={record} />
      <EntryChips entry={record} />
    </TimelineCard>
  );
};

export default TimeEntryRow;
