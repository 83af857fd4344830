import { Image, ScrollView, StyleSheet } from 'react-native';
import Touchable from '../../../Control/Touchable';
import { useStyles } from '../../../Hooks/useStyles';
import { radii, spacing } from '../../../Themes';
import PhotoBackdrop from '../Control/PhotoBackdrop';

/** `selectedPhoto` at full size, above a strip of all the `photos` taken so far. */
const PhotoReview = ({ photos, selectedPhoto, onSelect }) => {
  const styles = useStyles(createStyles);

  return (
    <PhotoBackdrop>
      <Image
        accessible
        aria-label="The photo you took"
        source={{ uri: selectedPhoto.path }}
        resizeMode="contain"
        style={styles.image}
      />
      {photos.length > 1 && (
        <ScrollView
          horizontal
          style={styles.strip}
          contentContainerStyle={styles.stripContent}
        >
          {photos.map((photo, index) => (
            <Touchable
              key={photo.path}
              role="radio"
              aria-label={`Photo ${index + 1} of ${photos.length}`}
              aria-checked={photo === selectedPhoto}
              onPress={() => onSelect(photo)}
              style={[
                styles.thumbnail,
                photo === selectedPhoto && styles.selected,
              ]}
            >
              <Image source={{ uri: photo.path }} style={styles.image} />
            </Touchable>
          ))}
        </ScrollView>
      )}
    </PhotoBackdrop>
  );
};

const createStyles = palette =>
  StyleSheet.create({
    image: { flex: 1 },
    strip: { flexGrow: 0 },
    stripContent: { gap: spacing.sm, padding: spacing.sm },
    thumbnail: {
      width: 60,
      height: 60,
      overflow: 'hidden',
      borderWidth: 3,
      borderColor: 'transparent',
      borderRadius: radii.card,
    },
    selected: { borderColor: palette.accent },
  });

export default PhotoReview;
