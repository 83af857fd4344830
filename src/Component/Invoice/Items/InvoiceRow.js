import { useNavigation } from '@react-navigation/native';
import TimelineCard from '../../TicketDetail/Control/TimelineCard';
import InvoiceSummary from './InvoiceSummary';

const InvoiceRow = ({ ticket, record }) => {
  const navigation = useNavigation();

  return (
    <TimelineCard
      record={record}
      icon="file-document-outline"
      title="Invoice"
      userId={record.sentBy}
      onPress={() =>
        navigation.navigate('Invoice', {
          ticketId: ticket.id,
          invoiceId: record.id,
        })
      }
    >
      <InvoiceSummary invoice={record} />
    </TimelineCard>
  );
};

export default InvoiceRow;
