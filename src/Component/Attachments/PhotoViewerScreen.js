import { formatFileSize, isImage } from '@kelpie/rules/tickets/attachments';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../Control/AppText';
import Button from '../../Control/Button';
import EmptyState from '../../Control/EmptyState';
import IconButton from '../../Control/IconButton';
import Screen from '../../Control/Screen';
import { shareAttachment } from '../../Controller/Files/attachmentFiles';
import { useTicket } from '../../Hooks/useTicket';
import { selectTimeZone } from '../../Redux/selectors';
import { formatTimestamp } from '../../Utils/formatDate';
import PhotoBackdrop from './Control/PhotoBackdrop';
import PhotoPager from './Page/PhotoPager';

/** A ticket's photos at full size, starting at the route param `attachmentId`. */
const PhotoViewerScreen = ({ navigation, route }) => {
  const { ticketId, attachmentId } = route.params;
  const dispatch = useDispatch();
  const timeZone = useSelector(selectTimeZone);
  const photos = useTicket(ticketId)?.attachments.filter(isImage) ?? [];
  const index = photos.findIndex(({ id }) => id === attachmentId);
  const photo = photos[index];

  const showPhoto = nextIndex =>
    navigation.setParams({ attachmentId: photos[nextIndex].id });

  if (!photo) {
    return (
      <Screen title="Photo" leading="close">
        <EmptyState
          icon="image-off-outline"
          title="This photo isn’t available"
          message="Its ticket may have been reassigned or deleted."
          action={{ title: 'Go back', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  const footer = (
    <>
      {photos.length > 1 && (
        <>
          <IconButton
            isRepeatable
            icon="chevron-left"
            label="Previous photo"
            isOutlined
            isDisabled={index === 0}
            onPress={() => showPhoto(index - 1)}
          />
          <AppText variant="bodyMedium" isTabular>
            {index + 1} of {photos.length}
          </AppText>
          <IconButton
            isRepeatable
            icon="chevron-right"
            label="Next photo"
            isOutlined
            isDisabled={index === photos.length - 1}
            onPress={() => showPhoto(index + 1)}
          />
        </>
      )}
      <Button
        title="Share"
        icon="share-variant-outline"
        variant="secondary"
        onPress={() => dispatch(shareAttachment(photo))}
        style={styles.shareButton}
      />
    </>
  );

  return (
    <Screen
      title={photo.fileName}
      subtitle={`${formatTimestamp(photo.createdAt, timeZone)} · ${formatFileSize(photo.sizeBytes)}`}
      leading="close"
      isScrollable={false}
      footer={footer}
      footerStyle={styles.footer}
    >
      <PhotoBackdrop>
        <PhotoPager photos={photos} index={index} onIndexChange={showPhoto} />
      </PhotoBackdrop>
    </Screen>
  );
};

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  shareButton: { flexGrow: 1 },
});

export default PhotoViewerScreen;
