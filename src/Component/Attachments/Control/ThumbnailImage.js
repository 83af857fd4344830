import { Image, StyleSheet } from 'react-native';
import { useImageUri } from '../useImageUri';

const ThumbnailImage = ({ attachment }) => {
  const { uri } = useImageUri(attachment, { isThumbnail: true });

  return uri ? (
    <Image
      aria-label="Thumbnail"
      source={{ uri }}
      style={StyleSheet.absoluteFill}
    />
  ) : null;
};

export default ThumbnailImage;
