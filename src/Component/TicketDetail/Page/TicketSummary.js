import { useNavigation } from '@react-navigation/native';
import AppText from '../../../Control/AppText';
import ContactCard from '../../Customers/Control/ContactCard';
import TimelineCard from '../Control/TimelineCard';
import TicketPickers from './TicketPickers';

/** Everything above the timeline. */
const TicketSummary = ({ ticket }) => {
  const navigation = useNavigation();
  const { customerId } = ticket;

  const openCustomer = () => navigation.navigate('Customer', { customerId });

  return (
    <>
      <ContactCard
        customer={ticket.customer}
        site={ticket}
        onNamePress={customerId ? openCustomer : undefined}
      />
      <TicketPickers ticket={ticket} />
      <TimelineCard record={ticket} icon="email-outline" title="Enquiry">
        <AppText selectable>{ticket.enquiry}</AppText>
      </TimelineCard>
    </>
  );
};

export default TicketSummary;
