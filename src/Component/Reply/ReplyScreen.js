import { replySchema } from '@kelpie/rules/mail/messageSchemas';
import { getReplyRecipients } from '@kelpie/rules/mail/replyRecipients';
import { hasVisibleText } from '@kelpie/rules/mail/richText';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { sendReply } from '../../API/MessageAPI';
import Card from '../../Control/Card';
import RichTextEditor from '../../Control/RichTextEditor';
import Screen from '../../Control/Screen';
import { useCloseScreen } from '../../Hooks/useCloseScreen';
import { useRichTextEditor } from '../../Hooks/useRichTextEditor';
import { useServerWrite } from '../../Hooks/useServerWrite';
import { useTicket } from '../../Hooks/useTicket';
import { spacing } from '../../Themes';
import { formatTicketNumber } from '../../Utils/formatTicketNumber';
import AttachedFiles from './Page/AttachedFiles';
import AttachFilesSheet from './Page/AttachFilesSheet';
import RecipientsCard from './Page/RecipientsCard';
import RecipientsSheet from './Page/RecipientsSheet';
import ReplyBanner from './Page/ReplyBanner';
import ReplyFooter from './Page/ReplyFooter';
import SavedRepliesSheet from './Page/SavedRepliesSheet';
import SignatureBlock from './Page/SignatureBlock';
import { useReplyDraft } from './useReplyDraft';

const ReplyScreen = ({ route }) => {
  const { ticketId } = route.params;
  const ticket = useTicket(ticketId);
  const closeScreen = useCloseScreen();
  const editor = useRichTextEditor();
  const postReply = useServerWrite(sendReply, { createsRecord: true });
  const { draft, storedDraft, editorKey, changeDraft, submitDraft } =
    useReplyDraft(ticketId);
  const [openSheetName, setOpenSheetName] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);

  const recipients = ticket && (draft.recipients ?? getReplyRecipients(ticket));
  const attachments = (ticket?.attachments ?? []).filter(({ id }) =>
    draft.attachmentIds.includes(id),
  );
  const subtitle = [
    ticket && formatTicketNumber(ticket.number),
    storedDraft && hasVisibleText(storedDraft.bodyHtml) && 'Draft saved',
  ]
    .filter(Boolean)
    .join(' · ');

  const handleChange = changes => {
    setErrorMessage(null);
    changeDraft(changes);
  };

  const handleSend = async () => {
    const { data: reply, error } = replySchema.safeParse({
      ...recipients,
      bodyHtml: await editor.getHtml(),
      attachmentIds: attachments.map(({ id }) => id),
      awaitCustomer: draft.awaitCustomer,
    });
    if (error) {
      setErrorMessage(error.issues[0].message);
      return;
    }
    if (await submitDraft(() => postReply({ ...reply, ticketId }))) {
      closeScreen();
    }
  };

  const getSheetProps = name => ({
    isVisible: openSheetName === name,
    onClose: () => setOpenSheetName(null),
  });

  return (
    <Screen
      title="Reply"
      subtitle={subtitle}
      leading="close"
      actions={[
        ticket && {
          icon: 'message-flash-outline',
          label: 'Saved replies',
          onPress: () => setOpenSheetName('savedReplies'),
        },
      ]}
      banner={<ReplyBanner ticket={ticket} />}
      contentStyle={styles.content}
      footerStyle={styles.footer}
      footer={
        ticket && (
          <ReplyFooter
            ticket={ticket}
            editor={editor}
            attachments={attachments}
            awaitCustomer={draft.awaitCustomer}
            errorMessage={errorMessage}
            onAwaitCustomerChange={awaitCustomer =>
              handleChange({ awaitCustomer })
            }
            onAttachPress={() => setOpenSheetName('files')}
            onSend={handleSend}
          />
        )
      }
    >
      {ticket && (
        <RecipientsCard
          recipients={recipients}
          onPress={() => setOpenSheetName('recipients')}
        />
      )}
      <Card style={styles.editorCard}>
        <RichTextEditor
          key={editorKey}
          editor={editor}
          label="Your reply"
          placeholder="Write your reply"
          initialHtml={draft.bodyHtml}
          autoFocus
          onChange={bodyHtml => handleChange({ bodyHtml })}
        />
      </Card>
      <SignatureBlock />
      <AttachedFiles
        attachments={attachments}
        onChange={attachmentIds => handleChange({ attachmentIds })}
      />
      {ticket && (
        <>
          <RecipientsSheet
            {...getSheetProps('recipients')}
            recipients={recipients}
            onChange={value => handleChange({ recipients: value })}
          />
          <AttachFilesSheet
            {...getSheetProps('files')}
            ticket={ticket}
            attachments={attachments}
            onChange={attachmentIds => handleChange({ attachmentIds })}
          />
          <SavedRepliesSheet
            {...getSheetProps('savedReplies')}
            ticket={ticket}
            onInsert={editor.insertHtml}
          />
        </>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  editorCard: { flexGrow: 1, padding: 0 },
  footer: { gap: 0, paddingTop: spacing.xs },
});

export default ReplyScreen;
