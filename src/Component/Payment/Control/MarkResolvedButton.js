import { changeStatus } from '../../../Controller/Tickets/ticketEdits';
import {
  getStatusAfterSettlement,
  isActiveStatus,
} from '@kelpie/rules/tickets/ticketStatus';
import { useDispatch } from 'react-redux';
import Button from '../../../Control/Button';
import { showSuccessToast } from '../../../Utils/toast';

/** Offered once an active ticket's invoices are all paid. Otherwise renders nothing. */
const MarkResolvedButton = ({ ticket, ...buttonProps }) => {
  const dispatch = useDispatch();
  const wouldClose =
    getStatusAfterSettlement('resolved', ticket.invoices) === 'closed';

  const resolveTicket = async () => {
    await dispatch(changeStatus(ticket, 'resolved'));
    showSuccessToast('Ticket closed', 'It’s resolved and paid in full.');
  };

  return (
    isActiveStatus(ticket.status) &&
    wouldClose && (
      <Button
        title="Mark resolved"
        icon="check-circle-outline"
        onPress={resolveTicket}
        {...buttonProps}
      />
    )
  );
};

export default MarkResolvedButton;
