import { isImage } from '@kelpie/rules/tickets/attachments';
import { StyleSheet, View } from 'react-native';
import Icon from '../../../Control/Icon';
import { useStyles } from '../../../Hooks/useStyles';
import { radii } from '../../../Themes';
import ThumbnailImage from './ThumbnailImage';

const ICONS_BY_TYPE = {
  'application/pdf': 'file-pdf-box',
  audio: 'file-music-outline',
  image: 'image-outline',
  message: 'email-outline',
  text: 'file-document-outline',
  video: 'file-video-outline',
};

const getIcon = ({ mimeType }) =>
  ICONS_BY_TYPE[mimeType] ??
  ICONS_BY_TYPE[mimeType.split('/')[0]] ??
  'file-outline';

/** An icon for the attachment's type, which an image covers once it has loaded. */
const Thumbnail = ({ attachment }) => {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.frame}>
      <Icon name={getIcon(attachment)} size={30} color="muted" />
      {isImage(attachment) && <ThumbnailImage attachment={attachment} />}
    </View>
  );
};

const createStyles = palette =>
  StyleSheet.create({
    frame: {
      width: 72,
      height: 72,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radii.card,
      backgroundColor: palette.fill,
    },
  });

export default Thumbnail;
