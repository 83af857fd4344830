import { isImage } from '@kelpie/rules/tickets/attachments';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../Control/AppText';
import Card from '../../../Control/Card';
import Icon from '../../../Control/Icon';
import { spacing } from '../../../Themes';

/** The files that go with the reply. A tap takes one off, and `onChange` gets the remaining ids. */
const AttachedFiles = ({ attachments, onChange }) =>
  attachments.length > 0 && (
    <View style={styles.files}>
      {attachments.map(attachment => (
        <Card
          key={attachment.id}
          aria-label={`Remove ${attachment.fileName}`}
          onPress={() =>
            onChange(
              attachments
                .map(({ id }) => id)
                .filter(id => id !== attachment.id),
            )
          }
          style={styles.file}
        >
          <Icon
            name={isImage(attachment) ? 'image-outline' : 'file-outline'}
            size={20}
          />
          <AppText
            numberOfLines={1}
            ellipsizeMode="middle"
            style={styles.fileName}
          >
            {attachment.fileName}
          </AppText>
          <Icon name="close" size={20} />
        </Card>
      ))}
    </View>
  );

const styles = StyleSheet.create({
  files: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  file: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  fileName: { flexShrink: 1 },
});

export default AttachedFiles;
