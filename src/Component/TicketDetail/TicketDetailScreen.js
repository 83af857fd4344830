import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Screen from '../../Control/Screen';
import SyncBanner from '../../Control/SyncBanner';
import { useTicket } from '../../Hooks/useTicket';
import { formatTicketNumber } from '../../Utils/formatTicketNumber';
import MissingTicketScreen from './MissingTicketScreen';
import TicketFooter from './Page/TicketFooter';
import TicketMenu from './Page/TicketMenu';
import TicketSummary from './Page/TicketSummary';
import Timeline from './Page/Timeline';

const TicketDetailScreen = ({ route }) => {
  const { ticketId } = route.params;
  const ticket = useTicket(ticketId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  if (!ticket) {
    return <MissingTicketScreen key={ticketId} ticketId={ticketId} />;
  }

  return (
    <Screen
      key={ticketId}
      title={ticket.subject}
      subtitle={formatTicketNumber(ticket.number)}
      actions={[
        {
          icon: 'dots-vertical',
          label: 'More actions',
          onPress: () => setIsMenuOpen(true),
        },
      ]}
      banner={<SyncBanner />}
      isScrollable={false}
      footer={<TicketFooter ticket={ticket} />}
      footerStyle={styles.footer}
    >
      <Timeline ticket={ticket} header={<TicketSummary ticket={ticket} />} />
      <TicketMenu
        ticket={ticket}
        isVisible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({ footer: { gap: 0, padding: 0 } });

export default TicketDetailScreen;
