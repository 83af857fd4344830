import { useState } from 'react';
import { useAccount } from '../../Hooks/useAccount';
import MissingTicketScreen from '../TicketDetail/MissingTicketScreen';
import { PAYMENT_TABS, getInitialTab } from './paymentTabs';

/** Takes the params `ticketId`, and optionally `tab` and `invoiceId`. */
const PaymentScreen = ({ route }) => {
  const { ticketId, invoiceId } = route.params;
  const ticket = useAccount(ticketId);
  const [tab, setTab] = useState(route.params.tab ?? getInitialTab(ticket));

  if (!ticket) {
    return <MissingTicketScreen ticketId={ticketId} />;
  }

  const Tab = PAYMENT_TABS.find(({ value }) => value === tab).component;
  const frame = { ticket, tabs: PAYMENT_TABS, tab, onTabChange: setTab };
  return <Tab ticket={ticket} invoiceId={invoiceId} frame={frame} />;
};

export default PaymentScreen;
