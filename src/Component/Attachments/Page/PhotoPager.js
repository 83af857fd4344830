import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ImageViewer from 'react-native-image-zoom-viewer';
import FullSizePhoto from '../Control/FullSizePhoto';

const renderPage = ({ attachment, style }) => (
  <View style={style}>
    <FullSizePhoto attachment={attachment} />
  </View>
);

const renderNothing = () => null;

/** Shows `photos[index]`. Pinch or double tap to zoom, and swipe to change photo. */
const PhotoPager = ({ photos, index, onIndexChange }) => {
  const [layout, setLayout] = useState(null);

  // Given a size, the viewer loads no URL itself, so each page can load its own file on demand.
  const createPage = attachment => ({
    url: '',
    width: layout.width,
    height: layout.height,
    props: { attachment },
  });

  return (
    <View
      style={styles.container}
      onLayout={event => setLayout(event.nativeEvent.layout)}
    >
      {layout?.width > 0 && (
        <ImageViewer
          // The viewer reads its pages' count and size only when it mounts.
          key={[photos.length, layout.width, layout.height].join()}
          imageUrls={photos.map(createPage)}
          index={index}
          onChange={onIndexChange}
          renderImage={renderPage}
          renderIndicator={renderNothing}
          saveToLocalByLongPress={false}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ container: { flex: 1 } });

export default PhotoPager;
