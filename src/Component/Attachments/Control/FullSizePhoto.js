import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import EmptyState from '../../../Control/EmptyState';
import Spinner from '../../../Control/Spinner';
import { useImageUri } from '../useImageUri';

const FullSizePhoto = ({ attachment }) => {
  const { uri, error, reloadImage } = useImageUri(attachment);
  const [undecodableUri, setUndecodableUri] = useState(null);

  if (error) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title="Couldn’t load this photo"
        message={error.message}
        action={{ title: 'Try again', onPress: reloadImage }}
      />
    );
  }
  if (!uri) {
    return (
      <Spinner label="Loading the photo" size="large" style={styles.fill} />
    );
  }
  if (uri === undecodableUri) {
    return (
      <EmptyState
        icon="image-broken-variant"
        title="This photo can’t be shown"
        message="It may be damaged. Share it to try another app."
      />
    );
  }
  return (
    <Image
      accessible
      aria-label={attachment.fileName}
      source={{ uri }}
      resizeMode="contain"
      // Android decodes a local file at the view's size, which blurs when zoomed.
      resizeMethod="resize"
      resizeMultiplier={2}
      onError={() => setUndecodableUri(uri)}
      style={styles.fill}
    />
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });

export default FullSizePhoto;
