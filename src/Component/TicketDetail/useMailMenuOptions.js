import { isActiveStatus } from '@kelpie/rules/tickets/ticketStatus';
import { useSelector } from 'react-redux';
import { markAsSpam } from '../../API/MailboxAPI';
import { buildOnMyWayText } from '../../Controller/Reply/onMyWay';
import { findOpeningMessage } from '../../Controller/Tickets/buildTimeline';
import { useCloseScreen } from '../../Hooks/useCloseScreen';
import { useConfirm } from '../../Hooks/useConfirm';
import { useServerWrite } from '../../Hooks/useServerWrite';
import {
  selectBusiness,
  selectCurrentUser,
  selectIsAdmin,
} from '../../Redux/selectors';
import { openMessagingApp } from '../../Utils/contactLinks';
import { showSuccessToast } from '../../Utils/toast';

/** Two OptionSheet options for a ticket's menu. Each is falsy where it doesn't apply. */
export const useMailMenuOptions = ticket => {
  const closeScreen = useCloseScreen();
  const confirm = useConfirm();
  const user = useSelector(selectCurrentUser);
  const isAdmin = useSelector(selectIsAdmin);
  const business = useSelector(selectBusiness);
  const writeSpam = useServerWrite(markAsSpam);
  const senderEmail = findOpeningMessage(ticket)?.fromEmail;
  const { phone } = ticket.customer;

  const handleSpam = async () => {
    const isConfirmed = await confirm({
      title: 'Mark as spam?',
      message: `This ticket is deleted, and email from ${senderEmail} opens no more tickets.`,
      confirmLabel: 'Delete and block',
      isDestructive: true,
    });
    if (isConfirmed && (await writeSpam({ ticketId: ticket.id }))) {
      showSuccessToast(
        'Marked as spam',
        'You can unblock the sender in Mailbox.',
      );
      closeScreen();
    }
  };

  return {
    onMyWayOption: phone &&
      isActiveStatus(ticket.status) && {
        label: 'On my way',
        subtitle: 'Text the customer',
        icon: 'van-utility',
        onPress: () =>
          openMessagingApp(phone, buildOnMyWayText(ticket, user, business)),
      },
    spamOption: senderEmail &&
      isAdmin && {
        label: 'Mark as spam',
        icon: 'email-off-outline',
        isDestructive: true,
        onPress: handleSpam,
      },
  };
};
