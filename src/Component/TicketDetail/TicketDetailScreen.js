import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Screen from '../../Control/Screen';
import SyncBanner from '../../Control/SyncBanner';
import { useTicket } from '../../Hooks/useTicket';
import { formatTicketNumber } from '../../Utils/formatTicketNumber';
import TimerBar from '../TimeLog/Control/TimerBar';
import MissingTicketScreen from './MissingTicketScreen';
import BookingSheet from './Page/BookingSheet';
import TicketFooter from './Page/TicketFooter';
import TicketMenu from './Page/TicketMenu';
import TicketSummary from './Page/TicketSummary';
import Timeline from './Page/Timeline';
import { useMarkTicketRead } from './useMarkTicketRead';

const TicketDetailScreen = ({ route }) => {
  const { ticketId } = route.params;
  const ticket = useTicket(ticketId);
  const [openSheet, setOpenSheet] = useState(null);

  const closeSheet = () => setOpenSheet(null);
  const editVisit = () => setOpenSheet('visit');
  useMarkTicketRead(ticketId);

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
          onPress: () => setOpenSheet('menu'),
        },
      ]}
      banner={<SyncBanner />}
      isScrollable={false}
      footer={
        <>
          <TimerBar ticket={ticket} />
          <TicketFooter ticket={ticket} />
        </>
      }
      footerStyle={styles.footer}
    >
      <Timeline
        ticket={ticket}
        header={
          <TicketSummary
            ticket={ticket}
            onSchedule={() => setOpenSheet('schedule')}
            onEditVisit={editVisit}
          />
        }
      />
      <TicketMenu
        ticket={ticket}
        isVisible={openSheet === 'menu'}
        onEditVisit={editVisit}
        onClose={closeSheet}
      />
      <BookingSheet
        ticket={ticket}
        isVisible={openSheet === 'visit' || openSheet === 'schedule'}
        setsStatus={openSheet === 'schedule'}
        onClose={closeSheet}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({ footer: { gap: 0, padding: 0 } });

export default TicketDetailScreen;
