import { useNavigation } from '@react-navigation/native';
import TimelineCard from '../../TicketDetail/Control/TimelineCard';
import RecordSummary from '../Control/RecordSummary';

const AdjustmentNoteRow = ({ record }) => {
  const navigation = useNavigation();
  const { ticketId, invoiceId } = record;

  return (
    <TimelineCard
      record={record}
      icon="file-document-edit-outline"
      title="Adjustment note"
      userId={record.issuedBy}
      onPress={() => navigation.navigate('Invoice', { ticketId, invoiceId })}
    >
      <RecordSummary
        title={record.number}
        cents={record.totalCents}
        detail={record.reason}
      />
    </TimelineCard>
  );
};

export default AdjustmentNoteRow;
