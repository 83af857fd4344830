import { formatFileSize, isImage } from '@kelpie/rules/tickets/attachments';
import { useNavigation } from '@react-navigation/native';
import { useRecyclingState } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../Control/AppText';
import ProgressBar from '../../../Control/ProgressBar';
import Spinner from '../../../Control/Spinner';
import { openAttachment } from '../../../Controller/Files/attachmentFiles';
import { useAction } from '../../../Hooks/useAction';
import { selectUploadPercent } from '../../../Redux/uploadSlice';
import { spacing } from '../../../Themes';
import TimelineCard from '../../TicketDetail/Control/TimelineCard';
import Thumbnail from '../Control/Thumbnail';

function getTitle(attachment) {
  const kind = isImage(attachment) ? 'Photo' : 'File';
  return attachment.uploadedBy ? kind : `${kind} by email`;
}

function getStatusText({ sizeBytes, uploadState, uploadedBy }, uploadPercent) {
  if (uploadPercent !== undefined) {
    return `Uploading · ${uploadPercent}%`;
  }
  const size = formatFileSize(sizeBytes);
  return uploadedBy && uploadState === 'uploaded' ? `Uploaded · ${size}` : size;
}

const AttachmentRow = ({ record: attachment }) => {
  const { id, ticketId, fileName } = attachment;
  const navigation = useNavigation();
  const runAction = useAction();
  const uploadPercent = useSelector(state => selectUploadPercent(state, id));
  const [isOpening, setIsOpening] = useRecyclingState(false, [id]);
  const isUploading = uploadPercent !== undefined;

  const handlePress = async () => {
    if (isImage(attachment)) {
      navigation.navigate('PhotoViewer', { ticketId, attachmentId: id });
    } else if (!isOpening) {
      setIsOpening(true);
      await runAction(openAttachment(attachment));
      setIsOpening(false);
    }
  };

  return (
    <TimelineCard
      // The progress bar replaces the card's sync mark.
      record={isUploading ? { ...attachment, syncState: null } : attachment}
      icon="paperclip"
      title={getTitle(attachment)}
      userId={attachment.uploadedBy}
      onPress={handlePress}
    >
      <View style={styles.row}>
        <Thumbnail attachment={attachment} />
        <View style={styles.details}>
          <AppText numberOfLines={2}>{fileName}</AppText>
          <AppText variant="caption" color="muted" isTabular>
            {getStatusText(attachment, uploadPercent)}
          </AppText>
          {isUploading && (
            <ProgressBar
              progress={uploadPercent / 100}
              label={`Uploading ${fileName}`}
            />
          )}
        </View>
        {isOpening && <Spinner label={`Opening ${fileName}`} />}
      </View>
      {Boolean(attachment.failureReason) && (
        <AppText variant="caption" color="danger">
          {attachment.failureReason}
        </AppText>
      )}
    </TimelineCard>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  details: { flex: 1, gap: spacing.xs },
});

export default AttachmentRow;
