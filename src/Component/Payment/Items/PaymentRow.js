import { useNavigation } from '@react-navigation/native';
import TimelineCard from '../../TicketDetail/Control/TimelineCard';
import PaymentSummary from './PaymentSummary';

const PaymentRow = ({ ticket, record }) => {
  const navigation = useNavigation();

  return (
    <TimelineCard
      record={record}
      icon="cash-multiple"
      title="Payment"
      userId={record.recordedBy}
      onPress={() =>
        navigation.navigate('PaymentDetail', {
          ticketId: ticket.id,
          paymentId: record.id,
        })
      }
    >
      <PaymentSummary ticket={ticket} payment={record} />
    </TimelineCard>
  );
};

export default PaymentRow;
