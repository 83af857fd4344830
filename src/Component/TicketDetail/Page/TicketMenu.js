import { isActiveStatus } from '@kelpie/rules/tickets/ticketStatus';
import { useNavigation } from '@react-navigation/native';
import OptionSheet from '../../../Control/OptionSheet';
import { formatTicketNumber } from '../../../Utils/formatTicketNumber';
import { MENU_ITEMS } from '../menuItems';
import { useMailMenuOptions } from '../useMailMenuOptions';

const TicketMenu = ({ ticket, isVisible, onEditVisit, onClose }) => {
  const navigation = useNavigation();
  const { onMyWayOption, spamOption } = useMailMenuOptions(ticket);

  const visitOption = isActiveStatus(ticket.status) && {
    label: ticket.scheduledStart ? 'Change the visit' : 'Book a visit',
    icon: 'calendar-clock-outline',
    onPress: onEditVisit,
  };
  const routeOptions = MENU_ITEMS.filter(
    item => item.isOffered?.(ticket) ?? true,
  ).map(({ label, icon, route }) => ({
    label,
    icon,
    onPress: () => navigation.navigate(route, { ticketId: ticket.id }),
  }));

  return (
    <OptionSheet
      isVisible={isVisible}
      title={formatTicketNumber(ticket.number)}
      subtitle={ticket.subject}
      options={[onMyWayOption, visitOption, ...routeOptions, spamOption].filter(
        Boolean,
      )}
      onClose={onClose}
    />
  );
};

export default TicketMenu;
