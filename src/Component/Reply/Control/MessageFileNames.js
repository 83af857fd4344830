import { StyleSheet, View } from 'react-native';
import AppText from '../../../Control/AppText';
import Icon from '../../../Control/Icon';
import { spacing } from '../../../Themes';

/** Names the files of a mail. Each opens from its own timeline row. */
const MessageFileNames = ({ ticket, message }) =>
  message.attachmentIds.length > 0 && (
    <View style={styles.row}>
      <Icon name="paperclip" size={18} color="muted" />
      <AppText
        variant="caption"
        color="muted"
        numberOfLines={3}
        style={styles.names}
      >
        {ticket.attachments
          .filter(({ id }) => message.attachmentIds.includes(id))
          .map(({ fileName }) => fileName)
          .join(', ')}
      </AppText>
    </View>
  );

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  names: { flex: 1 },
});

export default MessageFileNames;
