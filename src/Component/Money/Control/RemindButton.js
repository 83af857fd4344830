import { isTodaysReminder } from '@kelpie/rules/reports/reminders';
import { useSelector } from 'react-redux';
import { sendReminder } from '../../../API/ReportAPI';
import Button from '../../../Control/Button';
import { useServerWrite } from '../../../Hooks/useServerWrite';
import { selectTimeZone } from '../../../Redux/selectors';
import { getToday } from '../../../Utils/formatDate';
import { showSuccessToast } from '../../../Utils/toast';

/** Emails a reminder in one tap, then is hidden for the rest of the day. */
const RemindButton = ({ invoice }) => {
  const timeZone = useSelector(selectTimeZone);
  const writeReminder = useServerWrite(sendReminder);
  const { id: invoiceId, ticketId, remindedAt, reminderState } = invoice;
  const lastReminder = { createdAt: remindedAt, sendState: reminderState };

  const remindCustomer = async () => {
    const message = await writeReminder({ ticketId, invoiceId });
    if (message) {
      showSuccessToast('Emailing a reminder', message.to[0]);
    }
  };

  if (
    remindedAt &&
    isTodaysReminder(lastReminder, getToday(timeZone), timeZone)
  ) {
    return null;
  }
  return (
    <Button
      title="Remind"
      aria-label={`Remind ${invoice.buyerName} about ${invoice.number}`}
      icon="email-fast-outline"
      variant="text"
      onPress={remindCustomer}
    />
  );
};

export default RemindButton;
