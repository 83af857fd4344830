import { useNavigation } from '@react-navigation/native';
import {
  dismissMail,
  getRawMailFile,
  retryMail,
} from '../../../API/MailboxAPI';
import OptionSheet from '../../../Control/OptionSheet';
import { shareServerFile } from '../../../Controller/Files/serverFiles';
import { useAction } from '../../../Hooks/useAction';
import { useConfirm } from '../../../Hooks/useConfirm';
import { useServerWrite } from '../../../Hooks/useServerWrite';
import { showErrorToast, showInfoToast } from '../../../Utils/toast';

const SetAsideMailSheet = ({ mail, ...sheetProps }) => {
  const navigation = useNavigation();
  const runAction = useAction();
  const confirm = useConfirm();
  const writeRetry = useServerWrite(retryMail);
  const writeDismissal = useServerWrite(dismissMail);

  const handleRetry = async () => {
    const result = await writeRetry({ mailId: mail.id });
    if (result?.ticketId) {
      navigation.navigate('TicketDetail', { ticketId: result.ticketId });
    } else if (result?.reason) {
      showErrorToast('It’s still set aside', result.reason);
    } else if (result) {
      showInfoToast('It was read, and needs no ticket');
    }
  };

  const handleDismiss = async () => {
    const isConfirmed = await confirm({
      title: 'Remove this email from the list?',
      message: 'It won’t become a ticket.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      await writeDismissal({ mailId: mail.id });
    }
  };

  return (
    <OptionSheet
      title={mail.senderEmail || 'Set-aside email'}
      subtitle={mail.reason}
      options={[
        { label: 'Try again', icon: 'refresh', onPress: handleRetry },
        {
          label: 'Open in another app',
          icon: 'share-variant-outline',
          onPress: () => runAction(shareServerFile(getRawMailFile(mail.id))),
        },
        {
          label: 'Remove from this list',
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: handleDismiss,
        },
      ]}
      {...sheetProps}
    />
  );
};

export default SetAsideMailSheet;
