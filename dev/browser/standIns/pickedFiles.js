import {
  getCompressedSize,
  getJpegFileName,
  JPEG_QUALITY_PERCENT,
} from '../../../device/photos/photoFormat';

export const createPickedFile = (blob, fileName) => ({
  path: URL.createObjectURL(blob),
  fileName,
  mimeType: blob.type || 'application/octet-stream',
  sizeBytes: blob.size,
});

/** Encodes `source`, a Blob or a canvas, as a PickedFile. */
export const compressPhoto = async (source, fileName) => {
  // createImageBitmap applies the EXIF orientation, and a canvas keeps no tags.
  const bitmap = await createImageBitmap(source);
  const { width, height } = getCompressedSize(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();

  const blob = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: JPEG_QUALITY_PERCENT / 100,
  });
  return createPickedFile(blob, getJpegFileName(fileName));
};
