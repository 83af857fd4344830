import { useRecyclingState } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import AppText from '../../../Control/AppText';
import Button from '../../../Control/Button';
import LinkedText from '../../../Control/LinkedText';
import { useStyles } from '../../../Hooks/useStyles';
import { useTheme } from '../../../Hooks/useTheme';
import { spacing } from '../../../Themes';
import TimelineCard from '../../TicketDetail/Control/TimelineCard';
import MessageFileNames from '../Control/MessageFileNames';

const InboundMessageRow = ({ ticket, message }) => {
  const styles = useStyles(createStyles);
  const { palette } = useTheme();
  const [isQuoteShown, setIsQuoteShown] = useRecyclingState(false, [
    message.id,
  ]);
  const { fromName, fromEmail, text, quotedText } = message;
  const isAutoReply = message.kind === 'auto_reply';
  // Anyone can write under the customer's name, so another address is always shown.
  const showsAddress = Boolean(fromName) && fromEmail !== ticket.customer.email;

  return (
    <TimelineCard
      record={message}
      icon="email-outline"
      title={[isAutoReply && 'Automatic reply', fromName || fromEmail]
        .filter(Boolean)
        .join(' · ')}
      edgeColor={isAutoReply ? undefined : palette.link}
    >
      {showsAddress && (
        <AppText selectable variant="caption" color="muted">
          From {fromEmail}
        </AppText>
      )}
      <LinkedText
        text={text || message.subject || 'No text'}
        color={isAutoReply || !text ? 'muted' : 'text'}
      />
      <MessageFileNames ticket={ticket} message={message} />
      {Boolean(quotedText) && (
        <Button
          title={isQuoteShown ? 'Hide quoted text' : 'Show quoted text'}
          variant="text"
          aria-expanded={isQuoteShown}
          onPress={() => setIsQuoteShown(!isQuoteShown)}
          style={styles.quoteButton}
        />
      )}
      {isQuoteShown && (
        <LinkedText text={quotedText} color="muted" style={styles.quote} />
      )}
    </TimelineCard>
  );
};

const createStyles = palette =>
  StyleSheet.create({
    quoteButton: {
      alignSelf: 'flex-start',
      marginLeft: -spacing.sm,
      marginBottom: -spacing.sm,
    },
    quote: {
      paddingLeft: spacing.md,
      borderLeftWidth: 2,
      borderColor: palette.line,
    },
  });

export default InboundMessageRow;
