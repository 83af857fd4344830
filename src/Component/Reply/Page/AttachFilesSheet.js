import {
  isTooBigToEmail,
  TOO_BIG_TO_EMAIL_MESSAGE,
} from '@kelpie/rules/mail/mailLimits';
import { formatFileSize } from '@kelpie/rules/tickets/attachments';
import { View } from 'react-native';
import AppText from '../../../Control/AppText';
import Button from '../../../Control/Button';
import CheckRow from '../../../Control/CheckRow';
import ErrorText from '../../../Control/ErrorText';
import Sheet from '../../../Control/Sheet';

/** Picks which of the ticket's files go with the reply. `onChange` gets their ids. */
const AttachFilesSheet = ({ ticket, attachments, onChange, ...sheetProps }) => {
  const selectedIds = attachments.map(({ id }) => id);

  const renderFile = file => (
    <CheckRow
      key={file.id}
      label={file.fileName}
      hint={
        file.syncState ? 'Not uploaded yet' : formatFileSize(file.sizeBytes)
      }
      value={selectedIds.includes(file.id)}
      isDisabled={Boolean(file.syncState)}
      onChange={isSelected =>
        onChange(
          isSelected
            ? [...selectedIds, file.id]
            : selectedIds.filter(id => id !== file.id),
        )
      }
    />
  );

  return (
    <Sheet
      title="Attach files"
      subtitle="From this ticket"
      footer={
        <>
          <ErrorText
            message={isTooBigToEmail(attachments) && TOO_BIG_TO_EMAIL_MESSAGE}
          />
          <Button title="Done" onPress={sheetProps.onClose} />
        </>
      }
      {...sheetProps}
    >
      {ticket.attachments.length > 0 ? (
        <View>{ticket.attachments.map(renderFile)}</View>
      ) : (
        <AppText color="muted">
          This ticket has no files yet. Add them with Attach on the ticket. Your
          draft is kept.
        </AppText>
      )}
    </Sheet>
  );
};

export default AttachFilesSheet;
