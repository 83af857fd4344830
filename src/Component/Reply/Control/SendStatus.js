import { StyleSheet, View } from 'react-native';
import { retryMessage } from '../../../API/MessageAPI';
import AppText from '../../../Control/AppText';
import Button from '../../../Control/Button';
import Chip from '../../../Control/Chip';
import { useServerWrite } from '../../../Hooks/useServerWrite';
import { spacing } from '../../../Themes';

const STATE_CHIPS = {
  queued: { label: 'Sending', tone: 'neutral', icon: 'clock-outline' },
  sent: { label: 'Sent', tone: 'success', icon: 'check' },
  failed: { label: 'Failed', tone: 'danger', icon: 'alert-circle-outline' },
};

const describeRecipients = ({ to, cc }) =>
  [`To ${to.join(', ')}`, cc.length > 0 && `CC ${cc.join(', ')}`]
    .filter(Boolean)
    .join('\n');

/** How far an outbound `message` has got, with Retry when it failed. */
const SendStatus = ({ ticket, message }) => {
  const writeRetry = useServerWrite(retryMessage);
  const hasFailed = message.sendState === 'failed';
  const canRetry = hasFailed && !message.withdrawn;
  const { email } = ticket.customer;
  const hasOtherAddress = Boolean(email) && !message.to.includes(email);

  const retryDelivery = to =>
    writeRetry({ ticketId: ticket.id, messageId: message.id, to });

  return (
    <View style={styles.status}>
      <View style={styles.summary}>
        <Chip {...STATE_CHIPS[message.sendState]} style={styles.chip} />
        <AppText variant="caption" color="muted" style={styles.recipients}>
          {describeRecipients(message)}
        </AppText>
      </View>
      {Boolean(message.failureReason) && (
        <AppText variant="caption" color={hasFailed ? 'danger' : 'warning'}>
          {message.failureReason}
        </AppText>
      )}
      {canRetry && (
        <Button
          title="Retry"
          icon="refresh"
          variant="secondary"
          onPress={() => retryDelivery()}
        />
      )}
      {canRetry && hasOtherAddress && (
        <Button
          title={`Send to ${email}`}
          variant="secondary"
          onPress={() => retryDelivery([email])}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  status: { gap: spacing.sm, marginTop: spacing.xs },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  chip: { alignSelf: 'center' },
  recipients: { maxWidth: '100%' },
});

export default SendStatus;
