import {
  isTooBigToEmail,
  TOO_BIG_TO_EMAIL_MESSAGE,
} from '@kelpie/rules/mail/mailLimits';
import { isActiveStatus } from '@kelpie/rules/tickets/ticketStatus';
import { StyleSheet, View } from 'react-native';
import ErrorText from '../../../Control/ErrorText';
import IconButton from '../../../Control/IconButton';
import RichTextToolbar from '../../../Control/RichTextToolbar';
import SendButton from '../../../Control/SendButton';
import SwitchRow from '../../../Control/SwitchRow';
import { useIsKeyboardVisible } from '../../../Hooks/useIsKeyboardVisible';
import { spacing } from '../../../Themes';

const ReplyFooter = ({
  ticket,
  editor,
  attachments,
  awaitCustomer,
  errorMessage,
  onAwaitCustomerChange,
  onAttachPress,
  onSend,
}) => {
  const canAwaitCustomer = isActiveStatus(ticket.status);
  // Above the keyboard, one row leaves a small phone room to write.
  const isCompact = useIsKeyboardVisible() && canAwaitCustomer;
  const isTooBig = isTooBigToEmail(attachments);

  return (
    <>
      <RichTextToolbar editor={editor}>
        <IconButton
          icon="paperclip"
          label="Attach files"
          badge={attachments.length}
          onPress={onAttachPress}
        />
      </RichTextToolbar>
      <ErrorText
        message={isTooBig ? TOO_BIG_TO_EMAIL_MESSAGE : errorMessage}
        style={styles.error}
      />
      <View style={isCompact && styles.compactRow}>
        {canAwaitCustomer && (
          <SwitchRow
            label={
              isCompact ? 'Awaiting customer' : 'Mark as awaiting customer'
            }
            value={awaitCustomer}
            onChange={onAwaitCustomerChange}
            style={isCompact && styles.compactSwitch}
          />
        )}
        <SendButton
          title="Send"
          icon="send"
          isDisabled={isTooBig || !ticket.number}
          onPress={onSend}
          style={isCompact && styles.compactButton}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  error: { paddingVertical: spacing.xs },
  compactRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  compactSwitch: { flex: 3 },
  compactButton: { flex: 2 },
});

export default ReplyFooter;
