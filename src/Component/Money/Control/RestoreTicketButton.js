import { restoreTickets } from '../../../API/TicketAPI';
import Button from '../../../Control/Button';
import { useServerWrite } from '../../../Hooks/useServerWrite';
import { showSuccessToast } from '../../../Utils/toast';

/** An invoice is paid or voided on its ticket, so a deleted ticket must come back first. */
const RestoreTicketButton = ({ invoice }) => {
  const requestRestore = useServerWrite(restoreTickets);

  const restoreTicket = async () => {
    if (await requestRestore({ ids: [invoice.deletedTicketId] })) {
      showSuccessToast(
        'Ticket restored',
        'Open the invoice to take payment or void it.',
      );
    }
  };

  return (
    <Button
      title="Restore"
      aria-label={`Restore the ticket of ${invoice.number}`}
      icon="delete-restore"
      variant="text"
      onPress={restoreTicket}
    />
  );
};

export default RestoreTicketButton;
