import { Platform } from 'react-native';
import { Images } from 'react-native-nitro-image';
import { createPickedFile } from '../files/createPickedFile';
import {
  getCompressedSize,
  getJpegFileName,
  JPEG_QUALITY_PERCENT,
} from './photoFormat';
import { readOrientation, UPRIGHT } from './readOrientation';

const WHITE = { r: 1, g: 1, b: 1 };

const resizeImage = image => {
  const { width, height } = getCompressedSize(image);
  return image.resizeAsync(width, height);
};

// JPEG has no alpha channel, and Android encodes transparent pixels as black.
const flattenImage = async image => {
  const { width, height } = image;
  // With enableAlpha false, Android allocates only 16-bit colour.
  const canvas = await Images.createBlankImageAsync(width, height, true, WHITE);
  try {
    return await canvas.renderIntoAsync(image, 0, 0, width, height);
  } finally {
    canvas.dispose();
  }
};

/**
 * Encodes the nitro-image `sourceImage` as a PickedFile, and disposes of it. Only
 * pixels are encoded, so no EXIF data of the source, such as GPS, survives.
 */
export const compressImage = async (
  sourceImage,
  fileName,
  { degrees, isMirrored } = UPRIGHT,
) => {
  const images = [sourceImage];
  try {
    images.push(await resizeImage(sourceImage));
    if (degrees !== 0) {
      images.push(await images.at(-1).rotateAsync(degrees, false));
    }
    if (isMirrored) {
      images.push(await images.at(-1).mirrorHorizontallyAsync());
    }
    images.push(await flattenImage(images.at(-1)));
    const path = await images
      .at(-1)
      .saveToTemporaryFileAsync('jpg', JPEG_QUALITY_PERCENT);
    return await createPickedFile({
      path,
      fileName: getJpegFileName(fileName),
      mimeType: 'image/jpeg',
    });
  } finally {
    images.forEach(image => image.dispose());
  }
};

export const compressPhotoFile = async (fileUri, fileName) => {
  // iOS applies the EXIF orientation when decoding; Android ignores it.
  const orientation =
    Platform.OS === 'android'
      ? await readOrientation(await (await fetch(fileUri)).arrayBuffer())
      : UPRIGHT;
  const image = await Images.loadFromFileAsync(fileUri);
  return compressImage(image, fileName, orientation);
};
