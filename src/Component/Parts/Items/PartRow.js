import { StyleSheet } from 'react-native';
import Chip from '../../../Control/Chip';
import { spacing } from '../../../Themes';
import TimelineCard from '../../TicketDetail/Control/TimelineCard';
import PartSummary from './PartSummary';

const PartRow = ({ record }) => (
  <TimelineCard
    record={record}
    icon="package-variant-closed"
    title="Part"
    userId={record.userId}
  >
    <PartSummary part={record} style={styles.summary} />
    {record.invoiceId && (
      <Chip label="Invoiced" tone="success" icon="lock-outline" />
    )}
  </TimelineCard>
);

const styles = StyleSheet.create({ summary: { marginVertical: -spacing.sm } });

export default PartRow;
