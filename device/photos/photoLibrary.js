import { launchImageLibrary } from 'react-native-image-picker';
import { compressPhotoFile } from './compressPhoto';
import { createPhotoName, MAX_LONG_EDGE_PX } from './photoFormat';

const UNLIMITED_SELECTION = 0;

export const photoLibrary = {
  pickPhotos: async () => {
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: UNLIMITED_SELECTION,
      maxWidth: MAX_LONG_EDGE_PX,
      maxHeight: MAX_LONG_EDGE_PX,
    });
    if (errorCode) {
      throw new Error(`Photo picker failed: ${errorMessage ?? errorCode}`);
    }

    // The picker returns a small photo untouched, GPS tags included, and keeps a
    // PNG as PNG, so every result is encoded again.
    const photos = [];
    for (const [index, asset] of assets.entries()) {
      photos.push(await compressPhotoFile(asset.uri, createPhotoName(index)));
    }
    return photos;
  },
};
