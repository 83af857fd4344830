import { isConversationMessage } from '@kelpie/rules/mail/replyRecipients';
import AppText from '../../../Control/AppText';
import RichTextView from '../../../Control/RichTextView';
import TimelineCard from '../../TicketDetail/Control/TimelineCard';
import MessageFileNames from '../Control/MessageFileNames';
import SendStatus from '../Control/SendStatus';

/** A reply shows its text. A generated mail, such as an invoice, shows its subject. */
const OutboundMessageRow = ({ ticket, message }) => {
  const isReply = isConversationMessage(message);

  return (
    <TimelineCard
      record={message}
      icon={isReply ? 'reply-outline' : 'email-fast-outline'}
      title={isReply ? 'Reply' : 'Email'}
      userId={message.authorId}
    >
      {isReply ? (
        <RichTextView html={message.bodyHtml} />
      ) : (
        <AppText>{message.subject}</AppText>
      )}
      <MessageFileNames ticket={ticket} message={message} />
      <SendStatus key={message.id} ticket={ticket} message={message} />
    </TimelineCard>
  );
};

export default OutboundMessageRow;
