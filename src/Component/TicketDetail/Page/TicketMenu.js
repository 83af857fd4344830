import { isActiveStatus } from '@kelpie/rules/ticketStatus';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import OptionSheet from '../../../Control/OptionSheet';
import { selectCurrentUser } from '../../../Redux/selectors';
import { formatTicketNumber } from '../../../Utils/formatTicketNumber';
import { MENU_ITEMS } from '../menuItems';

const TicketMenu = ({ ticket, isVisible, onEditVisit, onClose }) => {
  const navigation = useNavigation();
  const user = useSelector(selectCurrentUser);

  const visitOption = {
    label: ticket.scheduledStart ? 'Change the visit' : 'Book a visit',
    icon: 'calendar-clock-outline',
    onPress: onEditVisit,
  };
  const routeOptions = MENU_ITEMS.filter(
    item => item.isOffered?.(ticket, user) ?? true,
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
      options={
        isActiveStatus(ticket.status)
          ? [visitOption, ...routeOptions]
          : routeOptions
      }
      onClose={onClose}
    />
  );
};

export default TicketMenu;
